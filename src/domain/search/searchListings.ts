import { findCarBrand, findCarSeries } from '../../../common/catalogs/carSeries';
import type { CarListing, HomeListing, Listing } from '../listings/types';
import {
  buildSearchKey,
  getNameSearchKey,
  joinSearchKeys,
  parseSearchQuery,
  type SearchKey,
} from './searchKey';

const keysByListing = new WeakMap<Listing, SearchKey>();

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

/**
 * The listings whose community, listing number, agent, brand, series, dealer or notes match
 * `query`, in their given order. A blank query returns `listings` itself.
 */
export function searchListings<Item extends Listing>(
  listings: readonly Item[],
  query: string,
): readonly Item[] {
  const { text, isMatch } = parseSearchQuery(query);
  return text === '' ? listings : listings.filter(listing => isMatch(getListingSearchKey(listing)));
}
