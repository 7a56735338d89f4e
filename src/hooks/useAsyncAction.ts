import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui/ToastHost';
import { getErrorMessage } from '../i18n/errorMessages';

interface AsyncAction {
  /** Runs `action` and shows a toast if it throws. A call is ignored while another is running. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  isRunning: boolean;
}

/** Returns a function that shows any thrown value as a toast in the user's language. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return useCallback(
    error => showToast({ tone: 'error', message: getErrorMessage(error, t) }),
    [t],
  );
}

export function useAsyncAction(): AsyncAction {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // State updates are deferred, so a second tap in the same frame would not see `isRunning`.
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    async (action: () => Promise<unknown>) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await action();
      } catch (error) {
        showError(error);
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [showError],
  );

  return { runAction, isRunning };
}
