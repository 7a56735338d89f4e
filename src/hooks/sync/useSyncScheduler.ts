import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { calculateSyncDelay } from '../../domain/sync/syncDelay';
import { ApiError } from '../../services/api/errors';
import { selectIsPro, selectSession } from '../../store/account/accountSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { selectHasQueuedWrites } from '../../store/sync/syncSelectors';
import { restartSync, syncNow } from '../../store/sync/syncThunks';
import { selectActiveWorkspace } from '../../store/workspaces/workspacesSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';

function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      setIsInBackground(status === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

/** Decides when to sync. Pull-to-refresh calls `syncNow` itself. */
export function useSyncScheduler(): void {
  const dispatch = useAppDispatch();
  const isInBackground = useIsInBackground();
  const canSync = useAppSelector(state => selectIsPro(state) && selectIsOnline(state));
  const token = useAppSelector(state => selectSession(state)?.token);
  const syncedWorkspaceId = useAppSelector(state => {
    const workspace = selectActiveWorkspace(state);
    return workspace?.accountId && workspace.id;
  });
  const hasQueuedWrites = useAppSelector(selectHasQueuedWrites);
  const isRunning = useAppSelector(state => state.sync.isRunning);
  const failure = useAppSelector(state => state.sync.failure);

  // At launch, sign-in, renewal and reconnection, and on a switch to another workspace.
  useEffect(() => {
    if (canSync) dispatch(restartSync());
  }, [canSync, token, syncedWorkspaceId, dispatch]);

  // On returning to the app, and on leaving it, so that the last edit does not wait for the return.
  useEffect(() => {
    if (!canSync) return;
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'inactive') dispatch(syncNow());
    });
    return () => subscription.remove();
  }, [canSync, dispatch]);

  // After a write, after a failure, and periodically.
  useEffect(() => {
    if (!canSync || isRunning || isInBackground) return;
    const retryAfterMs =
      failure?.error instanceof ApiError ? failure.error.retryAfterMs : undefined;
    const schedule = { failureCount: failure?.count ?? 0, retryAfterMs, hasQueuedWrites };
    const timer = setTimeout(
      () => dispatch(syncNow()),
      calculateSyncDelay(schedule, Math.random()),
    );
    return () => clearTimeout(timer);
  }, [canSync, isRunning, isInBackground, failure, hasQueuedWrites, dispatch]);
}
