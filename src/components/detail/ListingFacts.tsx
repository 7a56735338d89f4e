import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getListingValues, type ListingField } from '../../domain/listings/listingValues';
import type { Listing } from '../../domain/listings/types';
import { useFormatters } from '../../hooks/useFormatters';
import { formatListingField } from '../../i18n/formatListingField';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldGrid, type GridCell } from './FieldGrid';

interface Props {
  listing: Listing;
}

const HOME_FIELDS = [
  'originalPrice',
  'unitPrice',
  'areaSqm',
  'layout',
  'floor',
  'totalFloors',
  'floorLevel',
  'orientation',
  'decoration',
  'hasElevator',
  'taxFee',
  'ownershipYears',
  'isSellersOnlyHome',
  'rentalType',
  'depositMonths',
  'paymentMonths',
  'platform',
  'listingNo',
  'agent',
  'viewingDate',
  'userRating',
] as const satisfies ListingField[];

const CAR_FIELDS = [
  'trim',
  'bodyType',
  'powerType',
  'colour',
  'modelYear',
  'mileageKm',
  'guidePrice',
  'discount',
  'powerKw',
  'accel0to100',
  'rangeKm',
  'trimLevel',
  'dealer',
  'dealerRating',
  'insurance',
  'plateFee',
  'purchaseTaxOverride',
  'purchaseDate',
  'downPaymentPct',
  'loanYears',
  'annualRatePct',
  'loanRateType',
  'viewingDate',
  'userRating',
] as const satisfies ListingField[];

const MODE_FIELDS = {
  buy: ['price', ...HOME_FIELDS],
  rent: ['rent', ...HOME_FIELDS],
  car: CAR_FIELDS,
} as const;

function getLabelKey<Field extends ListingField>(listing: Listing, field: Field) {
  if (listing.type === 'home') return field;
  if (field === 'viewingDate') return 'carViewingDate';
  if (field === 'guidePrice' && listing.fields.isUsed) {
    return listing.fields.discount == null ? 'askingPrice' : 'newCarPrice';
  }
  return field;
}

/** Every recorded field of the listing itself. */
export function ListingFacts({ listing }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const values = getListingValues(listing);
  const cells: GridCell[] = [
    ...MODE_FIELDS[listing.mode].map(field => ({
      label: t(`fields.${getLabelKey(listing, field)}`),
      text: formatListingField(field, values[field], t, formatters),
    })),
    { label: t('fields.createdAt'), text: formatters.formatDate(listing.fields.createdAt) },
  ];
  return (
    <Card>
      <AppText role="heading" variant="strong">
        {t(`detail.${listing.type}Facts`)}
      </AppText>
      <FieldGrid cells={cells} />
    </Card>
  );
}
