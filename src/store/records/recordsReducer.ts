import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { RecordUpdate, WorkspaceRecords } from '../../domain/records/types';
import { applyRecordUpdate, EMPTY_RECORDS } from '../../domain/records/workspaceRecords';
import type { LoadedRecords } from '../../services/storage/RecordStorage';

interface LoadedWorkspace {
  records: WorkspaceRecords;
  unreadableCount: number;
}

/** By workspace id. A workspace is absent until its records have been read from storage. */
type RecordsState = Readonly<Record<string, LoadedWorkspace | undefined>>;

export const recordsLoaded = createAction<{ workspaceId: string } & LoadedRecords>(
  'records/loaded',
);
export const recordsUpdated = createAction<{ workspaceId: string } & RecordUpdate>(
  'records/updated',
);
export const recordsUnloaded = createAction<{ workspaceId: string }>('records/unloaded');

/** A plain reducer: Immer, which createSlice uses, would walk and freeze every record. */
export function recordsReducer(state: RecordsState = {}, action: UnknownAction): RecordsState {
  if (recordsLoaded.match(action)) {
    const { workspaceId, records, unreadableCount } = action.payload;
    const workspace = {
      records: applyRecordUpdate(EMPTY_RECORDS, { stored: records }),
      unreadableCount,
    };
    return { ...state, [workspaceId]: workspace };
  }
  if (recordsUpdated.match(action)) {
    const { workspaceId } = action.payload;
    const workspace = state[workspaceId];
    if (!workspace) return state;
    const records = applyRecordUpdate(workspace.records, action.payload);
    return { ...state, [workspaceId]: { ...workspace, records } };
  }
  if (recordsUnloaded.match(action)) return { ...state, [action.payload.workspaceId]: undefined };
  return state;
}
