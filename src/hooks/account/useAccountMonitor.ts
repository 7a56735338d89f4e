import { useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { selectIsLapseNoticePending, selectSession } from '../../store/account/accountSlice';
import { refreshEntitlement } from '../../store/account/billingThunks';
import { selectIsOnline } from '../../store/connectivitySlice';
import type { RootRoutes } from '../../types/navigation';
import { useAppDispatch, useAppSelector } from '../storeHooks';

/** Reloads the entitlement at launch, on reconnect and on foreground. */
function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isSignedIn = useAppSelector(state => selectSession(state) !== null);

  useEffect(() => {
    if (!isOnline || !isSignedIn) return undefined;
    // After a failure the stored entitlement stays in use; the server checks Pro on every call.
    const refresh = () => dispatch(refreshEntitlement()).catch(() => {});
    refresh();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') refresh();
    });
    return () => subscription.remove();
  }, [dispatch, isOnline, isSignedIn]);
}

/** Opens the paywall after a lapse, once only the tabs are showing, so that it never covers a form. */
function usePaywallOnLapse(): void {
  const navigation = useNavigation<NavigationContainerRef<RootRoutes>>();
  const isPending = useAppSelector(selectIsLapseNoticePending);

  useEffect(() => {
    if (!isPending) return undefined;
    const openOverTabs = () => {
      if (navigation.getRootState()?.routes.at(-1)?.name === 'Tabs') navigation.navigate('Paywall');
    };
    openOverTabs();
    return navigation.addListener('state', openOverTabs);
  }, [isPending, navigation]);
}

export function useAccountMonitor(): void {
  useEntitlementRefresh();
  usePaywallOnLapse();
}
