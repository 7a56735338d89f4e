import type { TFunction } from 'i18next';

import type { Mode } from '../../../common/records/enums';
import type { CompareInput } from '../../domain/compare/compareRows';
import { getListingTitle } from '../../domain/listings/derivedValues';
import { getListingValues, type ListingField } from '../../domain/listings/listingValues';
import type { Listing } from '../../domain/listings/types';
import { calculateBreakdown } from '../../domain/scoring/score';
import { formatListingField } from '../../i18n/formatListingField';
import type { Formatters } from '../../i18n/formatters';

const DISTINGUISHING_FIELDS: Record<Mode, readonly ListingField[]> = {
  buy: ['areaSqm', 'layout', 'floorLevel', 'platform', 'price'],
  rent: ['areaSqm', 'layout', 'floorLevel', 'platform', 'rent'],
  car: ['dealer', 'trim', 'colour', 'carPrice'],
};

export interface ComparedColumn {
  listing: Listing;
  title: string;
  /** Tells apart listings with the same title, such as two quotes for one series. */
  subtitle: string | null;
  /** The title and subtitle, for use in a sentence. */
  name: string;
  /** How many factors the score rests on, or null if none lacks data. */
  coverage: string | null;
}

export function buildColumns(
  { listings, weights, context }: CompareInput,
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
    const field = DISTINGUISHING_FIELDS[listing.mode].find(candidate => {
      const texts = new Set(sameTitled.map(other => formatField(other, candidate)));
      return texts.size === sameTitled.length && !texts.has(null);
    });
    return field ? formatField(listing, field) : `#${index + 1}`;
  };

  return listings.map((listing, index) => {
    const title = getListingTitle(listing);
    const subtitle = getSubtitle(listing, index);
    const { coveredCount, weightedCount } = calculateBreakdown(listing, weights, context);
    return {
      listing,
      title,
      subtitle,
      name: subtitle === null ? title : t('compare.qualifiedName', { title, subtitle }),
      coverage:
        coveredCount < weightedCount
          ? t('scoring.coverage', { coveredCount, count: weightedCount })
          : null,
    };
  });
}
