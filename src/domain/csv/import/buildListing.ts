import type { Mode } from '../../../../common/records/enums';
import { FIELD_RULES } from '../../../../common/records/fieldRules';
import type { UntypedFields } from '../../../../common/records/types';
import { validateFields } from '../../../../common/records/validateFields';
import type { ImportedListing, RowProblem } from './types';

const REQUIRED_KEYS: Record<ImportedListing['type'], readonly string[]> = {
  home: ['communityName', 'price', 'areaSqm'],
  car: ['series', 'brand', 'guidePrice'],
};

/** Optional fields in which sites write 0 for no data. */
const NONZERO_KEYS = new Set([
  'floor',
  'totalFloors',
  'originalPrice',
  'schoolRating',
  'userRating',
  'paymentMonths',
  'powerKw',
  'accel0to100',
  'rangeKm',
  'trimLevel',
  'dealerRating',
  'loanYears',
]);

function isCommunityField(key: string): boolean {
  return key !== 'createdAt' && key in FIELD_RULES.community;
}

function splitValues(
  mode: Mode,
  values: UntypedFields,
): { fields: UntypedFields; community: UntypedFields } {
  const fields: Record<string, unknown> = mode === 'car' ? {} : { mode };
  const community: Record<string, unknown> = {};
  for (const key of Object.keys(values)) {
    const value = values[key];
    if (value == null || (value === 0 && NONZERO_KEYS.has(key))) continue;
    if (key === 'communityName') community.name = value;
    else if (mode !== 'car' && isCommunityField(key)) community[key] = value;
    else fields[key] = value;
  }
  return { fields, community };
}

/** Turns a row's values into a listing that passes the editors' validation, or says why it does not. */
export function buildListing(mode: Mode, values: UntypedFields): ImportedListing | RowProblem {
  const type = mode === 'car' ? 'car' : 'home';
  const missingKey = REQUIRED_KEYS[type].find(key => values[key] == null);
  if (missingKey) return { code: 'required', field: missingKey };

  const { fields, community } = splitValues(mode, values);
  const [issue] = [...validateFields(type, fields), ...validateFields('community', community)];
  if (issue) return { ...issue, field: issue.field === 'name' ? 'communityName' : issue.field };
  return (type === 'car' ? { type, fields } : { type, fields, community }) as ImportedListing;
}
