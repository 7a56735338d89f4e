import {
  attachFieldTimes,
  getFieldTimes,
  mergeFields,
  type TimestampedFields,
} from '../records/merge';
import type { Timestamp } from '../records/types';
import { RecordCounts } from './RecordCounts';
import { createTombstone, getParentId, isPurged } from './tombstones';
import type { Change, ChangeError, ChangeResult, SyncRecord, ValidChange } from './types';
import {
  validateChangeFields,
  validateChangeStructure,
  validateMergedFields,
} from './validateChange';

export interface WorkspaceState {
  /**
   * At least the records that the changes name, their parents, the children of both, and the
   * destinations that are not purged.
   */
  records: readonly SyncRecord[];
  revision: number;
  /** The count of homes and cars that are not deleted. */
  listingCount: number;
}

export interface PushOutcome {
  /** One for each change, in the same order. */
  results: ChangeResult[];
  /** The records to store, with consecutive revisions. */
  writtenRecords: SyncRecord[];
  revision: number;
  listingCount: number;
}

const getKey = ({ type, id }: Change): string => `${type}/${id}`;

/** Makes `updatedAt` the latest field time. Most new records have one time, and need no work. */
function normalizeFieldTimes(change: Change): TimestampedFields {
  return change.fieldUpdatedAt ? attachFieldTimes(change.fields, getFieldTimes(change)) : change;
}

function mergeChange(current: SyncRecord | undefined, change: ValidChange): TimestampedFields {
  if (current && isPurged(current)) return current;
  const merged = current ? mergeFields(current, change) : normalizeFieldTimes(change);
  // A purge is final, so it wins whatever its time.
  return isPurged(change) ? createTombstone(merged, change.fields.purgedAt as Timestamp) : merged;
}

/** The records of one workspace while a push is applied to them. */
class Push {
  readonly records: Map<string, SyncRecord>;
  readonly writtenKeys = new Set<string>();
  readonly counts: RecordCounts;

  constructor(state: WorkspaceState) {
    this.records = new Map(state.records.map(record => [getKey(record), record]));
    this.counts = new RecordCounts(state.records, state.listingCount);
  }

  applyChange(change: ValidChange): ChangeError | undefined {
    const current = this.records.get(getKey(change));
    const fieldError = validateChangeFields(change, current === undefined);
    if (fieldError) return fieldError;

    const merged = mergeChange(current, change);
    if (merged === current) return undefined;
    const { fields, updatedAt, fieldUpdatedAt = {} } = merged;
    const next = {
      type: change.type,
      id: change.id,
      revision: 0,
      fields,
      updatedAt,
      fieldUpdatedAt,
    };
    const error =
      (current && validateMergedFields(change.type, merged)) ??
      this.counts.validateReplacement(current, next);
    if (!error) this.write(next);
    return error;
  }

  /** Covers both the children of a record that this push purged, and a child that arrives late. */
  purgeOrphans(): void {
    const purgeTimes = new Map<string | undefined, Timestamp>();
    for (const record of this.records.values()) {
      if (isPurged(record)) purgeTimes.set(record.id, record.fields.purgedAt as Timestamp);
    }
    for (const record of this.records.values()) {
      const purgedAt = purgeTimes.get(getParentId(record));
      if (purgedAt) this.write({ ...record, ...createTombstone(record, purgedAt) });
    }
  }

  private write(record: SyncRecord): void {
    const key = getKey(record);
    this.counts.replace(this.records.get(key), record);
    this.records.set(key, record);
    this.writtenKeys.add(key);
  }
}

/** Decides a push without storing it. A refused change affects no other. */
export function applyChanges(
  state: WorkspaceState,
  changes: readonly Change[],
  now: Timestamp,
): PushOutcome {
  const push = new Push(state);
  const errors = changes.map(
    change => validateChangeStructure(change, now) ?? push.applyChange(change as ValidChange),
  );
  push.purgeOrphans();

  const writtenRecords = [...push.writtenKeys].map(key => push.records.get(key) as SyncRecord);
  writtenRecords.forEach((record, index) => {
    record.revision = state.revision + index + 1;
  });
  return {
    results: errors.map((error, index) =>
      error ? { error } : { record: push.records.get(getKey(changes[index])) as SyncRecord },
    ),
    writtenRecords,
    revision: state.revision + writtenRecords.length,
    listingCount: push.counts.listingCount,
  };
}
