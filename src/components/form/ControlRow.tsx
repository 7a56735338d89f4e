import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { FieldError } from '../ui/FieldError';
import { FieldLabel, type FieldStatus } from './FieldLabel';

interface Props extends FieldStatus {
  children: ReactNode;
}

/** A label with a control beside it, or below it if the two do not fit one line. */
export function ControlRow({ label, error, isExtracted, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <FieldLabel label={label} error={error} isExtracted={isExtracted} />
        <View style={styles.control}>{children}</View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingVertical: 3,
  },
  control: { maxWidth: '100%' },
});
