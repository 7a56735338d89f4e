import { getFieldTime, type TimestampedFields } from '../../../common/records/merge';
import type { ConfirmedField } from './types';

/** The values and times of those `fieldNames` that `record` has. */
export function readConfirmedFields(
  record: TimestampedFields,
  fieldNames: readonly string[],
): Record<string, ConfirmedField> {
  const confirmedFields: Record<string, ConfirmedField> = {};
  for (const name of fieldNames) {
    const updatedAt = getFieldTime(record, name);
    if (updatedAt !== undefined) confirmedFields[name] = { value: record.fields[name], updatedAt };
  }
  return confirmedFields;
}
