import { useEffect } from 'react';

import { useAppDispatch } from '../../hooks/storeHooks';
import { useAccountMonitor } from '../../hooks/account/useAccountMonitor';
import { useDevice } from '../../hooks/useDevice';
import { useExpiredRecordPurge } from '../../hooks/listings/useExpiredRecordPurge';
import { useRouteComputation } from '../../hooks/commute/useRouteComputation';
import { useSyncScheduler } from '../../hooks/sync/useSyncScheduler';
import { connectivityChanged } from '../../store/connectivitySlice';

/** Runs the work that belongs to no screen, for as long as the notebook is open. */
export function BackgroundTasks(): null {
  const dispatch = useAppDispatch();
  const { connectivity } = useDevice();
  useEffect(
    () => connectivity.subscribe(isOnline => dispatch(connectivityChanged(isOnline))),
    [connectivity, dispatch],
  );
  useAccountMonitor();
  useSyncScheduler();
  useRouteComputation();
  useExpiredRecordPurge();
  return null;
}
