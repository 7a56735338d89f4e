import { attachFieldTimes, getFieldTimes } from '../../../common/records/merge';
import type { Timestamp } from '../../../common/records/types';
import { MAX_CLOCK_SKEW_MS } from '../../../common/sync/validateChange';
import { getEditTime, getFieldGroup } from '../records/applyEdits';
import type { StoredRecord, WorkspaceRecords } from '../records/types';
import { getPendingRecords } from './queue';

/**
 * Gives each pending field that the server would refuse as too far ahead the time that it would
 * have if it were edited at `serverTime`. Returns the records that change.
 */
export function restampRecords(records: WorkspaceRecords, serverTime: Timestamp): StoredRecord[] {
  const latestTime = new Date(Date.parse(serverTime) + MAX_CLOCK_SKEW_MS).toISOString();
  return getPendingRecords(records)
    .filter(record => record.updatedAt > latestTime)
    .map(record => {
      const fieldTimes = getFieldTimes(record);
      for (const name of record.pendingFields.filter(field => fieldTimes[field] > latestTime)) {
        const confirmedTimes = getFieldGroup(record.type, name).map(
          field => record.confirmedFields?.[field]?.updatedAt,
        );
        fieldTimes[name] = getEditTime(serverTime, confirmedTimes);
      }
      return { ...record, ...attachFieldTimes(record.fields, fieldTimes), fields: record.fields };
    });
}
