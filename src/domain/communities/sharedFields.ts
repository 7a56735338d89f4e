import difference from 'lodash/difference';
import pick from 'lodash/pick';

import { normalizeText } from '../../../common/normalizeText';
import type { CommunityValues } from '../../../common/records/types';
import { isSameStation } from '../commute/places';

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

/** The fields of `incoming` that describe another station or school than that of `current`. */
function findMismatchedFields(
  current: Partial<CommunityValues>,
  incoming: Partial<CommunityValues>,
): string[] {
  const isOtherStation =
    current.metroStation &&
    incoming.metroStation &&
    !isSameStation(current.metroStation, incoming.metroStation);
  const isOtherSchool =
    current.schoolDistrict &&
    incoming.schoolDistrict &&
    normalizeText(current.schoolDistrict) !== normalizeText(incoming.schoolDistrict);
  return [
    ...(isOtherStation ? ['metroLine', 'metroDistanceM'] : []),
    ...(isOtherSchool ? ['schoolRating'] : []),
  ];
}

/** The values of `incoming` for the fields that `current` leaves blank. */
export function getBlankFieldValues(
  current: Partial<CommunityValues>,
  incoming: Partial<CommunityValues>,
): Partial<CommunityValues> {
  const fillableFields = SHARED_FIELDS.filter(
    field => isBlank(current[field]) && !isBlank(incoming[field]),
  );
  return pick(incoming, difference(fillableFields, findMismatchedFields(current, incoming)));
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
