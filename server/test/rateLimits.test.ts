import { beforeEach, describe, expect, it } from 'vitest';
import { FAKE_MAP_SERVICES } from '../dev/fakeMapServices';
import { advanceClock, matchError, MINUTE_MS } from './support/fixtures';
import { prepareRequest, sendRequest } from './support/sampleRequests';
import { generateEmail, startTestServer } from './support/testServer';

const server = await startTestServer({ dependencies: FAKE_MAP_SERVICES });
const RATE_LIMITED = matchError(429, 'rateLimited');

beforeEach(async () => {
  // Stops the clock, so that no window ends during a slow test.
  advanceClock(0);
  await server.database.deleteFrom('rateLimits').execute();
});

async function repeatRequest(count, sendOneRequest) {
  for (let index = 0; index < count; index++) {
    const response = await sendOneRequest(index);
    expect(response.status).not.toBe(429);
  }
}

const requestCode = ({ client }, email = generateEmail()) =>
  client.post('/auth/request').send({ email });

it.each([
  ['importText', 120],
  ['calculateRoute', 600],
  ['searchPlaces', 300],
  ['redeemActivationCode', 30],
  ['createInvite', 60],
])('allows %s %i times in its window, and refuses the next', async (operationId, requestCount) => {
  const { workspace, request } = await prepareRequest(server, operationId);
  const sendOneRequest = () => sendRequest(workspace.owner.client, operationId, request);
  await repeatRequest(requestCount, sendOneRequest);
  const response = await sendOneRequest().expect(RATE_LIMITED);
  expect(response.body.message).toContain(String(requestCount));
});

it("does not count one account's requests against another", async () => {
  const redeemCode = ({ client }) =>
    client.post('/entitlement/redeem').send({ planId: 'yearly', code: 'A' });
  const user = await server.createUser();
  await repeatRequest(30, () => redeemCode(user));
  await redeemCode(await server.createUser()).expect(422);
});

describe('codes for one email', () => {
  it('allows 5 an hour across server copies', async () => {
    const email = generateEmail();
    await repeatRequest(5, () => requestCode(server, email));
    await requestCode(await server.startCopy(), email)
      .expect(RATE_LIMITED)
      .expect('Retry-After', '3600');
  });

  it('allows more in the next hour', async () => {
    const email = generateEmail();
    await repeatRequest(5, () => requestCode(server, email));
    advanceClock(60 * MINUTE_MS);
    await requestCode(server, email).expect(204);
  });
});

describe('codes for one client address', () => {
  // The limit is counted before the body is read, and an invalid body costs no hashing.
  const sendFrom = ({ client }, address) =>
    client.post('/auth/request').set('X-Forwarded-For', address);
  const startBehindProxy = () => server.startCopy({ config: { trustedProxyCount: 1 } });

  it('allows 30 an hour, and ignores X-Forwarded-For without a trusted proxy', async () => {
    await repeatRequest(30, index => sendFrom(server, `192.0.2.${index}`));
    await requestCode(server).expect(RATE_LIMITED);
  });

  it('counts the clients behind a trusted proxy apart', async () => {
    const copy = await startBehindProxy();
    await repeatRequest(30, () => sendFrom(copy, '192.0.2.1'));
    await sendFrom(copy, '192.0.2.2').send({ email: generateEmail() }).expect(204);
  });

  it('believes only the address that the trusted proxy added', async () => {
    const copy = await startBehindProxy();
    await repeatRequest(30, index => sendFrom(copy, `198.51.100.${index}, 192.0.2.1`));
    await sendFrom(copy, '192.0.2.1').expect(RATE_LIMITED);
  });

  it('counts an IPv6 /64 network as one client', async () => {
    const copy = await startBehindProxy();
    await repeatRequest(30, index => sendFrom(copy, `2001:db8::${index}`));
    await sendFrom(copy, '2001:db8::ffff').expect(RATE_LIMITED);
  });
});
