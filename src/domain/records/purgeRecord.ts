import type { Timestamp } from '../../../common/records/types';
import { createTombstone } from '../../../common/sync/tombstones';
import type { StoredRecord } from './types';

/** Erases the content of a record in a workspace that syncs, and queues the purge for the server. */
export function purgeRecord(record: StoredRecord, purgedAt: Timestamp): StoredRecord {
  const { type, id, updatedAt } = record;
  const fields = createTombstone(record, purgedAt).fields as StoredRecord['fields'];
  return { type, id, fields, updatedAt, pendingFields: Object.keys(fields) };
}
