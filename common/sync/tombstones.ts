import type { TimestampedFields } from '../records/merge';
import type { RecordType, Timestamp } from '../records/types';

/**
 * The types that a deletion eventually purges. An offline device may still refer to a community, and
 * the other types have fixed ids, which a tombstone would block for good.
 */
export const PURGEABLE_TYPES: readonly RecordType[] = [
  'home',
  'car',
  'carModel',
  'destination',
  'photo',
];

interface TypedFields extends Pick<TimestampedFields, 'fields'> {
  type: string;
}

export function isPurged({ fields }: Pick<TimestampedFields, 'fields'>): boolean {
  return fields.purgedAt != null;
}

export function isDeleted(record: Pick<TimestampedFields, 'fields'>): boolean {
  return record.fields.deletedAt != null || isPurged(record);
}

/** A photo is purged with its listing, and a commute with its destination. */
export function getParentId({ type, fields }: TypedFields): string | undefined {
  if (type === 'photo') return fields.listingId as string | undefined;
  if (type === 'commute') return fields.destinationId as string | undefined;
  return undefined;
}

/** Erases the content of `record`, and keeps only its lifecycle fields. */
export function createTombstone(
  record: TimestampedFields,
  purgedAt: Timestamp,
): Required<TimestampedFields> {
  const { createdAt, deletedAt } = record.fields;
  return {
    fields: { createdAt: createdAt ?? purgedAt, deletedAt: deletedAt ?? purgedAt, purgedAt },
    updatedAt: record.updatedAt,
    fieldUpdatedAt: {},
  };
}
