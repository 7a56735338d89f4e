import { useDeferredValue, useMemo, useState } from 'react';

import type { Mode } from '../../../common/records/enums';
import { filterListings, NO_FILTERS, type ListingFilters } from '../../domain/listings/filters';
import { sortListings, type SortKey } from '../../domain/listings/sorting';
import type { Listing } from '../../domain/listings/types';
import { getListingSearchKey, searchListings } from '../../domain/search/searchListings';
import { selectListings } from '../../store/listings/listingSelectors';
import { selectCalculationContext, selectRanking } from '../../store/ranking/rankingSelectors';
import { selectActiveWorkspaceId } from '../../store/workspaces/workspacesSlice';
import { useAppSelector } from '../storeHooks';
import { useSearchPreparation } from '../useSearchPreparation';

export interface ListingQuery {
  searchText: string;
  setSearchText: (text: string) => void;
  filters: ListingFilters;
  setFilters: (filters: ListingFilters) => void;
  sortKey: SortKey;
  setSortKey: (sortKey: SortKey) => void;
  allListings: readonly Listing[];
  /** Matches the search text, whatever the filters. */
  searchedListings: readonly Listing[];
  /** Matches the search text and the filters, in sort order. */
  matchingListings: readonly Listing[];
  /** Identifies the search text, filters and sort order that `matchingListings` reflects. */
  key: string;
}

/** Sorts, then searches, then filters, so that a keystroke never sorts again. */
export function useListingQuery(mode: Mode): ListingQuery {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortKey, setSortKey] = useState<SortKey>('score');
  const allListings = useAppSelector(state => selectListings(state, mode));
  const ranking = useAppSelector(state => selectRanking(state, mode));
  const context = useAppSelector(selectCalculationContext);
  useSearchPreparation(allListings, getListingSearchKey);

  // A query belongs to one workspace. An empty list hides its controls, so it would stay unseen.
  const workspaceId = useAppSelector(selectActiveWorkspaceId);
  const scope = allListings.length > 0 ? workspaceId : null;
  const [queryScope, setQueryScope] = useState(scope);
  if (scope !== queryScope) {
    setQueryScope(scope);
    setSearchText('');
    setFilters(NO_FILTERS);
  }

  // The typed character shows first; the list follows in an interruptible render.
  const deferredSearchText = useDeferredValue(searchText);
  const sortedListings = useMemo(
    () =>
      sortListings(
        ranking.map(ranked => ranked.listing),
        sortKey,
        context,
      ),
    [ranking, sortKey, context],
  );
  const searchedListings = useMemo(
    () => searchListings(sortedListings, deferredSearchText),
    [sortedListings, deferredSearchText],
  );
  const matchingListings = useMemo(
    () => filterListings(searchedListings, filters),
    [searchedListings, filters],
  );

  return {
    searchText,
    setSearchText,
    filters,
    setFilters,
    sortKey,
    setSortKey,
    allListings,
    searchedListings,
    matchingListings,
    key: JSON.stringify([deferredSearchText, filters, sortKey]),
  };
}
