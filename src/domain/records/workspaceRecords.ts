import { RECORD_TYPES, type RecordType } from '../../../common/records/types';
import { getParentId } from '../../../common/sync/tombstones';
import type { RecordKey, RecordUpdate, StoredRecord, WorkspaceRecords } from './types';

export const EMPTY_RECORDS = Object.fromEntries(
  RECORD_TYPES.map(type => [type, new Map()]),
) as unknown as WorkspaceRecords;

export function isActive({ fields }: StoredRecord): boolean {
  return fields.deletedAt == null && fields.purgedAt == null;
}

export function getActiveRecords<Type extends RecordType>(
  records: ReadonlyMap<string, StoredRecord<Type>>,
): StoredRecord<Type>[] {
  return [...records.values()].filter(isActive);
}

/** Copies only the maps that `update` changes, so selectors over the other types keep their results. */
export function applyRecordUpdate(
  records: WorkspaceRecords,
  { stored = [], removed = [] }: RecordUpdate,
): WorkspaceRecords {
  const copies: Partial<Record<RecordType, Map<string, StoredRecord>>> = {};
  const getCopy = (type: RecordType) =>
    (copies[type] ??= new Map<string, StoredRecord>(records[type]));
  stored.forEach(record => getCopy(record.type).set(record.id, record));
  removed.forEach(({ type, id }) => getCopy(type).delete(id));
  return { ...records, ...copies } as WorkspaceRecords;
}

/** The photos of the listings, and the commutes of the destinations, among `parents`. */
export function findChildRecords(
  records: WorkspaceRecords,
  parents: readonly RecordKey[],
): StoredRecord[] {
  const parentIds = new Set<string | undefined>(parents.map(({ id }) => id));
  return [...records.photo.values(), ...records.commute.values()].filter(child =>
    parentIds.has(getParentId(child)),
  );
}

export function isEmptyWorkspace(records: WorkspaceRecords): boolean {
  return RECORD_TYPES.every(type => records[type].size === 0);
}

export function countListings(records: WorkspaceRecords): number {
  return getActiveRecords(records.home).length + getActiveRecords(records.car).length;
}
