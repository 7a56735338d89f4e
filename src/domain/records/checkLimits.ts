import { LIMITS } from '../../../common/limits';
import type { RecordType } from '../../../common/records/types';
import { AppError, type AppErrorCode } from '../AppError';
import type { StoredRecord, WorkspaceRecords } from './types';
import { isActive } from './workspaceRecords';

const COUNT_LIMITS: { code: AppErrorCode; types: RecordType[]; maxCount: number }[] = [
  { code: 'listingLimit', types: ['home', 'car'], maxCount: LIMITS.listingsPerWorkspace },
  { code: 'destinationLimit', types: ['destination'], maxCount: LIMITS.destinationsPerWorkspace },
];

/** Throws an AppError if storing `changedRecords` would add active records beyond a limit. */
export function checkLimits(
  records: WorkspaceRecords,
  changedRecords: readonly StoredRecord[],
): void {
  const isAddition = (record: StoredRecord) => {
    const previous = records[record.type].get(record.id);
    return isActive(record) && !(previous && isActive(previous));
  };
  for (const { code, types, maxCount } of COUNT_LIMITS) {
    const addedCount = changedRecords.filter(
      record => types.includes(record.type) && isAddition(record),
    ).length;
    if (addedCount === 0) continue;
    const totalCount =
      addedCount + types.flatMap(type => [...records[type].values()]).filter(isActive).length;
    if (totalCount > maxCount) {
      throw new AppError(
        code,
        `${types.join(' and ')} count must be at most ${maxCount}, received ${totalCount}`,
      );
    }
  }
}
