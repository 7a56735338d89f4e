import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '../../../common/records/types';
import type { SyncProgress } from '../../services/sync/types';
import { recordsUnloaded } from '../records/recordsReducer';

/** The part of the state that outlives a restart. */
export interface StoredSyncState {
  serverClockOffsetMs: number;
  /** By workspace id, on the server's clock. */
  lastSyncTimes: Record<string, Timestamp | undefined>;
}

interface SyncState extends StoredSyncState {
  isRunning: boolean;
  /** Set only during work that takes more than one request. */
  progress: (SyncProgress & { workspaceId: string }) | null;
  /** What the last run threw, and how many runs in a row have failed. */
  failure: { error: Error; count: number } | null;
  /** The account whose workspaces have been listed since the app started. */
  listedAccountId: string | null;
}

const initialState: SyncState = {
  serverClockOffsetMs: 0,
  lastSyncTimes: {},
  isRunning: false,
  progress: null,
  failure: null,
  listedAccountId: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStateLoaded: (state, action: PayloadAction<StoredSyncState>) => ({
      ...state,
      ...action.payload,
    }),
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.serverClockOffsetMs = action.payload;
    },
    runStarted(state) {
      state.isRunning = true;
    },
    workspacesListed(state, action: PayloadAction<string>) {
      state.listedAccountId = action.payload;
    },
    progressChanged(state, action: PayloadAction<SyncState['progress']>) {
      state.progress = action.payload;
    },
    workspaceSynced(state, { payload }: PayloadAction<{ workspaceId: string; time: Timestamp }>) {
      state.lastSyncTimes[payload.workspaceId] = payload.time;
    },
    runEnded(state, { payload: error }: PayloadAction<Error | null>) {
      state.isRunning = false;
      state.progress = null;
      state.failure = error && { error, count: (state.failure?.count ?? 0) + 1 };
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsUnloaded, (state, { payload }) => {
      delete state.lastSyncTimes[payload.workspaceId];
    }),
});

export const syncReducer = syncSlice.reducer;
export const {
  syncStateLoaded,
  clockOffsetMeasured,
  runStarted,
  workspacesListed,
  progressChanged,
  workspaceSynced,
  runEnded,
} = syncSlice.actions;
