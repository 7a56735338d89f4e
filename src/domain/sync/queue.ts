import partition from 'lodash/partition';

import { LIMITS } from '../../../common/limits';
import { attachFieldTimes, getFieldTimes } from '../../../common/records/merge';
import { RECORD_TYPES, type Timestamp, type UntypedFields } from '../../../common/records/types';
import type { Change } from '../../../common/sync/types';
import type { StoredRecord, WorkspaceRecords } from '../records/types';
import { isActive } from '../records/workspaceRecords';

/** A UTF-16 unit takes at most 3 bytes, and a smaller push also fits the timeout on a slow network. */
const MAX_BATCH_LENGTH = LIMITS.pushBytes / 4;

const pendingRecordsByMap = new WeakMap<object, StoredRecord[]>();

function filterPendingRecords(records: ReadonlyMap<string, StoredRecord>): StoredRecord[] {
  let pendingRecords = pendingRecordsByMap.get(records);
  if (!pendingRecords) {
    pendingRecords = [...records.values()].filter(record => record.pendingFields.length > 0);
    pendingRecordsByMap.set(records, pendingRecords);
  }
  return pendingRecords;
}

/** Every record that the server has not confirmed, refused ones included. */
export function getPendingRecords(records: WorkspaceRecords): StoredRecord[] {
  return RECORD_TYPES.flatMap(type => filterPendingRecords(records[type]));
}

/** The records to push, in order. Deletions come first, because they make room under a limit. */
export function getQueuedRecords(records: WorkspaceRecords): StoredRecord[] {
  const queuedRecords = getPendingRecords(records).filter(record => !record.refusal);
  return partition(queuedRecords, record => !isActive(record)).flat();
}

/** Whether the server has never confirmed any version of the record. */
export function isNewRecord(record: StoredRecord): boolean {
  return record.pendingFields.includes('createdAt') && !record.confirmedFields?.createdAt;
}

/** A photo's bytes are uploaded before its record. A removed photo has no bytes. */
export function requiresUpload(record: StoredRecord): record is StoredRecord<'photo'> {
  return record.type === 'photo' && isNewRecord(record) && isActive(record);
}

/** The pending fields of `record`, which must have some. */
export function buildChange(record: StoredRecord): Change {
  const { type, id, pendingFields } = record;
  const storedFields: UntypedFields = record.fields;
  if (pendingFields.length === Object.keys(storedFields).length) {
    const { updatedAt, fieldUpdatedAt } = record;
    return { type, id, fields: storedFields, updatedAt, fieldUpdatedAt };
  }
  const storedTimes = getFieldTimes(record);
  const fields: Record<string, unknown> = {};
  const fieldTimes: Record<string, Timestamp> = {};
  for (const name of pendingFields) {
    fields[name] = storedFields[name];
    fieldTimes[name] = storedTimes[name];
  }
  return { type, id, ...attachFieldTimes(fields, fieldTimes) };
}

/** The changes of the records from `startIndex` on, as many as one push may carry. */
export function buildBatch(records: readonly StoredRecord[], startIndex: number): Change[] {
  const changes: Change[] = [];
  let totalLength = 0;
  for (const record of records.slice(startIndex, startIndex + LIMITS.pushChangeCount)) {
    const change = buildChange(record);
    totalLength += JSON.stringify(change).length;
    if (totalLength > MAX_BATCH_LENGTH && changes.length > 0) break;
    changes.push(change);
  }
  return changes;
}

/** Queues every field of every record with its stored time, for a server that has lost data. */
export function requeueRecords(records: WorkspaceRecords): StoredRecord[] {
  return RECORD_TYPES.flatMap(type =>
    [...records[type].values()].map((record: StoredRecord) => ({
      ...record,
      pendingFields: Object.keys(record.fields),
      confirmedFields: undefined,
      refusal: undefined,
    })),
  );
}
