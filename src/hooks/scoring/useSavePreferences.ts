import type { PreferencesValues } from '../../../common/records/types';
import { useAppDispatch } from '../storeHooks';
import { useErrorToast } from '../useAsyncAction';
import { savePreferences } from '../../store/ranking/rankingThunks';

/** Returns a function that saves a choice at once, and shows a failure as a toast. */
export function useSavePreferences(): (changes: PreferencesValues) => Promise<void> {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  return changes => dispatch(savePreferences(changes)).catch(showError);
}
