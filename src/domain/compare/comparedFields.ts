import type { Mode } from '../../../common/records/enums';
import type { ListingField } from '../listings/listingValues';

export type BestDirection = 'lowest' | 'highest';

export const PRICE_FIELDS: Record<Mode, readonly ListingField[]> = {
  buy: ['price', 'unitPrice', 'areaSqm'],
  rent: ['rent', 'areaSqm'],
  car: ['carPrice', 'guidePrice', 'discount'],
};

const HOME_FIELDS: readonly ListingField[] = [
  'layout',
  'orientation',
  'floorLevel',
  'floor',
  'totalFloors',
  'hasElevator',
  'decoration',
  'buildYear',
  'district',
  'metroStation',
  'metroDistanceM',
  'schoolDistrict',
  'schoolRating',
];
const SOURCE_FIELDS: readonly ListingField[] = ['platform', 'agent', 'agentPhone'];
const PERSONAL_FIELDS: readonly ListingField[] = ['status', 'userRating', 'notes'];

export const DETAIL_FIELDS: Record<Mode, readonly ListingField[]> = {
  buy: [
    ...HOME_FIELDS,
    'ownershipYears',
    'isSellersOnlyHome',
    ...SOURCE_FIELDS,
    ...PERSONAL_FIELDS,
  ],
  rent: [
    'rentalType',
    'depositMonths',
    'paymentMonths',
    ...HOME_FIELDS,
    ...SOURCE_FIELDS,
    ...PERSONAL_FIELDS,
  ],
  car: [
    'trim',
    'powerType',
    'bodyType',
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
    'downPaymentPct',
    'loanYears',
    ...PERSONAL_FIELDS,
  ],
};

/** A field without an entry is a matter of taste, and no value of it is marked. */
export const BEST_DIRECTIONS: Partial<Record<ListingField, BestDirection>> = {
  price: 'lowest',
  rent: 'lowest',
  unitPrice: 'lowest',
  areaSqm: 'highest',
  buildYear: 'highest',
  metroDistanceM: 'lowest',
  schoolRating: 'highest',
  carPrice: 'lowest',
  discount: 'highest',
  modelYear: 'highest',
  mileageKm: 'lowest',
  powerKw: 'highest',
  accel0to100: 'lowest',
  rangeKm: 'highest',
  trimLevel: 'highest',
  dealerRating: 'highest',
  userRating: 'highest',
};

/**
 * Fields that a shared comparison leaves out. The agent's name is one, because people often type
 * the phone number after it.
 */
export const PRIVATE_FIELDS: readonly ListingField[] = ['agent', 'agentPhone', 'notes'];
