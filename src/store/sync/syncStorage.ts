import { readDocument, writeDocument } from '../../services/storage/documents';
import type { AppThunk } from '../types';
import { syncStateLoaded, type StoredSyncState } from './syncSlice';

const SYNC_STATE_KEY = 'sync';

export function loadSyncState(): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    const state = await readDocument<StoredSyncState>(adapters.storage, SYNC_STATE_KEY);
    if (state) dispatch(syncStateLoaded(state));
  };
}

export function saveSyncState(): AppThunk {
  return (_dispatch, getState, { adapters }) => {
    const { serverClockOffsetMs, lastSyncTimes } = getState().sync;
    return writeDocument(adapters.storage, SYNC_STATE_KEY, { serverClockOffsetMs, lastSyncTimes });
  };
}
