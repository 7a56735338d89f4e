import type { KeyValueStorage } from '../../device/types';
import { AppError } from '../../domain/AppError';

/** The version of every stored entry's shape. Raise it together with a migration. */
const FORMAT_VERSION = 1;

export function serializeEntry(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
}

/** Throws if `text` is not an entry of this format version. */
export function parseEntry<Value>(text: string): Value {
  const { formatVersion, ...value } = JSON.parse(text);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`);
  }
  return value;
}

/** Reads an entry that is not a record, such as the settings. Resolves to null if there is none. */
export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  try {
    const text = (await storage.getMany([key]))[key];
    return text === null ? null : parseEntry<Value>(text);
  } catch (error) {
    throw new AppError('storageRead', `Could not read the storage key ${key}`, error);
  }
}

export async function writeDocument(
  storage: KeyValueStorage,
  key: string,
  value: object,
): Promise<void> {
  try {
    await storage.setMany({ [key]: serializeEntry(value) });
  } catch (error) {
    throw new AppError('storageWrite', `Could not write the storage key ${key}`, error);
  }
}
