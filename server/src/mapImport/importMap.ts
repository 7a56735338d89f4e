import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { buildTiles } from './buildTiles';
import { extractPlaces, type OsmFeature } from './extractPlaces';
import { findCurrentImportId, getTileDirectory, TILE_DIRECTORY_PREFIX } from './mapImports';
import { storePlaces } from './storePlaces';

export interface MapImportOptions {
  osmFile: string;
  mapDataDirectory: string;
  readFeatures(osmFile: string): AsyncIterable<OsmFeature> | Iterable<OsmFeature>;
  reportProgress(message: string): void;
}

const LOCK_KEY = sql`hashtext('map:import')`;

async function withImportLock(
  database: Database,
  callback: (connection: Database) => Promise<void>,
): Promise<void> {
  await database.connection().execute(async connection => {
    const { rows } = await sql<{
      isLocked: boolean;
    }>`select pg_try_advisory_lock(${LOCK_KEY}) as is_locked`.execute(connection);
    if (!rows[0].isLocked) throw new Error('Another map import is running on this database');
    try {
      await callback(connection);
    } finally {
      await sql`select pg_advisory_unlock(${LOCK_KEY})`.execute(connection);
    }
  });
}

async function removeUnusedTiles(
  mapDataDirectory: string,
  keptImportIds: (string | undefined)[],
): Promise<void> {
  for (const name of await readdir(mapDataDirectory)) {
    const isTileDirectory = new RegExp(`^${TILE_DIRECTORY_PREFIX}[0-9a-f-]{36}$`).test(name);
    if (isTileDirectory && !keptImportIds.includes(name.slice(TILE_DIRECTORY_PREFIX.length))) {
      await rm(path.join(mapDataDirectory, name), { recursive: true, force: true });
    }
  }
}

async function runImportSteps(database: Database, options: MapImportOptions): Promise<void> {
  const { osmFile, mapDataDirectory, readFeatures, reportProgress } = options;
  const importId = randomUUID();

  reportProgress('[1/3] Reading named places');
  const places = await extractPlaces(readFeatures(osmFile));
  if (places.length === 0)
    throw new Error(`${osmFile} must contain named places, but none was found`);

  reportProgress('[2/3] Building routing tiles');
  await buildTiles(osmFile, getTileDirectory(mapDataDirectory, importId), stageName =>
    reportProgress(`      ${stageName}`),
  );

  reportProgress(`[3/3] Storing ${places.length} places`);
  await storePlaces(database, importId, places, storedCount =>
    reportProgress(`      ${storedCount} of ${places.length}`),
  );
}

/** Running servers keep the previous data until the last step commits, and then use the new data. */
export async function importMap(database: Database, options: MapImportOptions): Promise<void> {
  await mkdir(options.mapDataDirectory, { recursive: true });
  await withImportLock(database, async connection => {
    const previousImportId = await findCurrentImportId(connection);
    try {
      await runImportSteps(connection, options);
    } finally {
      // A route that is being calculated may still read the previous tiles.
      await removeUnusedTiles(options.mapDataDirectory, [
        previousImportId,
        await findCurrentImportId(connection),
      ]);
    }
  });
}
