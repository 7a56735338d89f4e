import type { AxiosInstance } from 'axios';
import pLimit, { type LimitFunction } from 'p-limit';

import type { DeviceAdapters } from '../device/types';
import { createApiClient, type SessionHooks } from '../services/api/client';
import { RecordStorage } from '../services/storage/RecordStorage';
import { SyncQueue } from '../services/sync/SyncQueue';

/** What every thunk receives as its third argument. */
export interface StoreServices {
  adapters: DeviceAdapters;
  apiClient: AxiosInstance;
  recordStorage: RecordStorage;
  /** Runs read-modify-write tasks on storage one at a time. A task must not enqueue another. */
  enqueueWrite: LimitFunction;
  syncQueue: SyncQueue;
  /** The device's clock, in milliseconds since the epoch. */
  getTime: () => number;
}

export function createStoreServices(
  adapters: DeviceAdapters,
  sessionHooks: SessionHooks,
  getTime: () => number,
): StoreServices {
  return {
    adapters,
    apiClient: createApiClient(adapters.api, sessionHooks),
    recordStorage: new RecordStorage(adapters.storage),
    enqueueWrite: pLimit(1),
    syncQueue: new SyncQueue(),
    getTime,
  };
}
