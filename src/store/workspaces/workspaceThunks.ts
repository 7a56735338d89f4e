import { v4 as createUuid } from 'uuid';

import {
  addServerWorkspace,
  changeWorkspace,
  removeWorkspace,
} from '../../domain/workspaces/registry';
import type { ServerWorkspace } from '../../domain/workspaces/types';
import { ApiError, hasApiErrorCode } from '../../services/api/errors';
import type { ApiRequest, ApiResponse, ApiSchemas } from '../../services/api/types';
import { removeWorkspaceData } from '../../services/storage/removeWorkspaceData';
import { selectSession } from '../account/accountSlice';
import { readRecords } from '../records/recordThunks';
import { recordsUnloaded } from '../records/recordsReducer';
import type { AppThunk } from '../types';
import { updateRegistry } from './registryThunks';
import { selectWorkspace } from './workspacesSlice';

/** Sends a request that answers with a workspace, and registers that under the current account. */
function saveServerWorkspace(
  method: 'post' | 'patch',
  url: string,
  data: ApiRequest<'createWorkspace'> | ApiRequest<'joinWorkspace'> | ApiRequest<'renameWorkspace'>,
): AppThunk<Promise<ServerWorkspace>> {
  return (dispatch, getState, { apiClient, syncQueue }) =>
    // A run that listed the workspaces before this request must not store its list after it.
    syncQueue.interrupt(async () => {
      const session = selectSession(getState());
      if (!session) throw new ApiError('unauthenticated', `${url} requires a session`);
      const response = await apiClient.request<ApiSchemas['Workspace']>({ method, url, data });
      await dispatch(
        updateRegistry(registry => addServerWorkspace(registry, session.accountId, response.data)),
      );
      return response.data;
    });
}

export function switchWorkspace(workspaceId: string): AppThunk {
  return updateRegistry(registry => ({ ...registry, activeWorkspaceId: workspaceId }));
}

/** Creates the workspace on the server. With the id of a local one, this starts to sync that. */
export function createWorkspace(id: string, name: string): AppThunk {
  return async dispatch => {
    await dispatch(saveServerWorkspace('post', '/workspaces', { id, name }));
    await dispatch(switchWorkspace(id));
  };
}

/** Opens the joined workspace, and resolves to it. Nothing on this phone is merged into it. */
export function joinWorkspace(code: string): AppThunk<Promise<ServerWorkspace>> {
  return async dispatch => {
    const workspace = await dispatch(saveServerWorkspace('post', '/workspaces/join', { code }));
    await dispatch(switchWorkspace(workspace.id));
    return workspace;
  };
}

export function renameWorkspace(workspaceId: string, name: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectWorkspace(getState(), workspaceId)?.accountId) {
      await dispatch(saveServerWorkspace('patch', `/workspaces/${workspaceId}`, { name }));
    } else {
      await dispatch(updateRegistry(registry => changeWorkspace(registry, workspaceId, { name })));
    }
  };
}

export function declineSync(workspaceId: string): AppThunk {
  return updateRegistry(registry =>
    changeWorkspace(registry, workspaceId, { isSyncDeclined: true }),
  );
}

/** Erases this phone's copy, unsent changes included. */
export function removeLocalCopy(workspaceId: string): AppThunk {
  return (dispatch, _getState, { adapters, enqueueWrite, syncQueue }) =>
    syncQueue.interrupt(async () => {
      // If the app is killed in between, the rest of the copy stays listed, and can be removed again.
      await dispatch(
        updateRegistry(registry => changeWorkspace(registry, workspaceId, { isReadOnly: true })),
      );
      await enqueueWrite(async () => {
        const records = await dispatch(readRecords(workspaceId));
        await removeWorkspaceData(adapters, workspaceId, records);
      });
      await dispatch(
        updateRegistry(registry => removeWorkspace(registry, workspaceId, createUuid())),
      );
      dispatch(recordsUnloaded({ workspaceId }));
    });
}

function endMembership(workspaceId: string, method: 'post' | 'delete', url: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.request({ method, url }).catch(error => {
      // These mean that it has already ended, perhaps by an attempt whose response was lost.
      if (!hasApiErrorCode(error, 'notMember', 'workspaceDeleted', 'workspaceNotFound')) {
        throw error;
      }
    });
    await dispatch(removeLocalCopy(workspaceId));
  };
}

export function leaveWorkspace(workspaceId: string): AppThunk {
  return endMembership(workspaceId, 'post', `/workspaces/${workspaceId}/leave`);
}

export function deleteWorkspace(workspaceId: string): AppThunk {
  return endMembership(workspaceId, 'delete', `/workspaces/${workspaceId}`);
}

export function createInvite(workspaceId: string): AppThunk<Promise<ApiSchemas['Invite']>> {
  return async (_dispatch, _getState, { apiClient }) =>
    (await apiClient.post<ApiResponse<'createInvite'>>(`/workspaces/${workspaceId}/invites`)).data;
}

export function fetchMembers(workspaceId: string): AppThunk<Promise<ApiSchemas['Member'][]>> {
  return async (dispatch, _getState, { apiClient }) => {
    const { data } = await apiClient.get<ApiResponse<'listMembers'>>(
      `/workspaces/${workspaceId}/members`,
    );
    const memberCount = data.members.length;
    await dispatch(
      updateRegistry(registry => changeWorkspace(registry, workspaceId, { memberCount })),
    );
    return data.members;
  };
}

export function removeMember(workspaceId: string, accountId: string): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    await apiClient.delete(`/workspaces/${workspaceId}/members/${accountId}`);
  };
}
