import { fromBase64 } from '@exodus/bytes/base64.js';
import { exists, readFile, unlink } from 'react-native-fs';

/** react-native-fs strips `file://` but does not decode percent escapes. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function toFileUri(filePath: string): string {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function readFileBytes(filePath: string): Promise<Uint8Array> {
  return fromBase64(await readFile(filePath, 'base64'));
}

export async function removeIfPresent(filePath: string): Promise<void> {
  if (await exists(filePath)) await unlink(filePath);
}
