import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface Props {
  /** The small accent line above the title. */
  overline: ReactNode;
  title: string;
  actions?: ReactNode;
}

export function TabHeader({ overline, title, actions }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline}
        <AppText role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingTop: 12,
    paddingBottom: 10,
    paddingHorizontal: spacing.page,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.tightGap },
});
