import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { convertToGeoJson, writeOsmFile } from '../../dev/syntheticMap';
import { importMap } from '../../src/mapImport/importMap';
import { startTestServer } from './testServer';

/** Call it at the top level of a test file; the directory is deleted after the file's tests. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'zhuxing-map-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** A test server with the real Valhalla and an empty map directory. */
export async function startMapServer() {
  const mapDataDirectory = await createTemporaryDirectory();
  const server = await startTestServer({ config: { mapDataDirectory } });

  async function importFeatures(features, options = {}) {
    await importMap(server.database, {
      osmFile: await writeOsmFile(mapDataDirectory, features),
      mapDataDirectory,
      readFeatures: () => convertToGeoJson(features),
      reportProgress: () => {},
      ...options,
    });
  }

  return { ...server, mapDataDirectory, importFeatures };
}
