import { describe, expect, it } from 'vitest';
import { readDatabaseText } from '../support/databaseText';
import { advanceClock, DAY_MS, matchError, MINUTE_MS } from '../support/fixtures';
import { RAISED_RATE_LIMITS } from '../support/rateLimits';
import { createClient, generateEmail, startTestServer } from '../support/testServer';

const server = await startTestServer({ config: { rateLimits: RAISED_RATE_LIMITS } });
const INVALID_CODE = matchError(401, 'invalidSignInCode');

async function requestCode(email = generateEmail()) {
  await server.client.post('/auth/request').send({ email }).expect(204);
  return { email, code: server.mailer.findLastMail(email).code };
}

const verify = credentials => server.client.post('/auth/verify').send(credentials);

const verifyWrongCode = ({ email, code }) =>
  verify({ email, code: code === '000000' ? '000001' : '000000' });

describe('sign-in codes', () => {
  it('exchanges a mailed code for a token', async () => {
    const credentials = await requestCode();
    const { body } = await verify(credentials).expect(200);

    const account = await createClient(server.url, body.token).get('/account').expect(200);
    expect(account.body).toEqual({ id: body.account.id, email: credentials.email });
  });

  it('opens the same account however the address is capitalized', async () => {
    const user = await server.createUser();
    const { code } = await requestCode(user.email);
    const { body } = await verify({ email: ` ${user.email.toUpperCase()} `, code }).expect(200);
    expect(body.account.id).toBe(user.id);
  });

  it('refuses a code that was mailed to another address', async () => {
    const { code } = await requestCode();
    await verify({ email: generateEmail(), code }).expect(INVALID_CODE);
  });

  it('accepts a code only once, also in parallel', async () => {
    const credentials = await requestCode();
    const responses = await Promise.all([1, 2, 3].map(() => verify(credentials)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 401, 401]);
  });

  it('accepts a code just under 10 minutes old', async () => {
    advanceClock(0);
    const credentials = await requestCode();
    advanceClock(10 * MINUTE_MS - 1);
    await verify(credentials).expect(200);
  });

  it('refuses a code that is 10 minutes old', async () => {
    const credentials = await requestCode();
    advanceClock(10 * MINUTE_MS);
    await verify(credentials).expect(INVALID_CODE);
  });

  it('accepts the right code on the fifth attempt', async () => {
    const credentials = await requestCode();
    await Promise.all([1, 2, 3, 4].map(() => verifyWrongCode(credentials).expect(INVALID_CODE)));
    await verify(credentials).expect(200);
  });

  it('refuses the right code on the sixth attempt', async () => {
    const credentials = await requestCode();
    await Promise.all([1, 2, 3, 4, 5].map(() => verifyWrongCode(credentials).expect(INVALID_CODE)));
    await verify(credentials).expect(INVALID_CODE);
  });

  it('gives a resent code its own attempts', async () => {
    const credentials = await requestCode();
    await Promise.all([1, 2, 3, 4, 5].map(() => verifyWrongCode(credentials)));
    await verify(await requestCode(credentials.email)).expect(200);
  });

  it('answers a request alike with and without an account', async () => {
    const { email } = await server.createUser();
    const request = body => server.client.post('/auth/request').send(body);
    const [known, unknown] = await Promise.all([
      request({ email }),
      request({ email: generateEmail() }),
    ]);
    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it('stores no code in the clear', async () => {
    const { email, code } = await requestCode();
    const row = await server.database
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    expect(Object.values(row)).not.toContain(code);
  });

  it.each([
    '',
    'name',
    'a@b',
    'a@example.test,b@example.test',
    'a@example.test\r\nBcc: b@example.test',
  ])('refuses the address %j', async email => {
    await server.client
      .post('/auth/request')
      .send({ email })
      .expect(matchError(400, 'invalidRequest'));
  });
});

describe('sessions', () => {
  const UNAUTHENTICATED = matchError(401, 'unauthenticated');

  it('stores no token in the clear', async () => {
    const { token } = await server.createUser();
    expect(await readDatabaseText(server.database)).not.toContain(token);
  });

  it('revokes the token on sign-out', async () => {
    const { client } = await server.createUser();
    await client.post('/auth/sign-out').expect(204);
    await client.get('/account').expect(UNAUTHENTICATED);
  });

  it("leaves the account's other device signed in", async () => {
    const phone = await server.createUser();
    const tablet = await server.createUser({ email: phone.email });
    await phone.client.post('/auth/sign-out').expect(204);
    await tablet.client.get('/account').expect(200);
  });

  it('expires after 90 days without use', async () => {
    const { client } = await server.createUser();
    advanceClock(91 * DAY_MS);
    await client.get('/account').expect(UNAUTHENTICATED);
  });

  it('stays valid while it is used', async () => {
    const { client } = await server.createUser();
    advanceClock(89 * DAY_MS);
    await client.get('/account').expect(200);
    advanceClock(89 * DAY_MS);
    await client.get('/account').expect(200);
  });
});
