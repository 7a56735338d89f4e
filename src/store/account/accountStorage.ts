import omit from 'lodash/omit';

import type { DeviceAdapters } from '../../device/types';
import { AppError } from '../../domain/AppError';
import { readDocument, writeDocument } from '../../services/storage/documents';
import { SIGNED_OUT_STATE, type AccountState } from './accountSlice';

type AccountAdapters = Pick<DeviceAdapters, 'storage' | 'tokenStorage'>;

const ACCOUNT_KEY = 'account';

function throwKeychainError(cause: unknown): never {
  throw new AppError('storageWrite', 'Could not write the session token to the keychain', cause);
}

export async function readAccountState({
  storage,
  tokenStorage,
}: AccountAdapters): Promise<AccountState> {
  const document = await readDocument<Omit<AccountState, 'token'>>(storage, ACCOUNT_KEY);
  // The iOS keychain outlives an uninstall, so a token counts only beside a stored account.
  if (!document?.account) return SIGNED_OUT_STATE;
  // An unreadable keychain costs a new sign-in; it must not keep the notebook from opening.
  const token = await tokenStorage.getToken().catch(() => null);
  return { ...document, token };
}

/** Stores everything but the token. */
export function writeAccountDocument(
  { storage }: AccountAdapters,
  state: AccountState,
): Promise<void> {
  return writeDocument(storage, ACCOUNT_KEY, omit(state, 'token'));
}

/** Writes in an order that never leaves one account's token beside another account. */
export async function writeAccountState(
  adapters: AccountAdapters,
  state: AccountState,
): Promise<void> {
  await adapters.tokenStorage.removeToken().catch(throwKeychainError);
  await writeAccountDocument(adapters, state);
  if (state.token) await adapters.tokenStorage.setToken(state.token).catch(throwKeychainError);
}
