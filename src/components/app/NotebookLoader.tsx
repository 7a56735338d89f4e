import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/storeHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { loadNotebook } from '../../store/loadNotebook';
import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';

interface Props {
  children: ReactNode;
}

type LoadState = { status: 'loading' | 'loaded' } | { status: 'failed'; error: unknown };

/** Mounts its children only after storage has been read, so a failed read is never followed by a write. */
export function NotebookLoader({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  const startLoading = useCallback(() => {
    setLoadState({ status: 'loading' });
    dispatch(loadNotebook()).then(
      () => setLoadState({ status: 'loaded' }),
      (error: unknown) => setLoadState({ status: 'failed', error }),
    );
  }, [dispatch]);
  useEffect(startLoading, [startLoading]);

  if (loadState.status === 'failed') {
    return (
      <StatusView
        icon={DatabaseZap}
        title={t('common.loadFailed')}
        message={getErrorMessage(loadState.error, t)}
      >
        <Button label={t('common.retry')} onPress={startLoading} />
      </StatusView>
    );
  }
  return loadState.status === 'loading' ? (
    <StatusView isLoading title={t('common.appName')} />
  ) : (
    <>{children}</>
  );
}
