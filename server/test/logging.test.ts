import { expect, it, vi } from 'vitest';
import { FAKE_MAP_SERVICES } from '../dev/fakeMapServices';
import { ROUTES } from '../src/routes';
import { prepareRequest, sendRequest } from './support/sampleRequests';
import { generateEmail, startTestServer } from './support/testServer';

const server = await startTestServer({ dependencies: FAKE_MAP_SERVICES });
const readEntries = () => server.logLines.map(line => JSON.parse(line));

it('logs only the route pattern, status and duration of every request', async () => {
  for (const { operationId } of ROUTES) {
    const { workspace, request } = await prepareRequest(server, operationId);
    await sendRequest(workspace.owner.client, operationId, request);
  }

  const paths = ROUTES.map(route => route.path);
  expect(readEntries().length).toBeGreaterThan(ROUTES.length);
  for (const entry of readEntries()) {
    expect(Object.keys(entry).join(' ')).toBe(
      'level time pid hostname method route status durationMs msg',
    );
    expect(paths).toContain(entry.route);
  }
});

it('does not log an unknown path', async () => {
  await server.client.get('/private-path?q=private').expect(404);
  await vi.waitUntil(() => readEntries().some(entry => entry.status === 404), { timeout: 30_000 });
  expect(server.logLines.join('')).not.toContain('private');
});

it("logs an error's code without the personal data in its message", async () => {
  const mailer = {
    send: ({ to }) =>
      Promise.reject(Object.assign(new Error(`Refused ${to}`), { code: 'EMESSAGE', to })),
  };
  const { client } = await server.startCopy({ dependencies: { mailer } });
  const email = generateEmail();

  await client.post('/auth/request').send({ email }).expect(503);

  expect(server.logLines.join('')).toContain('EMESSAGE');
  expect(server.logLines.join('')).not.toContain(email);
});
