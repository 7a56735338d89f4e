import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

export interface LocalWorkspace {
  id: string;
  /** Null until the user names it. */
  name: string | null;
  /** Null while the workspace exists only on this phone. */
  accountId: string | null;
  isReadOnly: boolean;
}

export interface WorkspaceRegistry {
  activeWorkspaceId: string;
  workspaces: LocalWorkspace[];
}

const initialState: WorkspaceRegistry = { activeWorkspaceId: '', workspaces: [] };

const workspacesSlice = createSlice({
  name: 'workspaces',
  initialState,
  reducers: {
    registryChanged: (_state, action: PayloadAction<WorkspaceRegistry>) => action.payload,
  },
});

export const workspacesReducer = workspacesSlice.reducer;
export const { registryChanged } = workspacesSlice.actions;

export function selectWorkspace(state: RootState, workspaceId: string): LocalWorkspace | undefined {
  return state.workspaces.workspaces.find(workspace => workspace.id === workspaceId);
}

export function selectActiveWorkspace(state: RootState): LocalWorkspace | undefined {
  return selectWorkspace(state, state.workspaces.activeWorkspaceId);
}
