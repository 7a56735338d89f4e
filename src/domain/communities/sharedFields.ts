import pick from 'lodash/pick';

import type { CommunityValues } from '../../../common/records/types';

/** What the homes of a community share, besides its name. */
export const SHARED_FIELDS = [
  'cityCode',
  'district',
  'street',
  'lat',
  'lng',
  'metroStation',
  'metroLine',
  'metroDistanceM',
  'schoolDistrict',
  'schoolRating',
  'buildYear',
] as const satisfies readonly (keyof CommunityValues)[];

function isBlank(value: unknown): boolean {
  return value == null || value === '';
}

/** The values of `incoming` for the fields that `current` leaves blank. */
export function getBlankFieldValues(
  current: Partial<CommunityValues>,
  incoming: Partial<CommunityValues>,
): Partial<CommunityValues> {
  return pick(
    incoming,
    SHARED_FIELDS.filter(field => isBlank(current[field]) && !isBlank(incoming[field])),
  );
}

/** Whether both have a value for a field, and the values differ. */
export function hasConflictingValues(
  left: Partial<CommunityValues>,
  right: Partial<CommunityValues>,
): boolean {
  return SHARED_FIELDS.some(
    field => !isBlank(left[field]) && !isBlank(right[field]) && left[field] !== right[field],
  );
}
