import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui/ToastHost';
import { useErrorToast } from './useAsyncAction';

/** Returns a function that shows `message` with Undo. If `undo` rejects, the error is shown. */
export function useUndoToast(): (message: string, undo: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const showError = useErrorToast();
  return (message, undo) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => undo().catch(showError) },
    });
}
