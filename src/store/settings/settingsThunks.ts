import { readDocument, writeDocument } from '../../services/storage/documents';
import type { AppThunk } from '../types';
import { settingsChanged, type DeviceSettings } from './settingsSlice';

const SETTINGS_KEY = 'settings';

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    const settings = await readDocument<Partial<DeviceSettings>>(adapters.storage, SETTINGS_KEY);
    dispatch(settingsChanged(settings ?? {}));
  };
}

export function saveSettings(changes: Partial<DeviceSettings>): AppThunk {
  return (dispatch, getState, { adapters, enqueueWrite }) =>
    enqueueWrite(async () => {
      await writeDocument(adapters.storage, SETTINGS_KEY, { ...getState().settings, ...changes });
      dispatch(settingsChanged(changes));
    });
}
