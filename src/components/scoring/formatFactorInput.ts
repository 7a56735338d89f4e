import type { TFunction } from 'i18next';

import type { FactorKey } from '../../../common/records/enums';
import { getListingValues } from '../../domain/listings/listingValues';
import type { Listing } from '../../domain/listings/types';
import { formatNumber, joinParts, joinQuantity, type Formatters } from '../../i18n/formatters';

/** What a factor's value was calculated from, such as 24 min or 1% of price. */
export function formatFactorInput(
  { factorKey, input }: { factorKey: FactorKey; input: number },
  listing: Listing,
  t: TFunction,
  formatters: Formatters,
): string {
  const { layout, orientation, brand, colour } = getListingValues(listing);
  const percentage = formatNumber(input * 100, 1);
  switch (factorKey) {
    case 'commute':
      return joinQuantity(formatters.formatMinutes(input));
    case 'metro':
      return joinQuantity(formatters.formatMetres(input));
    case 'school':
    case 'trimLevel':
    case 'dealer':
    case 'userRating':
      return `${formatNumber(input, 1)}/5`;
    case 'buildingAge':
    case 'carAge':
      return input === 0 ? t('scoring.breakdown.new') : t('scoring.years', { count: input });
    case 'layout':
      return joinParts([
        formatters.formatLayout({ layoutRooms: layout?.layoutRooms }),
        orientation && t(`options.orientation.${orientation}`),
      ]);
    case 'tax':
      return t('scoring.breakdown.ofPrice', { percentage });
    case 'affordability':
    case 'budgetFit':
      return t('scoring.breakdown.ofBudget', { percentage: formatNumber(input * 100) });
    case 'discount':
      return t('scoring.breakdown.offGuidePrice', { percentage });
    case 'performance':
      return t('scoring.breakdown.acceleration', { seconds: formatNumber(input, 2) });
    case 'brand':
    case 'colour':
      return joinParts([
        factorKey === 'brand' ? brand : colour,
        input === 1 && t('scoring.breakdown.preferred'),
      ]);
  }
}
