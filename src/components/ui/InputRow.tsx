import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldInput, type FieldInputProps } from './FieldInput';

interface Props extends Omit<FieldInputProps, 'style' | 'frameStyle'> {
  /** Shown after the label, such as the mark of an extracted field. */
  labelAccessory?: ReactNode;
  unit?: string;
  error?: string;
  trailing?: ReactNode;
}

/** A text field with a permanent label, a unit and its error. A multiline field sits below its label. */
export function InputRow({
  label,
  labelAccessory,
  unit,
  error,
  trailing,
  ...inputProps
}: Props): ReactElement {
  const { multiline } = inputProps;
  return (
    <View style={styles.field}>
      <View style={!multiline && styles.row}>
        <View style={[styles.label, multiline && styles.labelAbove]}>
          <AppText color={error ? colors.danger : colors.secondaryText} style={styles.labelText}>
            {label}
          </AppText>
          {labelAccessory}
        </View>
        <FieldInput
          label={label}
          frameStyle={!multiline && styles.inputFrame}
          style={multiline ? styles.multilineInput : styles.singleLineInput}
          {...inputProps}
        />
        {!!unit && (
          <AppText variant="small" color={colors.secondaryText}>
            {unit}
          </AppText>
        )}
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tightGap },
  label: {
    maxWidth: '58%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 4,
  },
  labelAbove: { maxWidth: '100%', paddingTop: spacing.card },
  labelText: { flexShrink: 1 },
  inputFrame: { flex: 1 },
  singleLineInput: { minHeight: 50, textAlign: 'right' },
  multilineInput: { minHeight: 96, paddingBottom: spacing.card, textAlignVertical: 'top' },
});
