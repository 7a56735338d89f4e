import { createSelector } from '@reduxjs/toolkit';

import type { Timestamp } from '../../../common/records/types';
import { getPendingRecords } from '../../domain/sync/queue';
import { getRefusedRecords } from '../../domain/sync/refusals';
import { isUploadable } from '../../domain/workspaces/registry';
import type { LocalWorkspace } from '../../domain/workspaces/types';
import { hasApiErrorCode } from '../../services/api/errors';
import type { SyncProgress } from '../../services/sync/types';
import { selectAccount, selectIsPro, selectSession } from '../account/accountSlice';
import { selectIsOnline } from '../connectivitySlice';
import { selectRecords } from '../records/recordSelectors';
import type { RootState } from '../types';
import {
  selectActiveWorkspace,
  selectActiveWorkspaceId,
  selectWorkspaces,
} from '../workspaces/workspacesSlice';

type InactiveStatus = 'local' | 'readOnly' | 'signedOut' | 'otherAccount' | 'lapsed';

export type SyncStatus = InactiveStatus | 'offline' | 'failed' | 'syncing' | 'refused' | 'synced';

/** Why the workspace does not sync, or null if it does. */
export function selectInactiveStatus(
  state: RootState,
  workspace: LocalWorkspace | undefined,
): InactiveStatus | null {
  const session = selectSession(state);
  if (!workspace?.accountId) return 'local';
  if (workspace.isReadOnly) return 'readOnly';
  if (!session) return 'signedOut';
  if (session.accountId !== workspace.accountId) return 'otherAccount';
  return selectIsPro(state) ? null : 'lapsed';
}

export function selectIsSyncEnabled(state: RootState): boolean {
  return selectInactiveStatus(state, selectActiveWorkspace(state)) === null;
}

/** The active workspace's records that the server has not confirmed, refused ones included. */
export const selectUnsentCount = createSelector(
  [selectRecords],
  records => getPendingRecords(records).length,
);

export const selectRefusedRecords = createSelector([selectRecords], getRefusedRecords);

export function selectSyncProgress(state: RootState): SyncProgress | null {
  const { progress } = state.sync;
  return progress?.workspaceId === selectActiveWorkspaceId(state) ? progress : null;
}

export function selectLastSyncTime(state: RootState): Timestamp | undefined {
  return state.sync.lastSyncTimes[selectActiveWorkspaceId(state)];
}

/** The status of the active workspace. A periodic run with nothing to do does not change it. */
export function selectSyncStatus(state: RootState): SyncStatus {
  const inactiveStatus = selectInactiveStatus(state, selectActiveWorkspace(state));
  if (inactiveStatus) return inactiveStatus;
  if (selectSyncProgress(state)) return 'syncing';
  const { failure } = state.sync;
  if (!selectIsOnline(state) || hasApiErrorCode(failure?.error, 'unreachable')) return 'offline';
  if (failure) return 'failed';
  const refusedCount = selectRefusedRecords(state).length;
  if (selectUnsentCount(state) > refusedCount || !selectLastSyncTime(state)) return 'syncing';
  return refusedCount > 0 ? 'refused' : 'synced';
}

/** Whether any loaded workspace of the account has a change to push. */
export const selectHasQueuedWrites = createSelector(
  [selectWorkspaces, selectAccount, (state: RootState) => state.records],
  (workspaces, account, loadedWorkspaces) =>
    workspaces.some(({ id, accountId, isReadOnly }) => {
      const records = loadedWorkspaces[id]?.records;
      if (!records || isReadOnly || accountId !== account?.id) return false;
      return getPendingRecords(records).some(record => !record.refusal);
    }),
);

/** The question waits for the account's list, because a new phone opens a listed workspace instead. */
export function selectIsFirstSyncOffered(state: RootState): boolean {
  const workspace = selectActiveWorkspace(state);
  return (
    selectIsPro(state) &&
    state.sync.listedAccountId === selectAccount(state)?.id &&
    !!workspace &&
    isUploadable(workspace) &&
    !workspace.isSyncDeclined
  );
}
