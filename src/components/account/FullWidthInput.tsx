import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  isMonospaced?: boolean;
  error?: string;
}

/** The only field of a form, at full width below its label, for text too long for an `InputRow`. */
export function FullWidthInput({ label, isMonospaced, error, ...inputProps }: Props): ReactElement {
  const accent = useAccent();
  return (
    <View style={styles.field}>
      <AppText variant="label" color={colors.secondaryText}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        autoFocus
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholderText}
        selectionColor={accent.color}
        submitBehavior="submit"
        style={[
          styles.input,
          isMonospaced && styles.monospaced,
          { borderColor: error ? colors.danger : accent.border },
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  input: {
    minHeight: 54,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderRadius: radii.button,
    backgroundColor: colors.glass,
    color: colors.text,
    fontFamily: fonts.text,
    fontSize: 17,
    fontWeight: '500',
  },
  monospaced: { fontFamily: fonts.numeric },
});
