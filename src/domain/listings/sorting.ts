import type { Mode } from '../../../common/records/enums';
import { calculateCostFigures } from '../costs/listingCosts';
import type { CalculationContext } from '../preferences';
import { compareByNewest } from '../scoring/ranking';
import { getListingPrice, getUnitPrice } from './derivedValues';
import type { Listing } from './types';

type AmountSortKey =
  'priceAscending' | 'priceDescending' | 'unitPrice' | 'upfrontCash' | 'monthlyCost' | 'totalCost';
export type SortKey = 'score' | 'dateAdded' | AmountSortKey;

const COST_SORT_KEYS = ['upfrontCash', 'monthlyCost', 'totalCost'] as const;
const HOME_SORT_KEYS = [
  'score',
  'priceAscending',
  'priceDescending',
  'unitPrice',
  'dateAdded',
  ...COST_SORT_KEYS,
] as const;

export const MODE_SORT_KEYS: Record<Mode, readonly SortKey[]> = {
  buy: HOME_SORT_KEYS,
  rent: HOME_SORT_KEYS,
  car: HOME_SORT_KEYS.filter(key => key !== 'unitPrice'),
};

function getSortAmount(
  listing: Listing,
  key: AmountSortKey,
  context: CalculationContext,
): number | null {
  switch (key) {
    case 'priceAscending':
      return getListingPrice(listing);
    case 'priceDescending':
      return -getListingPrice(listing);
    case 'unitPrice':
      return listing.type === 'home' ? getUnitPrice(listing.fields) : null;
    default:
      return calculateCostFigures(listing, context)[key];
  }
}

/** `rankedListings` is in score order. A listing without the amount sorts last; ties sort by newest. */
export function sortListings(
  rankedListings: readonly Listing[],
  key: SortKey,
  context: CalculationContext,
): readonly Listing[] {
  if (key === 'score') return rankedListings;
  if (key === 'dateAdded') return [...rankedListings].sort(compareByNewest);
  return rankedListings
    .map(listing => ({ listing, amount: getSortAmount(listing, key, context) ?? Number.MAX_VALUE }))
    .sort(
      (first, second) =>
        first.amount - second.amount || compareByNewest(first.listing, second.listing),
    )
    .map(({ listing }) => listing);
}
