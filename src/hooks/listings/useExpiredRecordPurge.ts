import { useEffect } from 'react';
import { AppState } from 'react-native';

import { purgeExpiredRecords } from '../../store/listings/purgeThunks';
import { selectActiveWorkspaceId } from '../../store/workspaces/workspacesSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useErrorToast } from '../useAsyncAction';

/** Purges when a workspace opens, and each time the app returns to the foreground. */
export function useExpiredRecordPurge(): void {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const workspaceId = useAppSelector(selectActiveWorkspaceId);
  useEffect(() => {
    const purge = () => dispatch(purgeExpiredRecords()).catch(showError);
    purge();
    const subscription = AppState.addEventListener(
      'change',
      status => status === 'active' && purge(),
    );
    return () => subscription.remove();
  }, [dispatch, showError, workspaceId]);
}
