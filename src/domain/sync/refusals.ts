import partition from 'lodash/partition';

import { attachFieldTimes, getFieldTimes } from '../../../common/records/merge';
import type { Timestamp } from '../../../common/records/types';
import { purgeRecord } from '../records/purgeRecord';
import type { RecordUpdate, Refusal, StoredRecord, WorkspaceRecords } from '../records/types';
import { findChildRecords } from '../records/workspaceRecords';
import { getPendingRecords, isNewRecord } from './queue';

export type RefusedRecord = StoredRecord & { refusal: Refusal };

export function getRefusedRecords(records: WorkspaceRecords): RefusedRecord[] {
  return getPendingRecords(records).filter((record): record is RefusedRecord => !!record.refusal);
}

/** Marks each record as refused, unless it has been edited since it was sent. */
export function markRefused(
  records: WorkspaceRecords,
  refusals: ReadonlyMap<StoredRecord, Refusal>,
): StoredRecord[] {
  return [...refusals].flatMap(([sent, refusal]) => {
    const current = records[sent.type].get(sent.id);
    return current?.fields === sent.fields ? [{ ...current, refusal }] : [];
  });
}

/** The refused records, except each new community that a home refers to: that has to be edited. */
export function getDiscardableRecords(records: WorkspaceRecords): RefusedRecord[] {
  const communityIds = new Set([...records.home.values()].map(home => home.fields.communityId));
  return getRefusedRecords(records).filter(
    record => !(isNewRecord(record) && communityIds.has(record.id)),
  );
}

function revertPendingFields(record: StoredRecord): StoredRecord {
  const fields: Record<string, unknown> = { ...record.fields };
  const fieldTimes = getFieldTimes(record);
  for (const name of record.pendingFields) {
    const confirmed = record.confirmedFields?.[name];
    if (confirmed) {
      fields[name] = confirmed.value;
      fieldTimes[name] = confirmed.updatedAt;
    } else {
      delete fields[name];
      delete fieldTimes[name];
    }
  }
  const { type, id } = record;
  const times = attachFieldTimes(fields, fieldTimes);
  return { type, id, ...times, fields: fields as StoredRecord['fields'], pendingFields: [] };
}

/** Returns to the server's versions. A record that the server never had goes, with its photos or commutes. */
export function discardChanges(
  records: WorkspaceRecords,
  targets: readonly StoredRecord[],
  now: Timestamp,
): RecordUpdate {
  const [newRecords, editedRecords] = partition(targets, isNewRecord);
  const purgedChildren = findChildRecords(records, newRecords).map(child =>
    purgeRecord(child, now),
  );
  return {
    stored: [...editedRecords.map(revertPendingFields), ...purgedChildren],
    removed: newRecords,
  };
}
