import type { TimestampedFields } from '../../../common/records/merge';
import type { RecordFields, RecordType } from '../../../common/records/types';

export interface RecordKey {
  type: RecordType;
  id: string;
}

/**
 * A record as the phone stores it. A purged record is a tombstone: its `fields` hold only the
 * lifecycle fields, so check `isActive` or `purgedAt` before reading any other.
 */
export interface StoredRecord<Type extends RecordType = RecordType> extends Omit<
  TimestampedFields,
  'fields'
> {
  type: Type;
  id: string;
  fields: RecordFields<Type>;
  /** Fields that the server has not confirmed. The sync queue is every record that has one. */
  pendingFields: readonly string[];
}

export type WorkspaceRecords = {
  readonly [Type in RecordType]: ReadonlyMap<string, StoredRecord<Type>>;
};

/** Creates the record if it does not exist. An undefined field is left alone; null clears it. */
export type RecordEdit = {
  [Type in RecordType]: { type: Type; id: string; fields: Partial<RecordFields<Type>> };
}[RecordType];

export interface RecordUpdate {
  stored?: readonly StoredRecord[];
  removed?: readonly RecordKey[];
}
