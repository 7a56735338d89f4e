import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded, translucent surface for free-form content. For rows, use `Panel`. */
export function Card({ style, children }: Props): ReactElement {
  return <View style={[styles.card, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
});
