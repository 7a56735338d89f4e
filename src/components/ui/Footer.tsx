import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { useDevice } from '../../hooks/useDevice';

interface Props {
  onLayout?: (event: LayoutChangeEvent) => void;
  /** Laid out in a row. Give a button `flex: 1` to fill it. */
  children: ReactNode;
}

const VERTICAL_PADDING = 12;

/** A blurred bar over the bottom of a screen. It rises with the keyboard. */
export function Footer({ onLayout, children }: Props): ReactElement {
  const { BlurView } = useDevice().views;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - VERTICAL_PADDING }} style={styles.footer}>
      <BlurView style={StyleSheet.absoluteFill} />
      <View onLayout={onLayout} style={[styles.content, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: spacing.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.footer,
  },
});
