import type { TFunction } from 'i18next';

import { getListingTitle } from '../../domain/listings/derivedValues';
import { getListingValues, type ListingField } from '../../domain/listings/listingValues';
import type { Listing } from '../../domain/listings/types';
import { formatListingField } from '../../i18n/formatListingField';
import type { Formatters } from '../../i18n/formatters';

const DISTINGUISHING_FIELDS: Record<Listing['type'], readonly ListingField[]> = {
  home: ['areaSqm', 'layout', 'floorLevel', 'platform'],
  car: ['dealer', 'trim', 'colour', 'carPrice'],
};

export interface ComparedColumn {
  listing: Listing;
  title: string;
  /** Tells apart listings with the same title, such as two quotes for one series. */
  subtitle: string | null;
  /** The title and subtitle, for use in a sentence. */
  name: string;
}

export function buildColumns(
  listings: readonly Listing[],
  t: TFunction,
  formatters: Formatters,
): ComparedColumn[] {
  const formatField = (listing: Listing, field: ListingField) =>
    formatListingField(field, getListingValues(listing)[field], t, formatters);

  const getSubtitle = (listing: Listing, index: number): string | null => {
    const sameTitled = listings.filter(
      other => getListingTitle(other) === getListingTitle(listing),
    );
    if (sameTitled.length === 1) return null;
    const field = DISTINGUISHING_FIELDS[listing.type].find(candidate => {
      const texts = new Set(sameTitled.map(other => formatField(other, candidate)));
      return texts.size === sameTitled.length && !texts.has(null);
    });
    return field ? formatField(listing, field) : `#${index + 1}`;
  };

  return listings.map((listing, index) => {
    const title = getListingTitle(listing);
    const subtitle = getSubtitle(listing, index);
    return {
      listing,
      title,
      subtitle,
      name: subtitle === null ? title : t('compare.qualifiedName', { title, subtitle }),
    };
  });
}
