import omit from 'lodash/omit';

import {
  parseArea,
  parseDistance,
  parseLoanYears,
  parseMileage,
  parsePercentage,
  parsePower,
  parseRange,
  parseRating,
  parseSeconds,
} from '../../../common/parsers/measures';
import { parseMoney, parseRent } from '../../../common/parsers/money';
import { parseNumber } from '../../../common/parsers/number';
import type { HomeMode } from '../../../common/records/enums';
import { FIELD_RULES } from '../../../common/records/fieldRules';
import { SHARED_FIELDS } from '../communities/sharedFields';

const { community, home, car } = FIELD_RULES;

/** The rule of every field that is held as text. The last four are other views of a stored price. */
export const FORM_FIELD_RULES = {
  ...omit({ ...community, ...home, ...car }, [
    'createdAt',
    'deletedAt',
    'purgedAt',
    'mode',
    'communityId',
    'extraCosts',
  ] as const),
  rent: home.price,
  originalRent: home.originalPrice,
  askingPrice: car.guidePrice,
  newCarPrice: { ...car.guidePrice, isRequired: false },
};

export type FieldName = keyof typeof FORM_FIELD_RULES;

export interface NumberFormat {
  parse: (text: string, bareScale?: number) => number | null;
  unit?:
    | 'yuan'
    | 'yuanPerMonth'
    | 'squareMetres'
    | 'metres'
    | 'kilometres'
    | 'seconds'
    | 'kilowatts'
    | 'years'
    | 'months'
    | 'floors'
    | 'percent';
  /** A price that Chinese types in 万. */
  isScaled?: boolean;
}

export const PLAIN_NUMBER: NumberFormat = { parse: parseNumber };
export const AMOUNT: NumberFormat = { parse: parseMoney, unit: 'yuan' };
export const PRICE: NumberFormat = { ...AMOUNT, isScaled: true };
export const MONTHLY_RENT: NumberFormat = { parse: parseRent, unit: 'yuanPerMonth' };
export const LOAN_TERM: NumberFormat = { parse: parseLoanYears, unit: 'years' };
export const PERCENTAGE: NumberFormat = { parse: parsePercentage, unit: 'percent' };

/** A numeric field without an entry is a plain number. */
export const NUMBER_FORMATS: Partial<Record<FieldName, NumberFormat>> = {
  price: PRICE,
  originalPrice: PRICE,
  guidePrice: PRICE,
  askingPrice: PRICE,
  newCarPrice: PRICE,
  rent: MONTHLY_RENT,
  originalRent: MONTHLY_RENT,
  taxFee: AMOUNT,
  discount: AMOUNT,
  insurance: AMOUNT,
  plateFee: AMOUNT,
  purchaseTaxOverride: AMOUNT,
  downPaymentPct: PERCENTAGE,
  annualRatePct: PERCENTAGE,
  loanYears: LOAN_TERM,
  areaSqm: { parse: parseArea, unit: 'squareMetres' },
  metroDistanceM: { parse: parseDistance, unit: 'metres' },
  mileageKm: { parse: parseMileage, unit: 'kilometres' },
  rangeKm: { parse: parseRange, unit: 'kilometres' },
  powerKw: { parse: parsePower, unit: 'kilowatts' },
  accel0to100: { parse: parseSeconds, unit: 'seconds' },
  dealerRating: { parse: parseRating },
  totalFloors: { parse: parseNumber, unit: 'floors' },
  depositMonths: { parse: parseNumber, unit: 'months' },
  paymentMonths: { parse: parseNumber, unit: 'months' },
};

export const COMMUNITY_FIELDS = ['name', ...SHARED_FIELDS] as const;

const LISTING_FIELDS = ['status', 'viewingDate', 'userRating', 'sourceUrl', 'notes'] as const;

export const LAYOUT_FIELDS = ['layoutRooms', 'layoutHalls', 'layoutBathrooms'] as const;

const COMMON_HOME_FIELDS = [
  ...LISTING_FIELDS,
  ...LAYOUT_FIELDS,
  'areaSqm',
  'floor',
  'totalFloors',
  'floorLevel',
  'orientation',
  'decoration',
  'hasElevator',
  'platform',
  'listingNo',
  'agent',
  'agentPhone',
] as const;

export const HOME_FIELDS: Record<HomeMode, readonly FieldName[]> = {
  buy: [
    ...COMMON_HOME_FIELDS,
    'price',
    'originalPrice',
    'taxFee',
    'ownershipYears',
    'isSellersOnlyHome',
  ],
  rent: [
    ...COMMON_HOME_FIELDS,
    'rent',
    'originalRent',
    'rentalType',
    'depositMonths',
    'paymentMonths',
  ],
};

const COMMON_CAR_FIELDS = [
  ...LISTING_FIELDS,
  'brand',
  'series',
  'trim',
  'bodyType',
  'powerType',
  'colour',
  'modelYear',
  'isUsed',
  'mileageKm',
  'powerKw',
  'accel0to100',
  'rangeKm',
  'trimLevel',
  'dealer',
  'dealerRating',
  'insurance',
  'plateFee',
  'purchaseDate',
  'purchaseTaxOverride',
  'downPaymentPct',
  'loanYears',
  'annualRatePct',
  'loanRateType',
] as const;

export const CAR_FIELDS: Record<'new' | 'used', readonly FieldName[]> = {
  new: [...COMMON_CAR_FIELDS, 'guidePrice', 'discount'],
  used: [...COMMON_CAR_FIELDS, 'askingPrice', 'newCarPrice'],
};
