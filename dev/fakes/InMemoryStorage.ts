import type { KeyValueStorage } from '../../src/device/types';

const MAX_KEY_COUNT = 999;
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/** Key-value storage with the limits of AsyncStorage on Android, and switches that make it fail. */
export class InMemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  failsOnRead = false;
  /** Every write after this many fails, as on a full disk or after the app is killed. */
  remainingWriteCount = Infinity;

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertKeyCount(keys);
    const values = keys.map(key => this.entries.get(key) ?? null);
    if (this.failsOnRead) throw new Error('The storage read failed');
    if (values.some(value => value !== null && value.length > MAX_VALUE_LENGTH)) {
      throw new Error(`A value must have at most ${MAX_VALUE_LENGTH} characters`);
    }
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.startWrite(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.startWrite(keys);
    keys.forEach(key => this.entries.delete(key));
  }

  private startWrite(keys: string[]): void {
    assertKeyCount(keys);
    if (this.remainingWriteCount <= 0) throw new Error('The storage write failed');
    this.remainingWriteCount -= 1;
  }
}

function assertKeyCount(keys: string[]): void {
  if (keys.length >= MAX_KEY_COUNT) {
    throw new Error(`A batch must have fewer than ${MAX_KEY_COUNT} keys, received ${keys.length}`);
  }
}
