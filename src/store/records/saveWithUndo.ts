import { buildUndoEdits } from '../../domain/records/undoEdits';
import type { EditBuilder, RecordEdit } from '../../domain/records/types';
import type { AppThunk } from '../types';
import { selectActiveWorkspaceId } from '../workspaces/workspacesSlice';
import { saveRecords } from './recordThunks';

/** Saves edits, and resolves to the function that reverses them in the same workspace. */
export function saveWithUndo(
  buildEdits: EditBuilder,
  onProgress?: (fraction: number) => void,
): AppThunk<Promise<() => Promise<void>>> {
  return async (dispatch, getState) => {
    const workspaceId = selectActiveWorkspaceId(getState());
    let undoEdits: RecordEdit[] = [];
    const buildEditsAndUndo: EditBuilder = (records, now) => {
      const edits = buildEdits(records, now);
      undoEdits = buildUndoEdits(records, edits, now);
      return edits;
    };
    await dispatch(saveRecords(buildEditsAndUndo, { workspaceId, onProgress }));
    return () => dispatch(saveRecords(undoEdits, { workspaceId }));
  };
}
