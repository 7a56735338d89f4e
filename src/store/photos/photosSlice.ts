import { createSlice } from '@reduxjs/toolkit';

const photosSlice = createSlice({
  name: 'photos',
  /** A view whose file was missing tries again when `downloadCount` changes. */
  initialState: { downloadCount: 0 },
  reducers: {
    photoDownloaded(state) {
      state.downloadCount += 1;
    },
  },
});

export const { photoDownloaded } = photosSlice.actions;
export const photosReducer = photosSlice.reducer;
