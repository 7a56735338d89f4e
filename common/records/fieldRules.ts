import { LIMITS } from '../limits';
import {
  BODY_TYPES,
  COMMUTE_RULES,
  COST_PERIODS,
  DECORATIONS,
  FACTOR_KEYS,
  FLOOR_LEVELS,
  HOME_MODES,
  HOME_ORDINALS,
  LISTING_STATUSES,
  LOAN_RATE_TYPES,
  MORTGAGE_TYPES,
  ORIENTATIONS,
  OWNERSHIP_YEARS,
  PHOTO_MIME_TYPES,
  POWER_TYPES,
  RENTAL_TYPES,
  REPAYMENT_METHODS,
  TRAVEL_MODES,
  type FactorKey,
} from './enums';
import type { RecordFields, RecordType } from './types';

export type FieldRule = { isRequired?: boolean } & (
  | { kind: 'text'; maxLength: number; pattern?: RegExp }
  | { kind: 'number'; min: number; max: number; isInteger?: boolean; isPositive?: boolean }
  | { kind: 'year'; min: number; maxYearsAhead: number }
  | { kind: 'enum'; values: readonly string[] }
  | { kind: 'boolean' | 'date' | 'timestamp' }
  | { kind: 'list'; maxLength: number; item: FieldRule }
  | { kind: 'object'; fields: Record<string, FieldRule> }
);

export const MAX_WEIGHT = 10;
const MAX_AMOUNT = 10_000_000_000;

const markRequired = (rule: FieldRule): FieldRule => ({ ...rule, isRequired: true });
const defineText = (maxLength: number): FieldRule => ({ kind: 'text', maxLength });
const defineEnum = (values: readonly string[]): FieldRule => ({ kind: 'enum', values });
const defineNumber = (min: number, max: number): FieldRule => ({ kind: 'number', min, max });
const defineInteger = (min: number, max: number): FieldRule => ({
  kind: 'number',
  min,
  max,
  isInteger: true,
});
const definePositive = (max: number): FieldRule => ({
  kind: 'number',
  min: 0,
  max,
  isPositive: true,
});

const BOOLEAN: FieldRule = { kind: 'boolean' };
const DATE: FieldRule = { kind: 'date' };
const TIMESTAMP: FieldRule = { kind: 'timestamp' };
const NAME = defineText(100);
const RECORD_ID = markRequired(defineText(100));
const PRICE = definePositive(MAX_AMOUNT);
const AMOUNT = defineNumber(0, MAX_AMOUNT);
const PERCENTAGE = defineNumber(0, 100);
const RATING = defineInteger(1, 5);
const LATITUDE = defineNumber(-90, 90);
const LONGITUDE = defineNumber(-180, 180);

const LIFECYCLE_RULES = {
  createdAt: markRequired(TIMESTAMP),
  deletedAt: TIMESTAMP,
  purgedAt: TIMESTAMP,
};

const LISTING_RULES = {
  ...LIFECYCLE_RULES,
  notes: defineText(LIMITS.notesLength),
  status: defineEnum(LISTING_STATUSES),
  viewingDate: DATE,
  userRating: RATING,
  sourceUrl: { kind: 'text', maxLength: 2_000, pattern: /^https?:\/\/\S+$/i },
  extraCosts: {
    kind: 'list',
    maxLength: 30,
    item: {
      kind: 'object',
      fields: {
        label: markRequired(NAME),
        amount: markRequired(defineNumber(-MAX_AMOUNT, MAX_AMOUNT)),
        period: markRequired(defineEnum(COST_PERIODS)),
      },
    },
  },
} satisfies Record<string, FieldRule>;

const WEIGHT_RULES = Object.fromEntries(
  FACTOR_KEYS.map(factorKey => [factorKey, defineInteger(0, MAX_WEIGHT)]),
) as Record<FactorKey, FieldRule>;

/** The rule of every stored field. Forms, the CSV importer, the extractor and the server share it. */
export const FIELD_RULES: { [Type in RecordType]: Record<keyof RecordFields<Type>, FieldRule> } = {
  community: {
    ...LIFECYCLE_RULES,
    name: markRequired(NAME),
    cityCode: { kind: 'text', maxLength: 6, pattern: /^\d{6}$/ },
    district: NAME,
    street: defineText(200),
    lat: LATITUDE,
    lng: LONGITUDE,
    metroStation: NAME,
    metroLine: NAME,
    metroDistanceM: defineInteger(0, 100_000),
    schoolDistrict: defineText(200),
    schoolRating: RATING,
    buildYear: { kind: 'year', min: 1950, maxYearsAhead: 0 },
  },
  home: {
    ...LISTING_RULES,
    mode: markRequired(defineEnum(HOME_MODES)),
    communityId: RECORD_ID,
    price: markRequired(PRICE),
    areaSqm: markRequired(definePositive(100_000)),
    layoutRooms: defineInteger(0, 50),
    layoutHalls: defineInteger(0, 50),
    layoutBathrooms: defineInteger(0, 50),
    floor: defineInteger(1, 200),
    totalFloors: defineInteger(1, 200),
    floorLevel: defineEnum(FLOOR_LEVELS),
    orientation: defineEnum(ORIENTATIONS),
    decoration: defineEnum(DECORATIONS),
    hasElevator: BOOLEAN,
    originalPrice: PRICE,
    taxFee: AMOUNT,
    ownershipYears: defineEnum(OWNERSHIP_YEARS),
    isSellersOnlyHome: BOOLEAN,
    rentalType: defineEnum(RENTAL_TYPES),
    depositMonths: defineNumber(0, 24),
    paymentMonths: defineInteger(1, 60),
    platform: NAME,
    listingNo: NAME,
    agent: NAME,
    agentPhone: defineText(40),
  },
  car: {
    ...LISTING_RULES,
    brand: markRequired(NAME),
    series: markRequired(NAME),
    guidePrice: markRequired(PRICE),
    trim: defineText(200),
    bodyType: defineEnum(BODY_TYPES),
    powerType: defineEnum(POWER_TYPES),
    colour: NAME,
    modelYear: { kind: 'year', min: 1950, maxYearsAhead: 2 },
    isUsed: BOOLEAN,
    mileageKm: defineInteger(0, 2_000_000),
    discount: AMOUNT,
    powerKw: definePositive(3_000),
    accel0to100: definePositive(60),
    rangeKm: definePositive(5_000),
    trimLevel: RATING,
    dealer: NAME,
    dealerRating: defineNumber(1, 5),
    insurance: AMOUNT,
    plateFee: AMOUNT,
    purchaseDate: DATE,
    purchaseTaxOverride: AMOUNT,
    downPaymentPct: PERCENTAGE,
    loanYears: defineNumber(0.5, 10),
    annualRatePct: PERCENTAGE,
    loanRateType: defineEnum(LOAN_RATE_TYPES),
  },
  carModel: {
    ...LIFECYCLE_RULES,
    brand: markRequired(NAME),
    series: markRequired(NAME),
    bodyType: defineEnum(BODY_TYPES),
    powerType: defineEnum(POWER_TYPES),
  },
  destination: {
    ...LIFECYCLE_RULES,
    name: markRequired(NAME),
    lat: markRequired(LATITUDE),
    lng: markRequired(LONGITUDE),
    travelMode: defineEnum(TRAVEL_MODES),
  },
  commute: {
    ...LIFECYCLE_RULES,
    communityId: RECORD_ID,
    destinationId: RECORD_ID,
    durationMin: defineNumber(0, 100_000),
    distanceKm: defineNumber(0, 100_000),
    polyline: defineText(50_000),
    computedAt: TIMESTAMP,
    originLat: LATITUDE,
    originLng: LONGITUDE,
    destinationLat: LATITUDE,
    destinationLng: LONGITUDE,
    travelMode: defineEnum(TRAVEL_MODES),
    manualDurationMin: defineInteger(1, 600),
  },
  weightSet: { ...LIFECYCLE_RULES, ...WEIGHT_RULES },
  preferences: {
    ...LIFECYCLE_RULES,
    budgetBuy: PRICE,
    budgetRent: PRICE,
    budgetCar: PRICE,
    preferredBrands: { kind: 'list', maxLength: 200, item: NAME },
    preferredColours: { kind: 'list', maxLength: 50, item: NAME },
    commuteRule: defineEnum(COMMUTE_RULES),
    homeOrdinal: defineEnum(HOME_ORDINALS),
    agencyFeePct: defineNumber(0, 10),
    mortgageType: defineEnum(MORTGAGE_TYPES),
    mortgageDownPaymentPct: PERCENTAGE,
    mortgageYears: defineInteger(1, 40),
    repaymentMethod: defineEnum(REPAYMENT_METHODS),
    commercialRatePct: defineNumber(0, 30),
    providentFundRatePct: defineNumber(0, 30),
    providentFundAmount: AMOUNT,
    purchaseTaxTable: {
      kind: 'list',
      maxLength: 20,
      item: {
        kind: 'object',
        fields: {
          startDate: markRequired(DATE),
          endDate: markRequired(DATE),
          reliefPct: markRequired(PERCENTAGE),
          reliefCap: markRequired(AMOUNT),
        },
      },
    },
  },
  photo: {
    ...LIFECYCLE_RULES,
    listingId: RECORD_ID,
    position: markRequired(defineNumber(-1_000_000, 1_000_000)),
    mimeType: markRequired(defineEnum(PHOTO_MIME_TYPES)),
    width: defineInteger(1, 100_000),
    height: defineInteger(1, 100_000),
  },
};

/** Fields that are valid only together. An edit of one writes all of them with one timestamp. */
export const FIELD_GROUPS: Partial<Record<RecordType, readonly (readonly string[])[]>> = {
  community: [['lat', 'lng']],
  home: [['floor', 'totalFloors']],
  car: [
    ['guidePrice', 'discount'],
    ['brand', 'series'],
  ],
  carModel: [['brand', 'series']],
  destination: [['lat', 'lng']],
  commute: [
    [
      'durationMin',
      'distanceKm',
      'polyline',
      'computedAt',
      'originLat',
      'originLng',
      'destinationLat',
      'destinationLng',
      'travelMode',
    ],
  ],
};
