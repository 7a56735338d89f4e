import { MODES } from '../records/enums';
import { FIELD_GROUPS } from '../records/fieldRules';
import type { TimestampedFields } from '../records/merge';
import { PREFERENCES_ID, RECORD_TYPES, type RecordType, type Timestamp } from '../records/types';
import {
  describeFieldIssue,
  isTimestamp,
  validateFields,
  validateNewRecord,
  type FieldIssue,
} from '../records/validateFields';
import { isPurged, PURGEABLE_TYPES } from './tombstones';
import type { Change, ChangeError, ValidChange } from './types';

export const MAX_CLOCK_SKEW_MS = 5 * 60_000;
export const RECORD_ID_PATTERN = /^[\w:-]{1,100}$/;
const MAX_REPORTED_ISSUE_COUNT = 20;

const FIXED_IDS: Partial<Record<RecordType, readonly string[]>> = {
  weightSet: MODES,
  preferences: [PREFERENCES_ID],
};

function listTimes(change: Change): string[] {
  return [change.updatedAt, ...Object.values(change.fieldUpdatedAt ?? {})];
}

function describeStructureProblem(change: Change): string | undefined {
  const type = change.type as RecordType;
  if (!RECORD_TYPES.includes(type)) return `type must be one of ${RECORD_TYPES.join(', ')}`;
  if (!RECORD_ID_PATTERN.test(change.id)) return `id must match ${RECORD_ID_PATTERN.source}`;
  const fixedIds = FIXED_IDS[type];
  if (fixedIds && !fixedIds.includes(change.id)) return `id must be one of ${fixedIds.join(', ')}`;
  if (Object.keys(change.fields).length === 0) return 'fields must not be empty';
  if (!listTimes(change).every(isTimestamp)) {
    return 'updatedAt and fieldUpdatedAt must be ISO 8601 UTC times with milliseconds';
  }
  // After a database restore, a device sends back the tombstones of commutes too.
  if (isPurged(change) && !PURGEABLE_TYPES.includes(type) && type !== 'commute') {
    return `purgedAt must be blank for type ${type}`;
  }
  return undefined;
}

/** Checks what does not depend on the stored record. Without an error, `change` is a `ValidChange`. */
export function validateChangeStructure(change: Change, now: Timestamp): ChangeError | undefined {
  const message = describeStructureProblem(change);
  if (message) return { code: 'invalidChange', message };
  const latestTime = Date.parse(now) + MAX_CLOCK_SKEW_MS;
  if (listTimes(change).some(time => Date.parse(time) > latestTime)) {
    return {
      code: 'clockAhead',
      message: `A field time is over ${MAX_CLOCK_SKEW_MS} ms after ${now}`,
    };
  }
  return undefined;
}

function convertIssues(allIssues: FieldIssue[]): ChangeError | undefined {
  if (allIssues.length === 0) return undefined;
  const issues = allIssues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  return { code: 'invalidFields', message: issues.map(describeFieldIssue).join('; '), issues };
}

export function validateChangeFields(
  change: ValidChange,
  isNewRecord: boolean,
): ChangeError | undefined {
  // A tombstone has no content, so it lacks the required fields.
  const validate = isNewRecord && !isPurged(change) ? validateNewRecord : validateFields;
  return convertIssues(validate(change.type, change.fields));
}

/** Catches a change that is valid alone but not with stored fields, such as `floor` without `totalFloors`. */
export function validateMergedFields(
  type: RecordType,
  merged: TimestampedFields,
): ChangeError | undefined {
  const groupedNames = (FIELD_GROUPS[type] ?? []).flat().filter(name => name in merged.fields);
  const groupedFields = Object.fromEntries(groupedNames.map(name => [name, merged.fields[name]]));
  return convertIssues(validateFields(type, groupedFields));
}
