import { loadAccount } from './account/loadAccount';
import { loadRecords } from './records/recordThunks';
import { loadSettings } from './settings/settingsThunks';
import { loadSyncState } from './sync/syncStorage';
import type { AppThunk } from './types';
import { loadWorkspaces } from './workspaces/registryThunks';
import { selectActiveWorkspaceId } from './workspaces/workspacesSlice';

/** Reads everything that the first screen needs. It uses no network, and is safe to repeat. */
export function loadNotebook(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadSettings());
    await dispatch(loadAccount());
    await dispatch(loadSyncState());
    await dispatch(loadWorkspaces());
    await dispatch(loadRecords(selectActiveWorkspaceId(getState())));
  };
}
