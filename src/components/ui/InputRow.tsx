import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface Props extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown after the label, such as the mark of an extracted field. */
  labelAccessory?: ReactNode;
  unit?: string;
  /** Uses the monospaced face and, unless `inputMode` is given, the decimal keypad. */
  isNumeric?: boolean;
  error?: string;
  trailing?: ReactNode;
}

/** A text field with a permanent label, a unit and its error. A multiline field sits below its label. */
export function InputRow({
  label,
  labelAccessory,
  unit,
  isNumeric = false,
  error,
  trailing,
  ...inputProps
}: Props): ReactElement {
  const accent = useAccent();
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
        <TextInput
          aria-label={label}
          inputMode={isNumeric ? 'decimal' : 'text'}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholderText}
          selectionColor={accent.color}
          style={[
            styles.input,
            multiline ? styles.multilineInput : styles.singleLineInput,
            isNumeric && styles.numericInput,
            !inputProps.value && styles.emptyInput,
          ]}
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
  input: { padding: 0, color: colors.text, fontFamily: fonts.text, fontSize: 15 },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 50, fontWeight: '700', textAlign: 'right' },
  multilineInput: {
    minHeight: 96,
    paddingBottom: spacing.card,
    fontWeight: '500',
    textAlignVertical: 'top',
  },
  numericInput: { fontFamily: fonts.numeric },
  emptyInput: { fontFamily: fonts.text, fontWeight: '500' },
});
