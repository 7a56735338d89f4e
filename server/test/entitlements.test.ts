import { expect, it, vi } from 'vitest';
import { createActivationCodes } from '../src/entitlements/activationCodes';
import { readDatabaseText } from './support/databaseText';
import { advanceClock, DAY_MS, matchError } from './support/fixtures';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const createFreeUser = () => server.createUser({ isPro: false });
const createCode = async planId => (await createActivationCodes(server.database, planId, 1))[0];
const redeemCode = (user, planId, code) =>
  user.client.post('/entitlement/redeem').send({ planId, code });

async function activatePlan(user, planId) {
  return (await redeemCode(user, planId, await createCode(planId)).expect(200)).body;
}

it('gives a new account no Pro', async () => {
  const { client } = await createFreeUser();
  await client.get('/entitlement').expect(200, { isPro: false, expiresAt: null });
});

it.each([
  ['monthly', '2026-02-15T08:00:00.000Z'],
  ['yearly', '2027-01-15T08:00:00.000Z'],
])('starts the %s plan', async (planId, expiresAt) => {
  vi.setSystemTime('2026-01-15T08:00:00.000Z');
  const user = await createFreeUser();
  await activatePlan(user, planId);
  await user.client.get('/entitlement').expect(200, { isPro: true, expiresAt });
});

it('adds codes that are redeemed at once to the time that is left', async () => {
  vi.setSystemTime('2026-01-15T08:00:00.000Z');
  const user = await createFreeUser();
  await Promise.all([activatePlan(user, 'monthly'), activatePlan(user, 'yearly')]);
  await user.client
    .get('/entitlement')
    .expect(200, { isPro: true, expiresAt: '2027-02-15T08:00:00.000Z' });
});

it('lapses at the end of the period', async () => {
  const user = await createFreeUser();
  const { expiresAt } = await activatePlan(user, 'monthly');
  advanceClock(32 * DAY_MS);
  await user.client.get('/entitlement').expect(200, { isPro: false, expiresAt });
});

it('starts a renewal after a lapse from today', async () => {
  vi.setSystemTime('2025-11-15T08:00:00.000Z');
  const user = await createFreeUser();
  await activatePlan(user, 'monthly');
  vi.setSystemTime('2026-01-15T08:00:00.000Z');
  expect((await activatePlan(user, 'monthly')).expiresAt).toBe('2026-02-15T08:00:00.000Z');
});

it('redeems a code only once, also in parallel', async () => {
  const code = await createCode('yearly');
  const users = await Promise.all([1, 2, 3].map(createFreeUser));
  const responses = await Promise.all(users.map(user => redeemCode(user, 'yearly', code)));
  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
});

it('accepts a code in lower case with spaces for dashes', async () => {
  const code = await createCode('yearly');
  await redeemCode(
    await createFreeUser(),
    'yearly',
    code.toLowerCase().replaceAll('-', ' '),
  ).expect(200);
});

it('refuses an unknown code', async () => {
  await redeemCode(await createFreeUser(), 'yearly', 'AAAA').expect(
    matchError(422, 'invalidActivationCode'),
  );
});

it("refuses another plan's code without consuming it", async () => {
  const user = await createFreeUser();
  const code = await createCode('monthly');
  await redeemCode(user, 'yearly', code).expect(matchError(422, 'planMismatch'));
  await redeemCode(user, 'monthly', code).expect(200);
});

it('stores no code in the clear', async () => {
  const code = await createCode('yearly');
  expect(await readDatabaseText(server.database)).not.toMatch(
    new RegExp(code.replaceAll('-', '-?')),
  );
});
