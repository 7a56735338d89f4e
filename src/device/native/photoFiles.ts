import { toBase64 } from '@exodus/bytes/base64.js';
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  writeFile,
} from 'react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { PhotoFiles } from '../types';
import { readFileBytes, removeIfPresent, toFilePath, toFileUri } from './files';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

/** Writes under a temporary name and then renames, so that a crash leaves no partial photo. */
async function createFile(fileName: string, write: (path: string) => Promise<void>): Promise<void> {
  const temporaryPath = `${CachesDirectoryPath}/${createUuid()}.partial`;
  try {
    await write(temporaryPath);
    await mkdir(PHOTO_DIRECTORY);
    // iOS refuses to move a file onto an existing one.
    await removeIfPresent(getPath(fileName));
    await moveFile(temporaryPath, getPath(fileName));
  } finally {
    await removeIfPresent(temporaryPath);
  }
}

export const photoFiles: PhotoFiles = {
  getUri: fileName => toFileUri(getPath(fileName)),
  listFileNames: async () => ((await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : []),
  hasFile: fileName => exists(getPath(fileName)),
  copyFile: (sourceUri, fileName) =>
    createFile(fileName, path => copyFile(toFilePath(sourceUri), path)),
  readFile: fileName => readFileBytes(getPath(fileName)),
  writeFile: (fileName, bytes) =>
    createFile(fileName, path => writeFile(path, toBase64(bytes), 'base64')),
  removeFile: fileName => removeIfPresent(getPath(fileName)),
};
