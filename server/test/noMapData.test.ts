import { expect, it } from 'vitest';
import { getPoint } from '../dev/syntheticMap';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const ROUTE_REQUEST = { origin: getPoint(0, 0), destination: getPoint(1, 1) };

it('answers a route request with 503 while MAP_DATA_DIRECTORY is unset', async () => {
  const response = await server.client.post('/routes').send(ROUTE_REQUEST).expect(503);
  expect(response.body.code).toBe('mapDataUnavailable');
});

it('answers a route request with 503 before the first import', async () => {
  const { client } = await server.startCopy({
    config: { mapDataDirectory: server.settings.MEDIA_DIRECTORY },
  });
  const response = await client.post('/routes').send(ROUTE_REQUEST).expect(503);
  expect(response.body.code).toBe('mapDataUnavailable');
});

it.each(['/places', '/places/landmarks', '/places/nearest-metro'])(
  'answers %s with 503',
  async path => {
    const response = await server.client
      .get(path)
      .query({ q: '国贸', radiusM: 1000, ...getPoint(0, 0) })
      .expect(503);
    expect(response.body.code).toBe('mapDataUnavailable');
  },
);
