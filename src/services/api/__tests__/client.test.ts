import { once } from 'node:events';
import { createServer } from 'node:http';

import { getAdapter } from 'axios';

import { createApiClient, getAuthorizationHeaders } from '../client';

let server;
let hooks;

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function connectTo(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  hooks = { getToken: () => 'current', onUnauthenticated: jest.fn(), onProRequired: jest.fn() };
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createApiClient({ baseUrl, transport: getAdapter('fetch') }, hooks);
}

function refuseWith(status: number, code: string, headers = {}) {
  return (_request, response) =>
    response.writeHead(status, headers).end(JSON.stringify({ code, message: 'Refused' }));
}

const getError = (request: Promise<unknown>) => request.catch(error => error);

it('sends the current token', async () => {
  const client = await connectTo((request, response) =>
    response.end(JSON.stringify(request.headers)),
  );
  expect((await client.get('/')).data.authorization).toBe('Bearer current');
});

it('rejects with the code, status and Retry-After of a refusal', async () => {
  const client = await connectTo(refuseWith(429, 'rateLimited', { 'Retry-After': '7' }));
  expect(await getError(client.get('/'))).toMatchObject({
    code: 'rateLimited',
    status: 429,
    retryAfterMs: 7_000,
  });
});

it('reads the code of a refused download', async () => {
  const client = await connectTo(refuseWith(404, 'mediaNotFound'));
  expect((await getError(client.get('/', { responseType: 'arraybuffer' }))).code).toBe(
    'mediaNotFound',
  );
});

it.each([
  [401, 'unauthenticated', 'onUnauthenticated'],
  [402, 'proRequired', 'onProRequired'],
])('reports a %i for the current token only', async (status, code, hook) => {
  const client = await connectTo(refuseWith(status, code));
  await getError(client.get('/', { headers: getAuthorizationHeaders('earlier') }));
  expect(hooks[hook]).not.toHaveBeenCalled();
  await getError(client.get('/'));
  expect(hooks[hook]).toHaveBeenCalledTimes(1);
});

it.each([
  [200, '<html>Log in</html>'],
  [200, '{"records": ['],
  [200, ''],
  [401, '<html>Log in</html>'],
  [502, 'Bad Gateway'],
])('treats status %i with the body %j as an invalid response', async (status, body) => {
  const client = await connectTo((_request, response) => response.writeHead(status).end(body));
  expect((await getError(client.get('/'))).code).toBe('invalidResponse');
});

it('reports a dropped connection as unreachable', async () => {
  const client = await connectTo(request => request.socket.destroy());
  expect((await getError(client.get('/'))).code).toBe('unreachable');
});

it('gives up on a response after 15 seconds', async () => {
  const client = await connectTo(() => jest.advanceTimersByTime(15_000));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  expect((await getError(client.get('/'))).code).toBe('timeout');
});
