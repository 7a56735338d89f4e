import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLocalDatabase, dropLocalDatabase } from './localDatabase';

export interface ServerStorage {
  databaseUrl: string;
  mediaDirectory: string;
  release(): Promise<void>;
}

/** Creates an empty database and media directory, which `release` deletes. */
export async function createTemporaryStorage(): Promise<ServerStorage> {
  const databaseName = `zhuxing_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createLocalDatabase(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'zhuxing-media-'));
  return {
    databaseUrl,
    mediaDirectory,
    async release() {
      await dropLocalDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
