import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { convertToGeoJson, getPoint } from '../dev/syntheticMap';
import { startMapServer } from './support/mapServer';
import { TINY_TOWN } from './support/tinyTown';

const server = await startMapServer();

const BRIDGE = {
  tags: { highway: 'primary', name: '跨江大桥' },
  positions: [
    [6, 0],
    [16, 0],
  ],
};
const BRIDGED_TOWN = [...TINY_TOWN, BRIDGE];

/** Whether routes and places come from the map that has the bridge. */
async function findBridge() {
  const route = await server.client
    .post('/routes')
    .send({ origin: getPoint(0, 0), destination: getPoint(16.5, 0) });
  const search = await server.client.get('/places').query({ q: '跨江大桥' }).expect(200);
  return { isRoutable: route.status === 200, isSearchable: search.body.places.length > 0 };
}

async function countTileDirectories() {
  return (await readdir(server.mapDataDirectory)).filter(name => name.startsWith('tiles-')).length;
}

beforeEach(() => server.importFeatures(BRIDGED_TOWN));

it('serves a new import without a restart', async () => {
  expect(await findBridge()).toEqual({ isRoutable: true, isSearchable: true });
  await server.importFeatures(TINY_TOWN);
  expect(await findBridge()).toEqual({ isRoutable: false, isSearchable: false });
});

it('keeps only the current and the previous tiles', async () => {
  await server.importFeatures(TINY_TOWN);
  await server.importFeatures(TINY_TOWN);
  expect(await countTileDirectories()).toBe(2);
});

it('reports each step', async () => {
  const messages = [];
  await server.importFeatures(TINY_TOWN, {
    reportProgress: message => messages.push(message.trim()),
  });
  expect(messages).toEqual(
    expect.arrayContaining([
      '[1/3] Reading named places',
      '[2/3] Building routing tiles',
      'graphbuilder Build',
      '17 of 17',
    ]),
  );
});

it('refuses a second import while one is running', async () => {
  async function* readFeatures() {
    await expect(server.importFeatures(TINY_TOWN)).rejects.toThrow('Another map import is running');
    yield* convertToGeoJson(TINY_TOWN);
  }
  await server.importFeatures(TINY_TOWN, { readFeatures });
});

describe('a failed import leaves the previous data serving', () => {
  async function expectFailure(importResult, message) {
    await expect(importResult).rejects.toThrow(message);
    expect(await findBridge()).toEqual({ isRoutable: true, isSearchable: true });
    expect(await countTileDirectories()).toBe(1);
  }

  it('when the tile builder crashes on a corrupt file', async () => {
    const osmFile = path.join(server.mapDataDirectory, 'corrupt.osm.pbf');
    await writeFile(osmFile, 'not a map');
    await expectFailure(
      server.importFeatures(TINY_TOWN, { osmFile }),
      'valhalla_build_tiles failed',
    );
  });

  it('when the map has no roads', async () => {
    await expectFailure(
      server.importFeatures(TINY_TOWN.filter(({ tags }) => !tags.highway)),
      /roads|valhalla_build_tiles failed/,
    );
  });

  it('when the map has no named places', async () => {
    await expectFailure(
      server.importFeatures(TINY_TOWN, { readFeatures: () => [] }),
      'must contain named places',
    );
  });

  it('when PostgreSQL refuses a place', async () => {
    const readFeatures = () =>
      convertToGeoJson([{ tags: { office: 'yes', name: '公司\0' }, positions: [[1, 1]] }]);
    await expectFailure(
      server.importFeatures(TINY_TOWN, { readFeatures }),
      'unsupported Unicode escape sequence',
    );
  });
});
