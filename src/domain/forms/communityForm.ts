import pick from 'lodash/pick';
import { v4 as createUuid } from 'uuid';

import type { CommunityValues } from '../../../common/records/types';
import { CommunityIndex, type Community } from '../communities/matching';
import { getBlankFieldValues, hasConflictingValues } from '../communities/sharedFields';
import type { RecordEdit, WorkspaceRecords } from '../records/types';
import { getActiveRecords } from '../records/workspaceRecords';
import { parseFields } from '../validation/formSchema';
import { pickChangedValues } from './changedValues';
import { COMMUNITY_FIELDS } from './formFields';
import { formatFieldTexts, type FormValues } from './formValues';

function formatCommunityTexts(fields: Partial<CommunityValues>): Partial<FormValues> {
  return formatFieldTexts(fields, 1, COMMUNITY_FIELDS);
}

export function parseCommunity(values: Partial<FormValues>): CommunityValues {
  return parseFields({ ...values, priceScale: 1 }, COMMUNITY_FIELDS) as CommunityValues;
}

/** The form values that link `community`. `enteredValues` fill its blanks and overwrite nothing. */
export function linkCommunity(
  { id, fields }: Community,
  enteredValues: Partial<CommunityValues> = {},
): Partial<FormValues> {
  return {
    ...formatCommunityTexts({ ...fields, ...getBlankFieldValues(fields, enteredValues) }),
    linkedCommunity: { id, texts: formatCommunityTexts(fields) },
  };
}

/** The form changes for picking a saved community. Values of another saved one do not carry over. */
export function pickSavedCommunity(values: FormValues, community: Community): Partial<FormValues> {
  if (values.linkedCommunity?.id === community.id) return {};
  return linkCommunity(community, values.linkedCommunity ? {} : parseCommunity(values));
}

/** The form changes for naming a new community. */
export function nameNewCommunity(values: FormValues, name: string): Partial<FormValues> {
  if (!values.linkedCommunity) return { name };
  return { ...formatCommunityTexts({ name, ...pick(values, 'cityCode') }), linkedCommunity: null };
}

/**
 * The edit of the form's community. A new one that matches a saved one is linked to it, unless that
 * would drop or overwrite a value; the user can then merge the two.
 */
export function buildCommunityEdit(values: FormValues, records: WorkspaceRecords): RecordEdit {
  const fields = parseCommunity(values);
  if (values.linkedCommunity) {
    const { id, texts } = values.linkedCommunity;
    // Another device may have deleted the community, not knowing that this one uses it.
    return {
      type: 'community',
      id,
      fields: { ...pickChangedValues(fields, parseCommunity(texts)), deletedAt: null },
    };
  }
  const match = new CommunityIndex(getActiveRecords(records.community)).findMatch(fields);
  if (match && !hasConflictingValues(match.fields, fields)) {
    return { type: 'community', id: match.id, fields: getBlankFieldValues(match.fields, fields) };
  }
  return { type: 'community', id: createUuid(), fields };
}

/** The form changes for picking a city. A district of the previous city is cleared. */
export function changeCity(
  values: FormValues,
  { cityCode, district }: { cityCode: string; district?: string },
): Partial<FormValues> {
  const isAnotherCity = values.cityCode !== '' && values.cityCode !== cityCode;
  return { cityCode, district: district ?? (isAnotherCity ? '' : values.district) };
}
