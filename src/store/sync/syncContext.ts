import type { Timestamp } from '../../../common/records/types';
import type { SyncApi } from '../../services/sync/SyncApi';
import type { SyncContext } from '../../services/sync/types';
import { photoDownloaded } from '../photos/photosSlice';
import { selectWorkspaceRecords } from '../records/recordSelectors';
import { getTimestamp, loadRecords, updateRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { clockOffsetMeasured, progressChanged } from './syncSlice';
import { saveSyncState } from './syncStorage';

/** A smaller difference is the network's latency, not the clock's. */
const CLOCK_TOLERANCE_MS = 1_000;

function updateClockOffset(serverTime: Timestamp): AppThunk {
  return async (dispatch, getState, { getTime }) => {
    const offsetMs = Date.parse(serverTime) - getTime();
    if (Math.abs(offsetMs - getState().sync.serverClockOffsetMs) <= CLOCK_TOLERANCE_MS) return;
    dispatch(clockOffsetMeasured(offsetMs));
    await dispatch(saveSyncState());
  };
}

/** Connects the sync of one workspace to the store. */
export function createSyncContext(
  workspaceId: string,
  api: SyncApi,
): AppThunk<Promise<SyncContext>> {
  return async (dispatch, getState, { adapters: { storage, photoFiles } }) => {
    await dispatch(loadRecords(workspaceId));
    return {
      workspaceId,
      api,
      storage,
      photoFiles,
      getRecords: () => selectWorkspaceRecords(getState(), workspaceId),
      updateRecords: computeUpdate => dispatch(updateRecords(workspaceId, computeUpdate)),
      getTimestamp: () => dispatch(getTimestamp()),
      saveServerTime: serverTime => dispatch(updateClockOffset(serverTime)),
      onProgress: progress => dispatch(progressChanged({ ...progress, workspaceId })),
      onPhotoDownloaded: () => dispatch(photoDownloaded()),
    };
  };
}
