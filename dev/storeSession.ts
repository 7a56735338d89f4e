import type { DeviceAdapters } from '../src/device/types';
import type { ApiSchemas } from '../src/services/api/types';
import { startSession } from '../src/store/account/signInThunks';
import { createAppStore } from '../src/store/createAppStore';

/** Leaves `adapters` as a phone that has signed in, so that the next launch starts with the session. */
export function storeSession(
  adapters: DeviceAdapters,
  result: ApiSchemas['SignInResult'],
): Promise<void> {
  return createAppStore(adapters).dispatch(startSession(result));
}
