import type { TimestampedFields } from '../records/merge';
import type { RecordType } from '../records/types';
import type { FieldIssue } from '../records/validateFields';

/** The changed fields of one record, as a client sends them. Nothing in it is validated yet. */
export interface Change extends TimestampedFields {
  type: string;
  id: string;
}

export interface ValidChange extends Change {
  type: RecordType;
}

/** A whole record, as the server holds it. */
export interface SyncRecord extends Required<TimestampedFields> {
  type: RecordType;
  id: string;
  revision: number;
}

export const CHANGE_ERROR_CODES = [
  'invalidChange',
  'invalidFields',
  'clockAhead',
  'listingLimitReached',
  'destinationLimitReached',
  'photoLimitReached',
] as const;

export interface ChangeError {
  code: (typeof CHANGE_ERROR_CODES)[number];
  message: string;
  /** Present with `invalidFields`. */
  issues?: FieldIssue[];
}

export type ChangeResult = { record: SyncRecord } | { error: ChangeError };
