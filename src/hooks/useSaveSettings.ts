import type { DeviceSettings } from '../store/settings/settingsSlice';
import { saveSettings } from '../store/settings/settingsThunks';
import { useAppDispatch } from './storeHooks';
import { useErrorToast } from './useAsyncAction';

/** Returns a function that saves device settings, and shows a toast if the write fails. */
export function useSaveSettings(): (changes: Partial<DeviceSettings>) => void {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  return changes => dispatch(saveSettings(changes)).catch(showError);
}
