import type { TimestampedFields } from '../../../common/records/merge';
import type { RecordFields, RecordType, Timestamp } from '../../../common/records/types';
import type { FieldIssue } from '../../../common/records/validateFields';
import type { ChangeError } from '../../../common/sync/types';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface ConfirmedField {
  value: unknown;
  updatedAt: Timestamp;
}

export type PhotoRefusalCode =
  'invalidImage' | 'payloadTooLarge' | 'mediaLimitReached' | 'photoFileMissing';

/** Why a record's pending fields cannot be sent. */
export interface Refusal {
  code: ChangeError['code'] | PhotoRefusalCode;
  issues?: FieldIssue[];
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
  /** The server's version of each pending field that it is known to have. */
  confirmedFields?: Readonly<Record<string, ConfirmedField>>;
  /** The user restored the record, and the server has not confirmed that. */
  hasPendingRestore?: boolean;
  /** Keeps the record out of the queue until it is edited, retried or discarded. */
  refusal?: Refusal;
}

export type WorkspaceRecords = {
  readonly [Type in RecordType]: ReadonlyMap<string, StoredRecord<Type>>;
};

/** Creates the record if it does not exist. An undefined field is left alone; null clears it. */
export type RecordEdit = {
  [Type in RecordType]: { type: Type; id: string; fields: Partial<RecordFields<Type>> };
}[RecordType];

/** Builds edits from the records as they are when the save runs. */
export type EditBuilder = (records: WorkspaceRecords, now: Timestamp) => readonly RecordEdit[];

export interface RecordUpdate {
  stored?: readonly StoredRecord[];
  removed?: readonly RecordKey[];
}
