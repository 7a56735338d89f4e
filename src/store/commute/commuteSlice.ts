import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RouteFailures } from '../../domain/commute/commuteRows';
import type { MapOutage } from '../../services/commute/mapApi';
import { connectivityChanged } from '../connectivitySlice';

/** None of this is stored: after a restart, every pair without a route is tried again. */
interface CommuteState {
  failures: RouteFailures;
  /** No route is requested during an outage. */
  outage: MapOutage | null;
  hasNativeMapFailed: boolean;
}

const initialState: CommuteState = { failures: {}, outage: null, hasNativeMapFailed: false };

const commuteSlice = createSlice({
  name: 'commute',
  initialState,
  reducers: {
    routesFailed(state, action: PayloadAction<RouteFailures>) {
      Object.assign(state.failures, action.payload);
    },
    routeRetried(state, action: PayloadAction<string>) {
      delete state.failures[action.payload];
    },
    failedRoutesRetried(state) {
      state.failures = {};
    },
    outageStarted(state, action: PayloadAction<MapOutage>) {
      state.outage = action.payload;
    },
    outageEnded(state) {
      state.outage = null;
    },
    nativeMapFailed(state) {
      state.hasNativeMapFailed = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(connectivityChanged, state => {
      state.outage = null;
    }),
});

export const commuteReducer = commuteSlice.reducer;
export const {
  routesFailed,
  routeRetried,
  failedRoutesRetried,
  outageStarted,
  outageEnded,
  nativeMapFailed,
} = commuteSlice.actions;
