import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { ExtractedMark } from './ExtractedMark';

export interface FieldStatus {
  label: string;
  error?: string;
  isExtracted?: boolean;
}

export function FieldLabel({ label, error, isExtracted }: FieldStatus): ReactElement {
  return (
    <View style={styles.label}>
      <AppText color={error ? colors.danger : colors.secondaryText} style={styles.text}>
        {label}
      </AppText>
      {isExtracted && <ExtractedMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '58%', minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
