import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateDistanceM } from '../../common/distance';
import { getPoint } from '../dev/syntheticMap';
import { storePlaces } from '../src/mapImport/storePlaces';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const CENTER = getPoint(0, 0);

function createPlace(name, eastKm = 0, northKm = 0, category = 'office') {
  return { name, category, ...getPoint(eastKm, northKm) };
}

function loadPlaces(...places) {
  return storePlaces(server.database, randomUUID(), places);
}

async function listNames(path, query) {
  const response = await server.client.get(path).query(query).expect(200);
  return response.body.places.map(place => place.name);
}

describe('GET /places', () => {
  const searchNames = q => listNames('/places', { q, ...CENTER });

  it('returns the name, category and position of a match', async () => {
    const place = createPlace('春江花园', 1, 2, 'residential');
    await loadPlaces(place);
    await server.client
      .get('/places')
      .query({ q: '春江', ...CENTER })
      .expect(200, { places: [place] });
  });

  it('finds a name by each of its substrings', async () => {
    const characters = [...'𠮷祥花园2期'];
    await loadPlaces(createPlace(characters.join('')), createPlace('市民中心'));
    for (const start of characters.keys()) {
      for (let end = start + 1; end <= characters.length; end += 1) {
        expect(await searchNames(characters.slice(start, end).join(''))).toEqual(['𠮷祥花园2期']);
      }
    }
  });

  it('does not match a name that has the bigrams in another order', async () => {
    await loadPlaces(createPlace('江花春江'));
    expect(await searchNames('春江花')).toEqual([]);
  });

  it('ranks the exact name first, then prefixes, however near the others are', async () => {
    await loadPlaces(createPlace('新国贸', 1), createPlace('国贸大厦', 2), createPlace('国贸', 3));
    expect(await searchNames('国贸')).toEqual(['国贸', '国贸大厦', '新国贸']);
  });

  it('ranks a metro station before an area of the same name', async () => {
    await loadPlaces(createPlace('中关村', 1, 0, 'area'), createPlace('中关村', 2, 0, 'metro'));
    const response = await server.client.get('/places').query({ q: '中关村', ...CENTER });
    expect(response.body.places.map(place => place.category)).toEqual(['metro', 'area']);
  });

  it('ranks equal matches by distance', async () => {
    await loadPlaces(
      createPlace('国贸甲', 0, 5),
      createPlace('国贸乙', -1),
      createPlace('国贸丙', 3),
    );
    expect(await searchNames('国贸')).toEqual(['国贸乙', '国贸丙', '国贸甲']);
  });

  it('leaves out a namesake in another city', async () => {
    await loadPlaces(createPlace('国贸', 150));
    expect(await searchNames('国贸')).toEqual([]);
  });

  it('searches the whole map without a point', async () => {
    await loadPlaces(createPlace('国贸', 150));
    expect(await listNames('/places', { q: '国贸' })).toEqual(['国贸']);
  });

  it('ignores case, width and spaces', async () => {
    await loadPlaces(createPlace('望京SOHO（T1）'));
    expect(await searchNames('望京 ｓｏｈｏ(t1)')).toEqual(['望京SOHO（T1）']);
  });

  it.each(['国贸站', '国贸地铁站', 'Guomao'])('finds the station 国贸 by %s', async query => {
    await loadPlaces({ ...createPlace('国贸', 0, 0, 'metro'), englishName: 'Guomao' });
    expect(await searchNames(query)).toEqual(['国贸']);
  });

  it.each(['%', '_', '\\', "'", '{"}'])('treats %s as text', async text => {
    await loadPlaces(createPlace(`甲${text}`), createPlace('乙丙'));
    expect(await searchNames(text)).toEqual([`甲${text}`]);
  });

  it('returns at most 20 places', async () => {
    await loadPlaces(...Array.from({ length: 30 }, (_, index) => createPlace(`花园${index}`)));
    expect(await searchNames('花园')).toHaveLength(20);
  });

  it.each([
    ['a blank query', { q: ' ' }],
    ['a query with U+0000', { q: '国\0' }],
    ['a latitude without a longitude', { q: '国贸', lat: 30 }],
    ['an empty coordinate', { q: '国贸', lat: '', lng: '' }],
  ])('rejects %s', async (_description, query) => {
    await server.client.get('/places').query(query).expect(400);
  });
});

describe('GET /places/nearest-metro', () => {
  async function findStation(point) {
    return (await server.client.get('/places/nearest-metro').query(point).expect(200)).body.station;
  }

  it('returns the station with its straight-line distance', async () => {
    await loadPlaces(
      createPlace('蒋村', 0.3, 0.4, 'metro'),
      createPlace('杭州西', 0.1, 0, 'railway'),
    );
    expect(await findStation(CENTER)).toEqual({
      name: '蒋村',
      distanceM: 500,
      ...getPoint(0.3, 0.4),
    });
  });

  it('returns null when no station is within 10 km', async () => {
    await loadPlaces(createPlace('蒋村', 8, 8, 'metro'));
    expect(await findStation(CENTER)).toBeNull();
  });

  it('agrees with a comparison of every station', async () => {
    const position = fc
      .tuple(fc.integer({ min: 0, max: 700 }), fc.integer({ min: 0, max: 700 }))
      .map(pair => pair.map(value => value / 100));
    const stations = fc
      .sample(position, { seed: 1, numRuns: 40 })
      .map(([east, north]) => createPlace('站', east, north, 'metro'));
    await loadPlaces(...stations);
    const property = fc.asyncProperty(position, async ([east, north]) => {
      const point = getPoint(east, north);
      const expectedDistanceM = Math.round(
        Math.min(...stations.map(station => calculateDistanceM(point, station))),
      );
      expect((await findStation(point)).distanceM).toBe(expectedDistanceM);
    });
    await fc.assert(property, { seed: 2, numRuns: 30 });
  });
});

describe('GET /places/landmarks', () => {
  const listLandmarks = radiusM => listNames('/places/landmarks', { ...CENTER, radiusM });

  it('keeps the best-known of places that are close together', async () => {
    await loadPlaces(
      createPlace('某公司', 0.11, 0.1),
      createPlace('蒋村', 0.1, 0.1, 'metro'),
      createPlace('某大厦', 0.7),
    );
    expect(await listLandmarks(1_000)).toEqual(['蒋村', '某大厦']);
  });

  it('leaves out buildings at the scale of a city', async () => {
    await loadPlaces(createPlace('蒋村', 5, 0, 'metro'), createPlace('某大厦', -5));
    expect(await listLandmarks(10_000)).toEqual(['蒋村']);
  });

  it('leaves out places beyond the radius', async () => {
    await loadPlaces(createPlace('蒋村', 1.5, 0, 'metro'));
    expect(await listLandmarks(1_000)).toEqual([]);
  });
});
