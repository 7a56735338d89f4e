import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import type { WorkspaceRecords } from '../../domain/records/types';
import { EMPTY_RECORDS, getActiveRecords } from '../../domain/records/workspaceRecords';
import type { RootState } from '../types';
import { selectActiveWorkspaceId } from '../workspaces/workspacesSlice';

/** Empty until the workspace has been read from storage. */
export function selectWorkspaceRecords(state: RootState, workspaceId: string): WorkspaceRecords {
  return state.records[workspaceId]?.records ?? EMPTY_RECORDS;
}

/** Every record of the active workspace, deleted ones included. */
export function selectRecords(state: RootState): WorkspaceRecords {
  return selectWorkspaceRecords(state, selectActiveWorkspaceId(state));
}

export function selectUnreadableCount(state: RootState): number {
  return state.records[selectActiveWorkspaceId(state)]?.unreadableCount ?? 0;
}

export const selectCommunities = createSelector(
  (state: RootState) => selectRecords(state).community,
  communities => getActiveRecords(communities),
);

/** Oldest first, so that a destination keeps its position and route colour. */
export const selectDestinations = createSelector(
  (state: RootState) => selectRecords(state).destination,
  destinations => sortBy(getActiveRecords(destinations), ['fields.createdAt', 'id']),
);
