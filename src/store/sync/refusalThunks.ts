import type { StoredRecord } from '../../domain/records/types';
import { findChildRecords } from '../../domain/records/workspaceRecords';
import { isNewRecord } from '../../domain/sync/queue';
import {
  discardChanges,
  getDiscardableRecords,
  getRefusedRecords,
} from '../../domain/sync/refusals';
import { removeRecordDrafts } from '../../services/storage/drafts';
import { removeRecordFiles } from '../../services/storage/removeRecordFiles';
import { getTimestamp, updateRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectActiveWorkspaceId } from '../workspaces/workspacesSlice';
import { syncNow } from './syncThunks';

/** Sends the active workspace's refused changes again, as after making room under a limit. */
export function retryRefusedChanges(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      updateRecords(selectActiveWorkspaceId(getState()), records => ({
        stored: getRefusedRecords(records).map(record => ({ ...record, refusal: undefined })),
      })),
    );
    await dispatch(syncNow());
  };
}

/** Discards the refused changes of the given records, in the active workspace. */
export function discardRefusedChanges(recordIds: readonly string[]): AppThunk {
  return async (dispatch, getState, { adapters }) => {
    const workspaceId = selectActiveWorkspaceId(getState());
    const ids = new Set(recordIds);
    let erasedRecords: StoredRecord[] = [];
    await dispatch(
      updateRecords(workspaceId, records => {
        const targets = getDiscardableRecords(records).filter(({ id }) => ids.has(id));
        const newRecords = targets.filter(isNewRecord);
        erasedRecords = [...newRecords, ...findChildRecords(records, newRecords)];
        return discardChanges(records, targets, dispatch(getTimestamp()));
      }),
    );
    await removeRecordFiles(adapters.photoFiles, erasedRecords);
    await removeRecordDrafts(adapters, workspaceId, erasedRecords);
  };
}
