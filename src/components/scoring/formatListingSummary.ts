import { getListingPrice } from '../../domain/listings/derivedValues';
import type { Listing } from '../../domain/listings/types';
import { formatPrice, joinParts, joinQuantity, type Formatters } from '../../i18n/formatters';

/** The price, and what tells the listing from others with the same title. */
export function formatListingSummary(listing: Listing, formatters: Formatters): string {
  const price = joinQuantity(formatPrice(formatters, listing.mode, getListingPrice(listing)));
  const detail =
    listing.type === 'home'
      ? joinQuantity(formatters.formatArea(listing.fields.areaSqm))
      : (listing.fields.dealer ?? listing.fields.trim);
  return joinParts([price, detail]);
}
