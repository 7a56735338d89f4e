import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Listing } from '../../domain/listings/types';

export interface ListingSelection {
  /** Null outside multi-select. */
  selectedIds: ReadonlySet<string> | null;
  /** The selected listings that are on screen. An action never reaches one that a search has hidden. */
  selectedListings: readonly Listing[];
  toggleListing: (listing: Listing) => void;
  selectOnly: (listings: readonly Listing[]) => void;
  endSelection: () => void;
}

export function useListingSelection(visibleListings: readonly Listing[]): ListingSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const toggleListing = useCallback(({ id }: Listing) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);
  const selectOnly = useCallback(
    (listings: readonly Listing[]) => setSelectedIds(new Set(listings.map(({ id }) => id))),
    [],
  );
  const endSelection = useCallback(() => setSelectedIds(null), []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, endSelection]),
  );

  const selectedListings = useMemo(
    () => (selectedIds ? visibleListings.filter(({ id }) => selectedIds.has(id)) : []),
    [visibleListings, selectedIds],
  );
  return { selectedIds, selectedListings, toggleListing, selectOnly, endSelection };
}
