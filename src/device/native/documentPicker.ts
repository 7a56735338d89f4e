import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import once from 'lodash/once';

import type { DocumentPicker } from '../types';
import { readFileBytes, removeIfPresent, toFilePath } from './files';

const COPY_FILE_NAME = 'import.csv';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Android apps label a CSV file with many types, from application/vnd.ms-excel to octet-stream.
    // Any file can be picked, and the importer says why it refuses one.
    const [document] = await pick({ type: [types.allFiles] });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** A `content://` URI can belong to a cloud provider, so the picker's library makes a local copy. */
async function readDocument(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  const path = toFilePath(copy.localUri);
  try {
    return await readFileBytes(path);
  } finally {
    await removeIfPresent(path);
  }
}

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    const document = await pickDocument();
    if (document === null) return null;

    // On iOS, `keepLocalCopy` moves the picked file, so it works only once.
    const readBytes = once(() => readDocument(document.uri));
    return {
      name: document.name ?? COPY_FILE_NAME,
      sizeBytes: document.size ?? (await readBytes()).byteLength,
      readBytes,
    };
  },
};
