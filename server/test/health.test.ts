import { expect, it } from 'vitest';
import { startTestServer } from './support/testServer';

const server = await startTestServer();

it('reports that the server is healthy', async () => {
  await server.client.get('/health').expect(200, { status: 'ok' });
});

it('answers an unknown path with a JSON error', async () => {
  const response = await server.client.get('/unknown').expect(404);
  expect(response.body.code).toBe('routeNotFound');
});
