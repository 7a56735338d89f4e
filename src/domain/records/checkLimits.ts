import { LIMITS } from '../../../common/limits';
import type { RecordType } from '../../../common/records/types';
import { AppError, type AppErrorCode } from '../AppError';
import type { StoredRecord, WorkspaceRecords } from './types';
import { isActive } from './workspaceRecords';

interface CountLimit {
  code: AppErrorCode;
  types: RecordType[];
  maxCount: number;
}

const LISTING_LIMIT: CountLimit = {
  code: 'listingLimit',
  types: ['home', 'car'],
  maxCount: LIMITS.listingsPerWorkspace,
};
const DESTINATION_LIMIT: CountLimit = {
  code: 'destinationLimit',
  types: ['destination'],
  maxCount: LIMITS.destinationsPerWorkspace,
};

function checkLimit(
  records: WorkspaceRecords,
  { code, types, maxCount }: CountLimit,
  addedCount: number,
): void {
  // The sizes include deleted records. Far from the limit, that spares a scan on every save.
  const storedCount = types.reduce((count, type) => count + records[type].size, 0);
  if (addedCount === 0 || storedCount + addedCount <= maxCount) return;
  const totalCount =
    addedCount + types.flatMap(type => [...records[type].values()]).filter(isActive).length;
  if (totalCount > maxCount) {
    throw new AppError(
      code,
      `${types.join(' and ')} count must be at most ${maxCount}, received ${totalCount}`,
    );
  }
}

/** Throws an AppError if `addedCount` more listings would pass the workspace's limit. */
export function checkListingLimit(records: WorkspaceRecords, addedCount: number): void {
  checkLimit(records, LISTING_LIMIT, addedCount);
}

/** Throws an AppError if storing `changedRecords` would add active records beyond a limit. */
export function checkLimits(
  records: WorkspaceRecords,
  changedRecords: readonly StoredRecord[],
): void {
  const addedRecords = changedRecords.filter(record => {
    const previous = records[record.type].get(record.id);
    return isActive(record) && !(previous && isActive(previous));
  });
  for (const limit of [LISTING_LIMIT, DESTINATION_LIMIT]) {
    checkLimit(
      records,
      limit,
      addedRecords.filter(({ type }) => limit.types.includes(type)).length,
    );
  }
}
