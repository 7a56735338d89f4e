import { clear, createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage, TokenStorage } from '../../src/device/types';

/** IndexedDB, because localStorage holds too little for a 10,000-row import. */
export class BrowserStorage implements KeyValueStorage {
  failsOnRead = false;
  failsOnWrite = false;
  private readonly store = createStore('zhuxing-storage', 'entries');

  getAllKeys(): Promise<string[]> {
    return keys<string>(this.store);
  }

  async getMany(storageKeys: string[]): Promise<Record<string, string | null>> {
    if (this.failsOnRead) throw new Error('The storage read failed');
    const values = await getMany<string | undefined>(storageKeys, this.store);
    return Object.fromEntries(storageKeys.map((key, index) => [key, values[index] ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.failsOnWrite) throw new Error('The storage write failed');
    await setMany(Object.entries(entries), this.store);
  }

  removeMany(storageKeys: string[]): Promise<void> {
    return delMany(storageKeys, this.store);
  }

  clear(): Promise<void> {
    return clear(this.store);
  }
}

const TOKEN_KEY = 'zhuxing-token';

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};
