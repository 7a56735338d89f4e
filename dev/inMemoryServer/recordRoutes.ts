import { utf8fromString } from '@exodus/bytes/utf8.js';
import { millisecondsInDay } from 'date-fns/constants';

import { LIMITS } from '../../common/limits';
import { applyChanges } from '../../common/sync/applyChanges';
import { isDeleted, isPurged, PURGEABLE_TYPES } from '../../common/sync/tombstones';
import type { Change, ChangeResult, SyncRecord } from '../../common/sync/types';
import { ApiError } from '../../server/src/http/errors';
import { requireMember } from './membership';
import type { OperationRoutes } from './route';
import type { ServerState, Workspace } from './serverState';

function writeChanges(state: ServerState, workspace: Workspace, changes: Change[]): ChangeResult[] {
  const { records, deletionTimes } = workspace;
  const outcome = applyChanges(
    { ...workspace, records: [...records.values()] },
    changes,
    state.getTimestamp(),
  );
  for (const record of outcome.writtenRecords) {
    const key = `${record.type}/${record.id}`;
    // Deleting first moves the key to the end, which keeps the map in revision order.
    records.delete(key);
    records.set(key, record);
    const awaitsPurge =
      PURGEABLE_TYPES.includes(record.type) && isDeleted(record) && !isPurged(record);
    if (awaitsPurge) deletionTimes.set(key, deletionTimes.get(key) ?? state.getTime());
    else deletionTimes.delete(key);
    if (record.type === 'photo' && isPurged(record)) workspace.media.delete(record.id);
  }
  workspace.revision = outcome.revision;
  workspace.listingCount = outcome.listingCount;
  return outcome.results;
}

export function purgeExpiredRecords(state: ServerState, workspace: Workspace): void {
  const purgedAt = state.getTimestamp();
  const deletedBefore = state.getTime() - LIMITS.deletedRetentionDays * millisecondsInDay;
  const changes = [...workspace.records]
    .filter(([key]) => (workspace.deletionTimes.get(key) ?? Infinity) < deletedBefore)
    .map(([, { type, id }]) => ({ type, id, updatedAt: purgedAt, fields: { purgedAt } }));
  writeChanges(state, workspace, changes);
}

function takePage(records: SyncRecord[]): SyncRecord[] {
  let totalBytes = 0;
  return records.slice(0, LIMITS.pullRecordCount).filter(record => {
    totalBytes += utf8fromString(JSON.stringify(record)).length;
    return totalBytes <= LIMITS.pullBytes;
  });
}

export const recordRoutes: OperationRoutes = {
  pushRecords: {
    method: 'put',
    path: '/records',
    access: 'pro',
    maxBodyBytes: LIMITS.pushBytes,
    handle({ state, account, body: { workspaceId, changes } }) {
      if (changes.length > LIMITS.pushChangeCount) {
        throw new ApiError(
          'invalidRequest',
          `changes must have at most ${LIMITS.pushChangeCount} items`,
        );
      }
      const workspace = requireMember({ state, account }, workspaceId);
      const results = writeChanges(state, workspace, changes);
      return { results, epoch: workspace.epoch, serverTime: state.getTimestamp() };
    },
  },
  pullRecords: {
    method: 'get',
    path: '/sync',
    access: 'pro',
    handle({ state, account, query }) {
      const workspace = requireMember({ state, account }, query.workspaceId);
      const since = Number(query.since ?? 0);
      const newRecords = [...workspace.records.values()].filter(({ revision }) => revision > since);
      const records = takePage(newRecords);
      return {
        records,
        cursor: records.at(-1)?.revision ?? since,
        hasMore: records.length < newRecords.length,
        epoch: workspace.epoch,
        serverTime: state.getTimestamp(),
      };
    },
  },
};
