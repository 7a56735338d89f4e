import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import xor from 'lodash/xor';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { spacing } from '../../constants/theme';
import { groupListings, type ListEntry } from '../../domain/listings/grouping';
import type { Listing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import type { ListingSelection } from '../../hooks/listings/useListingSelection';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { ListingCard } from '../listings/ListingCard';
import { ListingRow } from '../listings/ListingRow';
import { PanelRowFrame } from '../ui/PanelRowFrame';
import { GroupHeaderRow } from './GroupHeaderRow';
import { ListNotices } from './ListNotices';
import { ListSummary } from './ListSummary';

interface Props {
  mode: Mode;
  listings: readonly Listing[];
  /** The list returns to its top when this changes. */
  queryKey: string;
  selectedIds: ListingSelection['selectedIds'];
  onToggleListing: ListingSelection['toggleListing'];
}

// By default the list follows its first visible row, which after a re-rank would hide the new leader.
const FIXED_SCROLL_OFFSET = { disabled: true };

const getEntryId = (entry: ListEntry): string => entry.id;
const getEntryType = (entry: ListEntry): string => entry.type;

/** Memoized, so that a typed character is drawn without waiting for the list. */
export const ListingList = memo(function ListingListView({
  mode,
  listings,
  queryKey,
  selectedIds,
  onToggleListing,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { contentInset } = useTabBarLayout();
  const refreshControl = useSyncRefreshControl();
  const listStyle = useAppSelector(state => state.settings.listStyle);
  const groupBy = useAppSelector(state => (mode === 'car' ? state.settings.groupBy : 'none'));
  const [collapsedIds, setCollapsedIds] = useState<readonly string[]>([]);
  const entries = useMemo(
    () => groupListings(listings, groupBy, collapsedIds),
    [listings, groupBy, collapsedIds],
  );

  const listRef = useRef<FlashListRef<ListEntry>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [queryKey, groupBy]);

  const openDetail = useCallback(
    (listing: Listing) => navigation.navigate('ListingDetail', { mode, listingId: listing.id }),
    [navigation, mode],
  );
  const renderEntry = useCallback(
    ({ item, index }: ListRenderItemInfo<ListEntry>) => {
      if (item.type === 'header') {
        return (
          <GroupHeaderRow header={item} onToggle={id => setCollapsedIds(ids => xor(ids, [id]))} />
        );
      }
      const itemProps = {
        listing: item,
        isSelected: selectedIds?.has(item.id),
        onPress: selectedIds ? onToggleListing : openDetail,
        onLongPress: onToggleListing,
      };
      const [isFirst, isLast] = [index - 1, index + 1].map(
        neighbour => entries[neighbour]?.type !== item.type,
      );
      return listStyle === 'standard' ? (
        <View style={!isLast && styles.cardSpacing}>
          <ListingCard {...itemProps} />
        </View>
      ) : (
        <PanelRowFrame isFirst={isFirst} isLast={isLast}>
          <ListingRow
            {...itemProps}
            isSeriesKnown={groupBy === 'series' || groupBy === 'brandAndSeries'}
          />
        </PanelRowFrame>
      );
    },
    [entries, listStyle, groupBy, selectedIds, onToggleListing, openDetail],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryId}
      getItemType={getEntryType}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom: contentInset }}
      ListHeaderComponent={
        <View style={[styles.header, groupBy === 'none' && styles.cardSpacing]}>
          <ListNotices />
          <ListSummary mode={mode} listings={listings} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  cardSpacing: { paddingBottom: spacing.gap },
});
