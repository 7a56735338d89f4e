import { expect, it } from 'vitest';
import { calculateDistanceM } from '../../common/distance';
import { convertToGeoJson, getPoint } from '../dev/syntheticMap';
import { extractPlaces } from '../src/mapImport/extractPlaces';

const METRO_TAGS = { railway: 'station', station: 'subway', name: '市民中心' };

function extractFeatures(...features) {
  return extractPlaces(
    convertToGeoJson(features.map(([tags, ...positions]) => ({ tags, positions }))),
  );
}

it.each([
  ['residential', { landuse: 'residential' }],
  ['office', { office: 'company' }],
  ['office', { building: 'commercial' }],
  ['metro', { railway: 'station', station: 'subway' }],
  ['metro', { railway: 'station', subway: 'yes' }],
  ['railway', { railway: 'station', train: 'yes' }],
  ['school', { amenity: 'school', building: 'yes' }],
  ['mall', { shop: 'mall', building: 'commercial' }],
  ['street', { highway: 'secondary' }],
])('assigns the category %s to %o', async (category, tags) => {
  expect(await extractFeatures([{ ...tags, name: '春江' }, [0, 0]])).toMatchObject([
    { name: '春江', category },
  ]);
});

it.each([
  ['an unnamed compound', { landuse: 'residential' }],
  ['a bus stop', { highway: 'bus_stop', name: '春江' }],
  ['a metro entrance', { railway: 'subway_entrance', name: '春江A口' }],
  ['a numbered building', { building: 'apartments', name: '12号楼' }],
  ['a lettered building', { building: 'office', name: 'B座' }],
])('skips %s', async (_description, tags) => {
  expect(await extractFeatures([tags, [0, 0]])).toEqual([]);
});

it('puts a compound at the centre of its outline', async () => {
  const [place] = await extractFeatures([
    { landuse: 'residential', name: '春江' },
    [0, 0],
    [2, 0],
    [2, 2],
    [0, 2],
    [0, 0],
  ]);
  expect(calculateDistanceM(place, getPoint(1, 1))).toBeLessThan(1);
});

it('puts a curved street on the street', async () => {
  expect(
    await extractFeatures([{ highway: 'primary', name: '春江路' }, [0, 0], [2, 0], [2, 2]]),
  ).toMatchObject([getPoint(2, 0)]);
});

it('merges the stations of an interchange', async () => {
  expect(await extractFeatures([METRO_TAGS, [0, 0]], [METRO_TAGS, [0.3, 0]])).toHaveLength(1);
});

it('keeps stations of one name in different cities', async () => {
  expect(await extractFeatures([METRO_TAGS, [0, 0]], [METRO_TAGS, [200, 0]])).toHaveLength(2);
});
