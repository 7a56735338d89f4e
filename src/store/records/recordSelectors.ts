import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import type { WorkspaceRecords } from '../../domain/records/types';
import { EMPTY_RECORDS, getActiveRecords } from '../../domain/records/workspaceRecords';
import type { RootState } from '../types';

/** Every record of the active workspace, deleted ones included. */
export function selectRecords(state: RootState): WorkspaceRecords {
  return state.records[state.workspaces.activeWorkspaceId]?.records ?? EMPTY_RECORDS;
}

export function selectUnreadableCount(state: RootState): number {
  return state.records[state.workspaces.activeWorkspaceId]?.unreadableCount ?? 0;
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
