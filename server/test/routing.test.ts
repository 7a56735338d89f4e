import polyline from '@mapbox/polyline';
import { expect, it } from 'vitest';
import { calculateDistanceM } from '../../common/distance';
import { getPoint } from '../dev/syntheticMap';
import { startMapServer } from './support/mapServer';
import { TINY_TOWN } from './support/tinyTown';

const server = await startMapServer();
await server.importFeatures(TINY_TOWN);

const ALONG_ONE_ROAD = { origin: getPoint(0, 2), destination: getPoint(6, 2) };
const ACROSS_FIRST_BLOCK = { origin: getPoint(0, 0), destination: getPoint(1, 1) };

async function requestRoute(request, client = server.client) {
  return (await client.post('/routes').send(request).expect(200)).body;
}

async function requestRefusal(request) {
  return (await server.client.post('/routes').send(request).expect(422)).body.code;
}

it('drives by default, along roads rather than in a straight line', async () => {
  expect((await requestRoute(ACROSS_FIRST_BLOCK)).distanceKm).toBe(2);
});

it('walks on a footpath that cars cannot use', async () => {
  expect((await requestRoute({ ...ACROSS_FIRST_BLOCK, travelMode: 'walking' })).distanceKm).toBe(
    1.4,
  );
});

it('takes longer by bicycle than by car, and longer still on foot', async () => {
  const [driving, cycling, walking] = await Promise.all(
    ['driving', 'cycling', 'walking'].map(travelMode =>
      requestRoute({ ...ALONG_ONE_ROAD, travelMode }),
    ),
  );
  expect(cycling.durationMin).toBeGreaterThan(driving.durationMin);
  expect(walking.durationMin).toBeGreaterThan(cycling.durationMin);
});

it('drives 6 km in 10 minutes at the default rush-hour speed of 35 km/h', async () => {
  expect(await requestRoute(ALONG_ONE_ROAD)).toMatchObject({ distanceKm: 6, durationMin: 10 });
});

it('drives 6 km in 18 minutes when the operator sets 20 km/h', async () => {
  const { client } = await server.startCopy({ config: { rushHourSpeedKmh: 20 } });
  expect((await requestRoute(ALONG_ONE_ROAD, client)).durationMin).toBe(18);
});

it('returns a straight road as a precision 5 polyline of only its two ends', async () => {
  const points = polyline
    .decode((await requestRoute(ALONG_ONE_ROAD)).polyline, 5)
    .map(([lat, lng]) => ({ lat, lng }));
  expect(points).toHaveLength(2);
  expect(calculateDistanceM(points[0], ALONG_ONE_ROAD.origin)).toBeLessThan(2);
  expect(calculateDistanceM(points[1], ALONG_ONE_ROAD.destination)).toBeLessThan(2);
});

it('keeps the corner of a route in its polyline', async () => {
  expect(polyline.decode((await requestRoute(ACROSS_FIRST_BLOCK)).polyline)).toHaveLength(3);
});

it('reports one minute for a destination at the origin', async () => {
  const point = getPoint(2.5, 2);
  expect(await requestRoute({ origin: point, destination: point })).toMatchObject({
    durationMin: 1,
    distanceKm: 0,
  });
});

it('routes from a point 800 m from a road', async () => {
  expect((await requestRoute({ ...ALONG_ONE_ROAD, origin: getPoint(-0.8, 2) })).distanceKm).toBe(6);
});

it.each(['origin', 'destination'])(
  'refuses a route whose %s is 1.2 km from any road',
  async endpoint => {
    expect(await requestRefusal({ ...ALONG_ONE_ROAD, [endpoint]: getPoint(-1.2, 2) })).toBe(
      'noRoadNearby',
    );
  },
);

it('refuses a route outside the map', async () => {
  const request = { origin: { lat: 39.9, lng: 116.4 }, destination: { lat: 39.95, lng: 116.3 } };
  expect(await requestRefusal(request)).toBe('noRoadNearby');
});

it('refuses a route to a road that is not connected', async () => {
  expect(await requestRefusal({ ...ALONG_ONE_ROAD, destination: getPoint(16.5, 0) })).toBe(
    'noRoute',
  );
});

it('refuses a route to another province', async () => {
  expect(await requestRefusal({ ...ALONG_ONE_ROAD, destination: { lat: 39.9, lng: 116.4 } })).toBe(
    'routeTooLong',
  );
});

it.each([
  ['a latitude above 90', { origin: { lat: 91, lng: 120 } }],
  ['a missing destination', { destination: undefined }],
  ['an unknown travel mode', { travelMode: 'metro' }],
])('rejects %s', async (_description, fields) => {
  await server.client
    .post('/routes')
    .send({ ...ALONG_ONE_ROAD, ...fields })
    .expect(400);
});

it('answers 503 on a copy whose map directory lacks the tiles', async () => {
  const { client } = await server.startCopy({
    config: { mapDataDirectory: server.settings.MEDIA_DIRECTORY },
  });
  await client.post('/routes').send(ALONG_ONE_ROAD).expect(503);
});
