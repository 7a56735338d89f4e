import path from 'node:path';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';

export const TILE_DIRECTORY_PREFIX = 'tiles-';

export function getTileDirectory(mapDataDirectory: string, importId: string): string {
  return path.join(mapDataDirectory, TILE_DIRECTORY_PREFIX + importId);
}

export function createNoMapDataError(): ApiError {
  return new ApiError(
    'mapDataUnavailable',
    'This server has no map data; the operator must run map:import',
  );
}

/** The import that is being served. One row names it, so tiles and places change together. */
export async function findCurrentImportId(database: Database): Promise<string | undefined> {
  const row = await database.selectFrom('mapImports').select('id').executeTakeFirst();
  return row?.id;
}

export async function requireCurrentImportId(database: Database): Promise<string> {
  const importId = await findCurrentImportId(database);
  if (!importId) throw createNoMapDataError();
  return importId;
}
