import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from './types';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
});

export const connectivityReducer = connectivitySlice.reducer;
export const { connectivityChanged } = connectivitySlice.actions;

export function selectIsOnline(state: RootState): boolean {
  return state.connectivity.isOnline;
}
