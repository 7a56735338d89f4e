import type { TFunction } from 'i18next';

import type { ListingField, ListingValues } from '../domain/listings/listingValues';
import { formatNumber, joinQuantity, type Formatters } from './formatters';

type FieldFormatters = {
  [Field in ListingField]?: (value: NonNullable<ListingValues[Field]>) => string;
};

/** A field without an entry is shown as it is stored. */
function createFieldFormatters(t: TFunction, formatters: Formatters): FieldFormatters {
  const formatPrice = (amount: number) => joinQuantity(formatters.formatLargeMoney(amount, 2));
  const formatMoney = (amount: number) => joinQuantity(formatters.formatMoney(amount));
  const formatKilometres = (distance: number) =>
    joinQuantity(formatters.formatKilometres(distance));
  const formatRating = (rating: number) => `${formatNumber(rating, 1)}/5`;
  const formatPercentage = (percentage: number) => `${formatNumber(percentage, 3)}%`;
  const formatBoolean = (value: boolean) => t(value ? 'common.yes' : 'common.no');
  const formatMonths = (count: number) => t('scoring.months', { count });
  return {
    price: formatPrice,
    originalPrice: formatPrice,
    rent: amount => joinQuantity(formatters.formatMonthlyMoney(amount)),
    unitPrice: amount => joinQuantity(formatters.formatUnitPrice(amount)),
    taxFee: formatMoney,
    areaSqm: areaSqm => joinQuantity(formatters.formatArea(areaSqm)),
    layout: formatters.formatLayout,
    floorLevel: value => t(`options.floorLevel.${value}`),
    orientation: value => t(`options.orientation.${value}`),
    decoration: value => t(`options.decoration.${value}`),
    hasElevator: value => t(`options.hasElevator.${value}`),
    ownershipYears: value => t(`options.ownershipYears.${value}`),
    isSellersOnlyHome: formatBoolean,
    rentalType: value => t(`options.rentalType.${value}`),
    depositMonths: formatMonths,
    paymentMonths: formatMonths,
    metroDistanceM: metres => joinQuantity(formatters.formatMetres(metres)),
    schoolRating: formatRating,
    carPrice: formatPrice,
    guidePrice: formatPrice,
    discount: formatMoney,
    bodyType: value => t(`options.bodyType.${value}`),
    powerType: value => t(`options.powerType.${value}`),
    isUsed: formatBoolean,
    mileageKm: formatKilometres,
    rangeKm: formatKilometres,
    powerKw: kilowatts => `${formatNumber(kilowatts, 1)} ${t('units.kilowatts')}`,
    accel0to100: seconds => `${formatNumber(seconds, 2)} ${t('units.seconds')}`,
    trimLevel: formatRating,
    dealerRating: formatRating,
    insurance: formatMoney,
    plateFee: formatMoney,
    purchaseTaxOverride: formatMoney,
    purchaseDate: formatters.formatDate,
    downPaymentPct: formatPercentage,
    annualRatePct: formatPercentage,
    loanYears: count => t('scoring.years', { count }),
    loanRateType: value => t(`options.loanRateType.${value}`),
    status: value => t(`options.status.${value}`),
    viewingDate: formatters.formatDate,
    userRating: formatRating,
  };
}

/** The text of one field with its unit, or null if the field is blank. */
export function formatListingField<Field extends ListingField>(
  field: Field,
  value: ListingValues[Field],
  t: TFunction,
  formatters: Formatters,
): string | null {
  if (value == null || value === '') return null;
  return createFieldFormatters(t, formatters)[field]?.(value) ?? String(value);
}
