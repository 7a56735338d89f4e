import maxBy from 'lodash/maxBy';

import { isEmptyWorkspace } from '../../domain/records/workspaceRecords';
import { getPendingRecords } from '../../domain/sync/queue';
import {
  addServerWorkspace,
  changeWorkspace,
  isUploadable,
} from '../../domain/workspaces/registry';
import type {
  LocalWorkspace,
  ServerWorkspace,
  WorkspaceRegistry,
} from '../../domain/workspaces/types';
import { selectAccount } from '../account/accountSlice';
import { selectRecords } from '../records/recordSelectors';
import { loadRecords } from '../records/recordThunks';
import type { AppThunk, RootState } from '../types';
import { updateRegistry } from './registryThunks';
import { removeLocalCopy } from './workspaceThunks';
import { selectActiveWorkspace, selectWorkspaces } from './workspacesSlice';

export interface SignOutSummary {
  unsentCount: number;
  ownWorkspaceCount: number;
  joinedWorkspaceCount: number;
}

interface ReleaseOptions {
  keepsOwnWorkspaces: boolean;
  isAccountDeleted: boolean;
}

export function selectAccountWorkspaces(
  state: RootState,
  accountId: string | undefined,
): LocalWorkspace[] {
  return selectWorkspaces(state).filter(workspace => workspace.accountId === accountId);
}

function selectIsNewPhone(state: RootState, accountId: string): boolean {
  const activeWorkspace = selectActiveWorkspace(state);
  return (
    selectAccountWorkspaces(state, accountId).length === 0 &&
    !!activeWorkspace &&
    isUploadable(activeWorkspace) &&
    isEmptyWorkspace(selectRecords(state))
  );
}

/** Registers the account's workspaces. A phone with an empty notebook opens the one with the most members. */
export function storeAccountWorkspaces(
  accountId: string,
  workspaces: readonly ServerWorkspace[],
): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateRegistry(registry => {
        const updated = workspaces.reduce<WorkspaceRegistry>(
          (result, workspace) => addServerWorkspace(result, accountId, workspace),
          registry,
        );
        const candidates = updated.workspaces.filter(
          workspace => workspace.accountId === accountId,
        );
        const mainWorkspace =
          selectIsNewPhone(getState(), accountId) && maxBy(candidates, 'memberCount');
        return mainWorkspace ? { ...updated, activeWorkspaceId: mainWorkspace.id } : updated;
      }),
    );
}

export function getSignOutSummary(): AppThunk<Promise<SignOutSummary>> {
  return async (dispatch, getState) => {
    const summary = { unsentCount: 0, ownWorkspaceCount: 0, joinedWorkspaceCount: 0 };
    for (const { id, isOwner } of selectAccountWorkspaces(
      getState(),
      selectAccount(getState())?.id,
    )) {
      summary.unsentCount += getPendingRecords(await dispatch(loadRecords(id))).length;
      summary[isOwner ? 'ownWorkspaceCount' : 'joinedWorkspaceCount'] += 1;
    }
    return summary;
  };
}

/** Call it once the session has ended. Workspaces that others own always leave the phone. */
export function releaseWorkspaces(
  accountId: string,
  { keepsOwnWorkspaces, isAccountDeleted }: ReleaseOptions,
): AppThunk {
  return async (dispatch, getState, { syncQueue }) => {
    // A run in progress could still add one of the account's workspaces.
    const workspaces = await syncQueue.interrupt(async () =>
      selectAccountWorkspaces(getState(), accountId),
    );
    for (const { id, isOwner } of workspaces) {
      if (!isOwner || !keepsOwnWorkspaces) {
        await dispatch(removeLocalCopy(id));
      } else if (isAccountDeleted) {
        const changes = {
          accountId: null,
          hasFormerAccount: true,
          memberCount: 1,
          isReadOnly: false,
        };
        await dispatch(updateRegistry(registry => changeWorkspace(registry, id, changes)));
      }
    }
  };
}
