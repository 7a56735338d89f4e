import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import type { RootRoutes } from '../../types/navigation';
import { ChangeListingsButton } from './ChangeListingsButton';
import { CompareBody } from './CompareBody';
import { CompareHead } from './CompareHead';
import { calculateTableLayout, TABLE_BORDER_WIDTH } from './tableLayout';
import type { Comparison } from '../../hooks/compare/useComparison';

interface Props {
  comparison: Comparison;
  /** Scrolls away above the table. */
  header: ReactNode;
  footer: ReactNode;
  onChangeListings: () => void;
}

const STICKY_INDICES = [1];

/** Scrolls in both directions while its head and labels stay in view. */
export function CompareTable({
  comparison: { columns, sections, maxNumberLength },
  header,
  footer,
  onChangeListings,
}: Props): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  const insets = useSafeAreaInsets();
  const [scrollX] = useState(() => new Animated.Value(0));
  const [pageWidth, setPageWidth] = useState(0);
  const layout = calculateTableLayout(pageWidth - 2 * (spacing.page + TABLE_BORDER_WIDTH), {
    columns,
    maxNumberLength,
  });

  return (
    <ScrollView
      stickyHeaderIndices={STICKY_INDICES}
      onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.section }]}
    >
      <View style={styles.header}>{header}</View>
      <CompareHead
        columns={columns}
        layout={layout}
        scrollX={scrollX}
        corner={<ChangeListingsButton onPress={onChangeListings} />}
        onPressListing={({ mode, id }) => navigation.push('ListingDetail', { mode, listingId: id })}
      />
      <CompareBody sections={sections} columns={columns} layout={layout} scrollX={scrollX} />
      <View style={styles.footer}>{footer}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingHorizontal: spacing.page },
  header: { gap: spacing.tightGap, paddingBottom: spacing.tightGap },
  footer: { gap: 12, paddingTop: 12 },
});
