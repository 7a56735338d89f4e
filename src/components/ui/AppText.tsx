import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  colors,
  fonts,
  MAX_FONT_SCALE,
  textVariants,
  type TextVariant,
} from '../../constants/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  /** Uses the monospaced face, for figures. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isNumeric = false,
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        isNumeric ? styles.numeric : styles.text,
        isCentered && styles.centered,
        textProps.adjustsFontSizeToFit && styles.shrinkable,
        { color },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.text },
  numeric: { fontFamily: fonts.numeric, letterSpacing: -0.3 },
  centered: { textAlign: 'center' },
  // A fixed line height does not shrink, so a frame rounded a fraction too low would yield 4-point text.
  shrinkable: { lineHeight: undefined, includeFontPadding: false },
});
