import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';

import {
  FLOOR_LEVELS,
  LISTING_STATUSES,
  POWER_TYPES,
  type Mode,
} from '../../../common/records/enums';
import { getFloorLevel, getListingPrice, getUnitPrice } from './derivedValues';
import type { CarListing, HomeListing, Listing } from './types';

export type ChoiceFilterKey =
  'status' | 'district' | 'platform' | 'rooms' | 'floorLevel' | 'brand' | 'series' | 'powerType';
export type RangeFilterKey = 'price' | 'unitPrice' | 'areaSqm';
export type FilterKey = ChoiceFilterKey | RangeFilterKey;

/** Both bounds are inclusive. Null leaves that side open. */
export interface NumberRange {
  min: number | null;
  max: number | null;
}

/** A listing passes if it has one of the values of each choice, and lies in each range. */
export interface ListingFilters {
  choices: Partial<Record<ChoiceFilterKey, readonly string[]>>;
  ranges: Partial<Record<RangeFilterKey, NumberRange>>;
}

export const NO_FILTERS: ListingFilters = { choices: {}, ranges: {} };

/** The last choice of the rooms filter stands for this many or more. */
export const MAX_ROOMS_CHOICE = 4;

const HOME_FILTER_KEYS: FilterKey[] = [
  'district',
  'price',
  'unitPrice',
  'areaSqm',
  'rooms',
  'floorLevel',
  'platform',
  'status',
];

export const MODE_FILTER_KEYS: Record<Mode, readonly FilterKey[]> = {
  buy: HOME_FILTER_KEYS,
  rent: HOME_FILTER_KEYS,
  car: ['brand', 'series', 'powerType', 'price', 'status'],
};

type Reader<Value> = (listing: Listing) => Value | null | undefined;

function createHomeReader<Value>(
  read: (listing: HomeListing) => Value | null | undefined,
): Reader<Value> {
  return listing => (listing.type === 'home' ? read(listing) : null);
}

function createCarReader<Value>(
  read: (listing: CarListing) => Value | null | undefined,
): Reader<Value> {
  return listing => (listing.type === 'car' ? read(listing) : null);
}

const CHOICE_READERS: Record<ChoiceFilterKey, Reader<string>> = {
  status: listing => listing.fields.status,
  district: createHomeReader(home => home.community.district),
  platform: createHomeReader(home => home.fields.platform),
  floorLevel: createHomeReader(home => getFloorLevel(home.fields)),
  rooms: createHomeReader(({ fields: { layoutRooms } }) =>
    layoutRooms == null ? null : String(Math.min(Math.max(layoutRooms, 1), MAX_ROOMS_CHOICE)),
  ),
  brand: createCarReader(car => car.fields.brand),
  series: createCarReader(car => car.fields.series),
  powerType: createCarReader(car => car.fields.powerType),
};

const RANGE_READERS: Record<RangeFilterKey, Reader<number>> = {
  price: getListingPrice,
  // Rounded as it is shown, so that a bound typed from a card includes that card.
  unitPrice: createHomeReader(home => Math.round(getUnitPrice(home.fields))),
  areaSqm: createHomeReader(home => home.fields.areaSqm),
};

const FIXED_CHOICES: Partial<Record<ChoiceFilterKey, readonly string[]>> = {
  status: LISTING_STATUSES,
  floorLevel: FLOOR_LEVELS,
  powerType: POWER_TYPES,
  rooms: ['1', '2', '3', String(MAX_ROOMS_CHOICE)],
};

export function isRangeFilter(key: FilterKey): key is RangeFilterKey {
  return key in RANGE_READERS;
}

export function isFilterActive({ choices, ranges }: ListingFilters, key: FilterKey): boolean {
  return isRangeFilter(key)
    ? (ranges[key]?.min ?? ranges[key]?.max ?? null) !== null
    : Boolean(choices[key]?.length);
}

export function clearFilter({ choices, ranges }: ListingFilters, key: FilterKey): ListingFilters {
  return isRangeFilter(key)
    ? { choices, ranges: { ...ranges, [key]: undefined } }
    : { choices: { ...choices, [key]: undefined }, ranges };
}

/** The values to offer: a fixed list, or those that `listings` have, most frequent first. */
export function getFilterChoices(
  listings: readonly Listing[],
  key: ChoiceFilterKey,
): readonly string[] {
  const fixedChoices = FIXED_CHOICES[key];
  if (fixedChoices) return fixedChoices;
  const counts = countBy(listings.map(CHOICE_READERS[key]).filter(Boolean));
  return orderBy(Object.keys(counts), value => counts[value], 'desc');
}

function createPredicate(filters: ListingFilters, key: FilterKey): (listing: Listing) => boolean {
  if (isRangeFilter(key)) {
    const min = filters.ranges[key]?.min ?? -Infinity;
    const max = filters.ranges[key]?.max ?? Infinity;
    return listing => {
      const value = RANGE_READERS[key](listing);
      return value != null && value >= min && value <= max;
    };
  }
  const values = new Set<string | null | undefined>(filters.choices[key]);
  return listing => values.has(CHOICE_READERS[key](listing));
}

/** Keeps the order of `listings`. A listing with no value for an active filter does not pass. */
export function filterListings(
  listings: readonly Listing[],
  filters: ListingFilters,
): readonly Listing[] {
  const keys = [...Object.keys(filters.choices), ...Object.keys(filters.ranges)] as FilterKey[];
  return keys
    .filter(key => isFilterActive(filters, key))
    .reduce((remaining, key) => remaining.filter(createPredicate(filters, key)), listings);
}
