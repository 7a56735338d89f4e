import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { calculateDistanceM } from '../../../common/distance';
import { getPoint, writeOsmFile } from '../../dev/syntheticMap';
import { createTemporaryDirectory, startMapServer } from '../support/mapServer';
import { TINY_TOWN } from '../support/tinyTown';

const runFile = promisify(execFile);
const server = await startMapServer();
const inputDirectory = await createTemporaryDirectory();

function runImportCommand(fileName, environment = {}) {
  return runFile(process.execPath, ['--import', 'tsx', 'src/mapImport/main.ts', fileName], {
    env: {
      ...process.env,
      ...server.settings,
      MAP_DATA_DIRECTORY: server.mapDataDirectory,
      INIT_CWD: inputDirectory,
      ...environment,
    },
  });
}

async function searchPlaces(q) {
  return (
    await server.client
      .get('/places')
      .query({ q, ...getPoint(0, 0) })
      .expect(200)
  ).body.places;
}

await runFile('osmium', [
  'cat',
  await writeOsmFile(inputDirectory, TINY_TOWN),
  '--output',
  path.join(inputDirectory, 'town.osm.pbf'),
]);
await runImportCommand('town.osm.pbf');

it('imports a compound once, at its centre', async () => {
  const places = await searchPlaces('春江');
  expect(places).toMatchObject([{ name: '春江花园', category: 'residential' }]);
  expect(calculateDistanceM(places[0], getPoint(1.5, 1.5))).toBeLessThan(1);
});

it('routes between two places that the search found', async () => {
  const [[origin], [destination]] = await Promise.all([
    searchPlaces('市民中心'),
    searchPlaces('经6路'),
  ]);
  const response = await server.client.post('/routes').send({ origin, destination }).expect(200);
  expect(response.body.distanceKm).toBeCloseTo(3, 0);
});

it('fails on a file that is not a map, and keeps the previous places', async () => {
  await writeFile(path.join(inputDirectory, 'error-page.osm.pbf'), '<html>404</html>');
  await expect(runImportCommand('error-page.osm.pbf')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('PBF error'),
  });
  expect(await searchPlaces('春江')).toHaveLength(1);
});

it('names a file that does not exist', async () => {
  await expect(runImportCommand('missing.osm.pbf')).rejects.toThrow(
    'missing.osm.pbf does not exist',
  );
});

it('says that osmium is missing when it is not on PATH', async () => {
  await expect(runImportCommand('town.osm.pbf', { PATH: inputDirectory })).rejects.toThrow(
    'osmium could not be started',
  );
});
