import chunk from 'lodash/chunk';

import { RECORD_TYPES } from '../../../common/records/types';
import type { KeyValueStorage } from '../../device/types';
import { AppError } from '../../domain/AppError';
import type { RecordKey, StoredRecord } from '../../domain/records/types';
import { parseEntry, serializeEntry } from './documents';

/** SQLite, which backs AsyncStorage, accepts at most 999 variables in a statement. */
export const STORAGE_BATCH_SIZE = 490;

export interface LoadedRecords {
  records: StoredRecord[];
  unreadableCount: number;
}

function getKeyPrefix(workspaceId: string): string {
  return `record/${workspaceId}/`;
}

function getStorageKey(workspaceId: string, { type, id }: RecordKey): string {
  return `${getKeyPrefix(workspaceId)}${type}/${id}`;
}

function parseRecord(text: string): StoredRecord | null {
  try {
    const record = parseEntry<StoredRecord>(text);
    const hasRecordShape =
      RECORD_TYPES.includes(record.type) &&
      record.fields instanceof Object &&
      Array.isArray(record.pendingFields);
    return hasRecordShape ? record : null;
  } catch {
    return null;
  }
}

/** Stores each record under its own key, so that no value approaches Android's 2 MB limit. */
export class RecordStorage {
  /** The text of entries that did not parse. It moves to a backup key if a record replaces it. */
  private readonly unreadableEntries = new Map<string, string>();

  constructor(private readonly storage: KeyValueStorage) {}

  async loadWorkspace(workspaceId: string): Promise<LoadedRecords> {
    const loaded: LoadedRecords = { records: [], unreadableCount: 0 };
    try {
      for (const keys of chunk(await this.listKeys(workspaceId), STORAGE_BATCH_SIZE)) {
        for (const [key, text] of Object.entries(await this.storage.getMany(keys))) {
          if (text === null) continue;
          const record = parseRecord(text);
          if (record) {
            loaded.records.push(record);
          } else {
            this.unreadableEntries.set(key, text);
            loaded.unreadableCount += 1;
          }
        }
      }
    } catch (error) {
      throw new AppError('storageRead', `Could not read workspace ${workspaceId}`, error);
    }
    return loaded;
  }

  /** Writes all of `records` or none. Pass at most STORAGE_BATCH_SIZE. */
  async writeBatch(workspaceId: string, records: readonly StoredRecord[]): Promise<void> {
    const entries: Record<string, string> = {};
    for (const record of records) {
      const key = getStorageKey(workspaceId, record);
      entries[key] = serializeEntry(record);
      const unreadableText = this.unreadableEntries.get(key);
      if (unreadableText !== undefined) entries[`unreadable/${key}`] = unreadableText;
    }
    await this.runWrite(workspaceId, this.storage.setMany(entries));
  }

  /** Pass at most STORAGE_BATCH_SIZE. */
  async removeBatch(workspaceId: string, recordKeys: readonly RecordKey[]): Promise<void> {
    const keys = recordKeys.map(recordKey => getStorageKey(workspaceId, recordKey));
    await this.runWrite(workspaceId, this.storage.removeMany(keys));
  }

  private async listKeys(workspaceId: string): Promise<string[]> {
    const prefix = getKeyPrefix(workspaceId);
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  private async runWrite(workspaceId: string, write: Promise<void>): Promise<void> {
    try {
      await write;
    } catch (error) {
      throw new AppError('storageWrite', `Could not write to workspace ${workspaceId}`, error);
    }
  }
}
