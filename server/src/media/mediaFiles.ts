import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../http/errors';

/** Inside the media directory, because a rename is atomic only within one file system. */
const TEMPORARY_DIRECTORY_NAME = 'tmp';

export interface MediaKey {
  workspaceId: string;
  id: string;
}

export function getMediaPath(mediaDirectory: string, { workspaceId, id }: MediaKey): string {
  return path.join(mediaDirectory, workspaceId, id);
}

/**
 * Writes `bytes` to a temporary file, then runs `commit`, whose argument moves the file into place.
 * A reader therefore sees the whole file or none.
 */
export async function writeMediaFile(
  mediaDirectory: string,
  key: MediaKey,
  bytes: Buffer,
  commit: (moveFile: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const temporaryPath = path.join(mediaDirectory, TEMPORARY_DIRECTORY_NAME, randomUUID());
  const finalPath = getMediaPath(mediaDirectory, key);
  try {
    await mkdir(path.dirname(temporaryPath), { recursive: true });
    await writeFile(temporaryPath, bytes, { flush: true });
    await commit(async () => {
      await mkdir(path.dirname(finalPath), { recursive: true });
      await rename(temporaryPath, finalPath);
    });
  } catch (error) {
    await rm(temporaryPath, { force: true });
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ENOSPC' && code !== 'EDQUOT') throw error;
    throw new ApiError('mediaStorageFull', 'The media volume is full; retry later');
  }
}

export async function deleteWorkspaceFiles(
  mediaDirectory: string,
  workspaceId: string,
): Promise<void> {
  await rm(path.join(mediaDirectory, workspaceId), { recursive: true, force: true });
}

/** Deletes the temporary files that a killed server left behind. */
export async function deleteTemporaryFiles(
  mediaDirectory: string,
  modifiedBefore: Date,
): Promise<void> {
  const directory = path.join(mediaDirectory, TEMPORARY_DIRECTORY_NAME);
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    // An upload in progress may move its file at any moment.
    const stats = await stat(filePath).catch(() => undefined);
    if (stats && stats.mtime < modifiedBefore) await rm(filePath, { force: true });
  }
}
