import { createSelector } from '@reduxjs/toolkit';
import { formatISO } from 'date-fns/formatISO';

import type { Mode } from '../../../common/records/enums';
import { PREFERENCES_ID, type CalendarDate } from '../../../common/records/types';
import type { Listing } from '../../domain/listings/types';
import { resolvePreferences, type CalculationContext } from '../../domain/preferences';
import { evaluateListings, rankListings } from '../../domain/scoring/ranking';
import { calculateBreakdown } from '../../domain/scoring/score';
import { resolveWeights } from '../../domain/scoring/weights';
import { selectListings } from '../listings/listingSelectors';
import { selectRecords } from '../records/recordSelectors';
import type { RootState } from '../types';

export interface ListingRank {
  /** From 1, or null for a listing without a score. */
  rank: number | null;
  count: number;
}

function getToday(): CalendarDate {
  return formatISO(Date.now(), { representation: 'date' });
}

export const selectPreferences = createSelector(
  [(state: RootState) => selectRecords(state).preferences.get(PREFERENCES_ID)?.fields],
  stored => resolvePreferences(stored),
);

/** Keeps its identity until the preferences or the date change, because it keys the factor cache. */
export const selectCalculationContext = createSelector(
  [selectPreferences, getToday],
  (preferences, today): CalculationContext => ({ preferences, today }),
);

export const selectWeights = createSelector(
  [(state: RootState, mode: Mode) => selectRecords(state).weightSet.get(mode)?.fields],
  stored => resolveWeights(stored),
);

/** Takes `(state, mode)`. Pass the result to `rankListings` to preview unsaved weights. */
export const selectEvaluatedListings = createSelector(
  [selectListings, selectCalculationContext],
  evaluateListings,
);

/** Takes `(state, mode)` and returns the mode's listings with their scores, best first. */
export const selectRanking = createSelector([selectEvaluatedListings, selectWeights], rankListings);

const selectListingArgument = (_state: RootState, listing: Listing) => listing;

/** Takes `(state, listing)`. An edit of another listing leaves the result's identity alone. */
export const selectScoreBreakdown = createSelector(
  [
    selectListingArgument,
    (state: RootState, listing: Listing) => selectWeights(state, listing.mode),
    selectCalculationContext,
  ],
  calculateBreakdown,
);

/** Takes `(state, listing)`. */
export const selectListingRank = createSelector(
  [
    selectListingArgument,
    (state: RootState, listing: Listing) => selectRanking(state, listing.mode),
  ],
  (listing, ranking): ListingRank => {
    const index = ranking.findIndex(
      entry => entry.listing.id === listing.id && entry.score !== null,
    );
    return { rank: index === -1 ? null : index + 1, count: ranking.length };
  },
);
