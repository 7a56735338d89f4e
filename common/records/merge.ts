import type { Timestamp, UntypedFields } from './types';

/** Fields with the time of each one's last write. Stored records and sync changes have this shape. */
export interface TimestampedFields {
  fields: UntypedFields;
  /** The latest field time, and the time of every field that `fieldUpdatedAt` does not list. */
  updatedAt: Timestamp;
  fieldUpdatedAt?: Readonly<Record<string, Timestamp>>;
}

/** Returns when `field` was last written, or undefined if it never was. */
export function getFieldTime(record: TimestampedFields, field: string): Timestamp | undefined {
  if (!Object.hasOwn(record.fields, field)) return undefined;
  return record.fieldUpdatedAt?.[field] ?? record.updatedAt;
}

/** Builds the compact form from a time for every field. `fieldTimes` must not be empty. */
export function attachFieldTimes(
  fields: UntypedFields,
  fieldTimes: Readonly<Record<string, Timestamp>>,
): Required<TimestampedFields> {
  const updatedAt = Object.values(fieldTimes).reduce((latest, time) =>
    time > latest ? time : latest,
  );
  const olderTimes = Object.entries(fieldTimes).filter(([, time]) => time !== updatedAt);
  return { fields, updatedAt, fieldUpdatedAt: Object.fromEntries(olderTimes) };
}

export function getFieldTimes(record: TimestampedFields): Record<string, Timestamp> {
  return Object.fromEntries(
    Object.keys(record.fields).map(field => [
      field,
      record.fieldUpdatedAt?.[field] ?? record.updatedAt,
    ]),
  );
}

/**
 * Last writer wins, per field. An equal time changes nothing, so a repeated change is harmless.
 * Returns `current` itself if no field of `change` wins.
 */
export function mergeFields(
  current: TimestampedFields,
  change: TimestampedFields,
): TimestampedFields {
  const fields = { ...current.fields };
  const fieldTimes = getFieldTimes(current);
  let hasChanged = false;
  for (const [field, time] of Object.entries(getFieldTimes(change))) {
    if (fieldTimes[field] === undefined || time > fieldTimes[field]) {
      fields[field] = change.fields[field];
      fieldTimes[field] = time;
      hasChanged = true;
    }
  }
  return hasChanged ? attachFieldTimes(fields, fieldTimes) : current;
}
