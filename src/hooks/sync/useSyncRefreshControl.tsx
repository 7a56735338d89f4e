import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../../constants/theme';
import { selectIsSyncEnabled } from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useAccent } from '../useAccent';
import { useAsyncAction } from '../useAsyncAction';

/** Pull-to-refresh for a list, while the active workspace syncs. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const dispatch = useAppDispatch();
  const accent = useAccent();
  const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
  const { runAction, isRunning } = useAsyncAction();
  if (!isSyncEnabled) return undefined;
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={() => runAction(() => dispatch(syncNow()))}
      tintColor={accent.color}
      colors={[accent.color]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
