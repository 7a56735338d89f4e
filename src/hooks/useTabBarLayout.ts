import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';

interface TabBarLayout {
  height: number;
  bottomOffset: number;
  /** The bottom padding that keeps a tab's content clear of the bar. */
  contentInset: number;
}

const TAB_BAR_HEIGHT = 64;

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, 12);
  return {
    height: TAB_BAR_HEIGHT,
    bottomOffset,
    contentInset: bottomOffset + TAB_BAR_HEIGHT + spacing.section,
  };
}
