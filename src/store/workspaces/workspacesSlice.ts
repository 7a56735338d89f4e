import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalWorkspace, WorkspaceRegistry } from '../../domain/workspaces/types';
import type { RootState } from '../types';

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
  return selectWorkspace(state, selectActiveWorkspaceId(state));
}

export function selectWorkspaces(state: RootState): readonly LocalWorkspace[] {
  return state.workspaces.workspaces;
}

export function selectActiveWorkspaceId(state: RootState): string {
  return state.workspaces.activeWorkspaceId;
}
