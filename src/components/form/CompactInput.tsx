import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';

interface Props extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
}

/** An input that shares its row with others. With an `inputMode`, it holds a number. */
export function CompactInput({ label, style, ...inputProps }: Props): ReactElement {
  const accent = useAccent();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholderText}
      selectionColor={accent.color}
      style={[
        styles.input,
        !!inputProps.value && styles.filled,
        !!inputProps.value && !!inputProps.inputMode && styles.numeric,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.text,
    fontSize: 15,
    fontWeight: '500',
  },
  filled: { fontWeight: '700' },
  numeric: { fontFamily: fonts.numeric },
});
