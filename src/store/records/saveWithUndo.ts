import { buildUndoEdits } from '../../domain/forms/undoEdits';
import type { RecordEdit, WorkspaceRecords } from '../../domain/records/types';
import type { AppThunk } from '../types';
import { getTimestamp, saveRecords } from './recordThunks';

/** Saves edits, and resolves to the function that reverses them in the same workspace. */
export function saveWithUndo(
  getEdits: (records: WorkspaceRecords) => readonly RecordEdit[],
  onProgress?: (fraction: number) => void,
): AppThunk<Promise<() => Promise<void>>> {
  return async (dispatch, getState) => {
    const workspaceId = getState().workspaces.activeWorkspaceId;
    let undoEdits: RecordEdit[] = [];
    const recordEdits = (records: WorkspaceRecords) => {
      const edits = getEdits(records);
      undoEdits = buildUndoEdits(records, edits, dispatch(getTimestamp()));
      return edits;
    };
    await dispatch(saveRecords(recordEdits, { workspaceId, onProgress }));
    return () => dispatch(saveRecords(undoEdits, { workspaceId }));
  };
}
