import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { HomeMode, Mode } from '../../../common/records/enums';
import { buildHomeListings, joinCarRecords } from '../../domain/listings/buildListings';
import type { CarListing, HomeListing, Listing } from '../../domain/listings/types';
import { getActiveRecords } from '../../domain/records/workspaceRecords';
import { selectRecords } from '../records/recordSelectors';
import type { RootState } from '../types';

function hasSameItems(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Keeps the previous array if no listing changed, as after an edit in the other home mode. */
const STABLE_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: hasSameItems },
};

function createHomeListingsSelector(mode: HomeMode): (state: RootState) => HomeListing[] {
  return createSelector(
    [
      (state: RootState) => selectRecords(state).home,
      (state: RootState) => selectRecords(state).community,
      (state: RootState) => selectRecords(state).destination,
      (state: RootState) => selectRecords(state).commute,
    ],
    (home, community, destination, commute) =>
      buildHomeListings(mode, { home, community, destination, commute }),
    STABLE_RESULT,
  );
}

const homeListingSelectors = {
  buy: createHomeListingsSelector('buy'),
  rent: createHomeListingsSelector('rent'),
};

export function selectHomeListings(state: RootState, mode: HomeMode): HomeListing[] {
  return homeListingSelectors[mode](state);
}

export const selectCarListings: (state: RootState) => CarListing[] = createSelector(
  [(state: RootState) => selectRecords(state).car],
  cars => joinCarRecords(getActiveRecords(cars)),
  STABLE_RESULT,
);

/** The active workspace's listings of one mode, without deleted ones, in no particular order. */
export function selectListings(state: RootState, mode: Mode): Listing[] {
  return mode === 'car' ? selectCarListings(state) : selectHomeListings(state, mode);
}

const selectListingsById = createSelector(
  [selectListings],
  listings => new Map(listings.map(listing => [listing.id, listing])),
);

export function selectListing(
  state: RootState,
  mode: Mode,
  listingId: string,
): Listing | undefined {
  return selectListingsById(state, mode).get(listingId);
}
