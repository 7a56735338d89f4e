import { findCarBrand, findCarSeries } from '../../../common/catalogs/carSeries';
import type { CarListing, HomeListing, Listing } from '../listings/types';
import {
  buildSearchKey,
  getNameSearchKey,
  joinSearchKeys,
  findInSearchKey,
  type SearchKey,
} from './searchKey';
import { parseSearchQuery } from './searchQuery';

/** The keys of a list as one, because scanning one string is much faster than visiting thousands. */
interface ListKey {
  key: SearchKey;
  /** The index in `key` at which each listing's part ends. */
  endIndexes: number[];
}

const keysByListing = new WeakMap<Listing, SearchKey>();
const keysByList = new WeakMap<readonly Listing[], ListKey>();

function getHomeKeys({ community, fields }: HomeListing): SearchKey[] {
  return [
    getNameSearchKey(community.name),
    getNameSearchKey(fields.agent ?? '', 'person'),
    buildSearchKey(fields.listingNo ?? '', 'prose'),
  ];
}

function getCarKeys({ fields: { brand, series, dealer } }: CarListing): SearchKey[] {
  const englishBrand = findCarBrand(brand)?.englishName ?? '';
  const englishSeries = findCarSeries(series, brand)?.englishName ?? series;
  return [
    getNameSearchKey(series.startsWith(brand) ? series : brand + series),
    getNameSearchKey(englishBrand + englishSeries),
    getNameSearchKey(dealer ?? ''),
  ];
}

/** Cached for as long as `listing` keeps its identity. */
export function getListingSearchKey(listing: Listing): SearchKey {
  let key = keysByListing.get(listing);
  if (key === undefined) {
    key = joinSearchKeys([
      ...(listing.type === 'home' ? getHomeKeys(listing) : getCarKeys(listing)),
      buildSearchKey(listing.fields.notes ?? '', 'prose'),
    ]);
    keysByListing.set(listing, key);
  }
  return key;
}

function getListKey(listings: readonly Listing[]): ListKey {
  let listKey = keysByList.get(listings);
  if (listKey === undefined) {
    const keys = listings.map(getListingSearchKey);
    let endIndex = 0;
    listKey = {
      key: joinSearchKeys(keys),
      endIndexes: keys.map(key => (endIndex += key.forms.length)),
    };
    keysByList.set(listings, listKey);
  }
  return listKey;
}

function findListingsContaining<Item extends Listing>(
  listings: readonly Item[],
  text: string,
): Item[] {
  const { key, endIndexes } = getListKey(listings);
  const matches: Item[] = [];
  let listingIndex = 0;
  let matchIndex = findInSearchKey(key, text);
  while (matchIndex !== -1) {
    while (endIndexes[listingIndex] <= matchIndex) listingIndex += 1;
    matches.push(listings[listingIndex]);
    matchIndex = findInSearchKey(key, text, endIndexes[listingIndex]);
  }
  return matches;
}

/**
 * The listings whose community, listing number, agent, brand, series, dealer or notes match
 * `query`, in their given order. A blank query returns `listings` itself. Pass the same array
 * for each keystroke: its key is cached.
 */
export function searchListings<Item extends Listing>(
  listings: readonly Item[],
  query: string,
): readonly Item[] {
  const { text, requiredText, isMatch } = parseSearchQuery(query);
  if (text === '') return listings;
  const candidates = findListingsContaining(listings, requiredText);
  return requiredText === text
    ? candidates
    : candidates.filter(listing => isMatch(getListingSearchKey(listing)));
}
