import type { TFunction } from 'i18next';

import { getListingPrice, getListingTitle } from '../domain/listings/derivedValues';
import type { Listing } from '../domain/listings/types';
import { describeListing } from './describeListing';
import { formatPrice, joinParts, joinQuantity, type Formatters } from './formatters';

/** One line that tells a listing from others with its title, such as 西溪云庐 · 89㎡ · 378万. */
export function identifyListing(listing: Listing, t: TFunction, formatters: Formatters): string {
  return joinParts([
    getListingTitle(listing),
    describeListing(listing, t, formatters),
    listing.type === 'car' && listing.fields.dealer,
    joinQuantity(formatPrice(formatters, listing.mode, getListingPrice(listing))),
  ]);
}
