import { getQueuedRecords } from '../../domain/sync/queue';
import { changeWorkspace } from '../../domain/workspaces/registry';
import type { LocalWorkspace } from '../../domain/workspaces/types';
import { hasApiErrorCode, isConnectionError } from '../../services/api/errors';
import { SyncApi } from '../../services/sync/SyncApi';
import { syncWorkspace } from '../../services/sync/syncWorkspace';
import { selectIsPro, selectSession } from '../account/accountSlice';
import { getTimestamp, loadRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectAccountWorkspaces, storeAccountWorkspaces } from '../workspaces/accountWorkspaces';
import { updateRegistry } from '../workspaces/registryThunks';
import { selectActiveWorkspaceId } from '../workspaces/workspacesSlice';
import { createSyncContext } from './syncContext';
import {
  progressChanged,
  runEnded,
  runStarted,
  workspacesListed,
  workspaceSynced,
} from './syncSlice';
import { saveSyncState } from './syncStorage';

/** After a 403 or 404 the phone's copy stays, read-only. */
function syncAccountWorkspace({ id, name, isOwner }: LocalWorkspace, api: SyncApi): AppThunk {
  return async dispatch => {
    const context = await dispatch(createSyncContext(id, api));
    try {
      await syncWorkspace(context).catch(async error => {
        if (!isOwner || !hasApiErrorCode(error, 'workspaceNotFound')) throw error;
        // A restore from an older backup lost the workspace. Its new epoch makes this phone refill it.
        await api.createWorkspace({ id, name: name ?? id });
        await syncWorkspace(context);
      });
      dispatch(workspaceSynced({ workspaceId: id, time: dispatch(getTimestamp()) }));
    } catch (error) {
      if (
        !hasApiErrorCode(
          error,
          'notMember',
          'workspaceDeleted',
          'workspaceNotFound',
          'workspaceIdTaken',
        )
      ) {
        throw error;
      }
      await dispatch(
        updateRegistry(registry => changeWorkspace(registry, id, { isReadOnly: true })),
      );
    } finally {
      dispatch(progressChanged(null));
    }
  };
}

function runSync(accountId: string, api: SyncApi): AppThunk {
  return async (dispatch, getState) => {
    const listedWorkspaces = await api.listWorkspaces();
    await dispatch(storeAccountWorkspaces(accountId, listedWorkspaces));
    dispatch(workspacesListed(accountId));
    if (!selectIsPro(getState())) return;

    const activeId = selectActiveWorkspaceId(getState());
    const workspaces = selectAccountWorkspaces(getState(), accountId)
      .filter(workspace => !workspace.isReadOnly)
      .sort((left, right) => Number(right.id === activeId) - Number(left.id === activeId));
    const needsSync = async ({ id }: LocalWorkspace) =>
      id === activeId ||
      !listedWorkspaces.some(workspace => workspace.id === id) ||
      getQueuedRecords(await dispatch(loadRecords(id))).length > 0;

    // A fault of one workspace, such as an unreadable copy, does not hold up the others.
    const errors: unknown[] = [];
    for (const workspace of workspaces) {
      try {
        if (await needsSync(workspace)) await dispatch(syncAccountWorkspace(workspace, api));
      } catch (error) {
        if (isConnectionError(error)) throw error;
        errors.push(error);
      }
    }
    await dispatch(saveSyncState());
    if (errors.length > 0) throw errors[0];
  };
}

/**
 * Lists the account's workspaces, then, with Pro, syncs the active one and every other that has
 * queued writes. It never rejects: a failure becomes part of the sync status.
 */
export function syncNow(): AppThunk {
  return (dispatch, getState, { apiClient, syncQueue }) =>
    syncQueue.requestRun(async signal => {
      const session = selectSession(getState());
      if (!session) return;
      dispatch(runStarted());
      try {
        await dispatch(runSync(session.accountId, new SyncApi(apiClient, session.token, signal)));
        dispatch(runEnded(null));
      } catch (error) {
        // A 401 or 402 has paused sync through the account's state, and an interruption is no fault.
        const isFailure =
          !signal.aborted && !hasApiErrorCode(error, 'unauthenticated', 'proRequired');
        dispatch(runEnded(isFailure ? (error as Error) : null));
      }
    });
}

/** Stops work on the previous workspace, such as its photo downloads, before it syncs. */
export function restartSync(): AppThunk {
  return async (dispatch, _getState, { syncQueue }) => {
    await syncQueue.interrupt(async () => {});
    await dispatch(syncNow());
  };
}
