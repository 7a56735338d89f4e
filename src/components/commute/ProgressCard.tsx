import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { formatNumber } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  label: string;
  doneCount: number;
  totalCount: number;
}

export function ProgressCard({ label, doneCount, totalCount }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="caption"
          isNumeric
          color={colors.secondaryText}
        >{`${formatNumber(doneCount)} / ${formatNumber(totalCount)}`}</AppText>
      </View>
      <ProgressBar label={label} fraction={doneCount / totalCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
