import type { Mode } from '../../../common/records/enums';
import { validateFields, type ValueIssue } from '../../../common/records/validateFields';
import type { Listing } from '../listings/types';
import type { RecordEdit } from '../records/types';
import type { FieldValues } from './formValues';

const PERSONAL_FIELDS = ['status', 'userRating', 'viewingDate'] as const;
const SOURCE_FIELDS = ['platform', 'agent', 'agentPhone'] as const;
const BUILDING_FIELDS = ['totalFloors', 'orientation', 'decoration', 'hasElevator'] as const;

/** The fields that several listings can sensibly have in common. */
export const BATCH_FIELDS = {
  buy: [
    ...PERSONAL_FIELDS,
    ...SOURCE_FIELDS,
    ...BUILDING_FIELDS,
    'taxFee',
    'ownershipYears',
    'isSellersOnlyHome',
    'notes',
  ],
  rent: [
    ...PERSONAL_FIELDS,
    ...SOURCE_FIELDS,
    ...BUILDING_FIELDS,
    'rentalType',
    'depositMonths',
    'paymentMonths',
    'notes',
  ],
  car: [
    ...PERSONAL_FIELDS,
    'dealer',
    'dealerRating',
    'discount',
    'insurance',
    'plateFee',
    'purchaseDate',
    'downPaymentPct',
    'loanYears',
    'annualRatePct',
    'loanRateType',
    'powerType',
    'modelYear',
    'colour',
    'trimLevel',
    'notes',
  ],
} as const satisfies Record<Mode, readonly (keyof FieldValues)[]>;

export type BatchField = (typeof BATCH_FIELDS)[Mode][number];

export type BatchChanges = Pick<FieldValues, BatchField>;

export interface BatchFailure {
  listing: Listing;
  /** The changed field that the listing cannot take. */
  field: BatchField;
  issue: ValueIssue | { code: 'usedCarDiscount' };
}

function findFailure(listing: Listing, changes: BatchChanges): BatchFailure | undefined {
  if (listing.type === 'home' && 'totalFloors' in changes) {
    const [issue] = validateFields('home', {
      floor: listing.fields.floor,
      totalFloors: changes.totalFloors,
    });
    return issue && { listing, field: 'totalFloors', issue };
  }
  if (listing.type === 'car' && 'discount' in changes) {
    // A used car's discount is derived from its asking price, which a new discount would change.
    if (listing.fields.isUsed) {
      return { listing, field: 'discount', issue: { code: 'usedCarDiscount' } };
    }
    const [issue] = validateFields('car', {
      guidePrice: listing.fields.guidePrice,
      discount: changes.discount,
    });
    return issue && { listing, field: 'discount', issue };
  }
  return undefined;
}

/** The listings whose other fields contradict `changes`, which must be valid in themselves. */
export function findBatchFailures(
  listings: readonly Listing[],
  changes: BatchChanges,
): BatchFailure[] {
  return listings.flatMap(listing => findFailure(listing, changes) ?? []);
}

export function buildBatchEdits(listings: readonly Listing[], changes: BatchChanges): RecordEdit[] {
  return listings.map(({ type, id }) => ({ type, id, fields: changes }) as RecordEdit);
}
