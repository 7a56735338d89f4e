import { createSlice } from '@reduxjs/toolkit';

export const syncReducer = createSlice({
  name: 'sync',
  initialState: { serverClockOffsetMs: 0 },
  reducers: {},
}).reducer;
