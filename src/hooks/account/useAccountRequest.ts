import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAccountErrorMessage } from '../../i18n/errorMessages';
import { useAsyncAction } from '../useAsyncAction';

interface AccountRequest {
  runRequest: (request: () => Promise<unknown>) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | undefined;
  setErrorMessage: (message: string | undefined) => void;
}

/** Like `useAsyncAction`, but keeps a failure's text to show beside the field that caused it. */
export function useAccountRequest(): AccountRequest {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAsyncAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  const runRequest = (request: () => Promise<unknown>) =>
    runAction(() => {
      setErrorMessage(undefined);
      return request().catch(error => setErrorMessage(getAccountErrorMessage(error, t)));
    });

  return { runRequest, isRunning, errorMessage, setErrorMessage };
}
