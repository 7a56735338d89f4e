import { configureStore, type Store } from '@reduxjs/toolkit';

import type { DeviceAdapters } from '../device/types';
import type { SessionHooks } from '../services/api/client';
import { proLapsed, selectSession, sessionExpired } from './account/accountSlice';
import { rootReducer } from './rootReducer';
import { createStoreServices } from './storeServices';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(
  adapters: DeviceAdapters,
  getTime: () => number = Date.now,
): AppStore {
  const sessionHooks: SessionHooks = {
    getToken: () => selectSession(store.getState())?.token,
    onUnauthenticated: () => store.dispatch(sessionExpired()),
    onProRequired: () => store.dispatch(proLapsed()),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: createStoreServices(adapters, sessionHooks, getTime) },
        // Both checks walk the whole state on every action, and it holds up to 50,000 records in Maps.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
