import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mode } from '../../../common/records/enums';
import type { AccentName } from '../../constants/theme';
import type { GroupBy } from '../../domain/listings/grouping';
import type { Language } from '../../types/language';
import type { RootState } from '../types';

export const LIST_STYLES = ['standard', 'compact'] as const;
type ListStyle = (typeof LIST_STYLES)[number];

/** Preferences of this device. Those that affect a score or a cost are a synced record instead. */
export interface DeviceSettings {
  language: Language | 'system';
  cityCode: string | null;
  isCityDetected: boolean;
  listStyle: ListStyle;
  groupBy: GroupBy;
  accentColours: Record<Mode, AccentName>;
}

const initialState: DeviceSettings = {
  language: 'system',
  cityCode: null,
  isCityDetected: false,
  listStyle: 'standard',
  groupBy: 'none',
  accentColours: { buy: 'blue', rent: 'mint', car: 'orange' },
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<DeviceSettings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsChanged } = settingsSlice.actions;

export function selectSettings(state: RootState): DeviceSettings {
  return state.settings;
}
