import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryStorage } from '../dev/temporaryStorage';
import { loadConfig } from '../src/config';
import { startDatabaseProxy } from './support/databaseProxy';
import { runScript } from './support/runScript';
import { startTestServer } from './support/testServer';

const server = await startTestServer();

async function createEmptyDatabase() {
  const storage = await createTemporaryStorage();
  onTestFinished(storage.release);
  return { ...server.settings, DATABASE_URL: storage.databaseUrl };
}

async function createUnreachableDatabase() {
  const proxy = await startDatabaseProxy(server.config.databaseUrl);
  proxy.stop();
  return { ...server.settings, DATABASE_URL: proxy.url };
}

const failWith = text => ({ exitCode: 1, stderr: expect.stringContaining(text) });

describe('settings', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(loadConfig(server.settings)).toMatchObject({ host: '127.0.0.1', trustedProxyCount: 0 });
  });

  it.each([
    [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535'],
    [{ SMTP_URL: 'mail.example.test' }, 'SMTP_URL must start with smtp://'],
    [{ LLM_BASE_URL: 'http://127.0.0.1/v1' }, 'LLM_MODEL is required when LLM_BASE_URL is set'],
  ])('refuses %j', (settings, expectedMessage) => {
    expect(() => loadConfig({ ...server.settings, ...settings })).toThrow(expectedMessage);
  });
});

describe('start-up', () => {
  it('names every missing setting', async () => {
    const result = await runScript('src/main.ts', {
      ...server.settings,
      SMTP_URL: '',
      MAIL_FROM: '',
    });
    expect(result).toMatchObject(failWith('SMTP_URL is required\n  MAIL_FROM is required'));
  });

  it('asks for the migrations that have not run', async () => {
    expect(await runScript('src/main.ts', await createEmptyDatabase())).toMatchObject(
      failWith('npm run migrate'),
    );
  });

  it('names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const result = await runScript('src/main.ts', await createUnreachableDatabase());
    expect(result).toMatchObject(failWith('Cannot use the database at DATABASE_URL'));
  });

  it('says how to set up PostgreSQL when the dev server cannot reach it', async () => {
    const result = await runScript('dev/main.ts', await createUnreachableDatabase());
    expect(result).toMatchObject(failWith('createuser --createdb'));
  });
});

it('applies each migration once when two migrate commands run at once', async () => {
  const settings = await createEmptyDatabase();
  const results = await Promise.all(
    [1, 2].map(() => runScript('src/commands/migrate.ts', settings)),
  );
  expect(results.map(result => result.exitCode)).toEqual([0, 0]);
  expect(results.filter(result => result.stdout.includes('Applied'))).toHaveLength(1);
});

describe('activation-codes:create', () => {
  const createCodes = (...options) =>
    runScript('src/commands/createActivationCodes.ts', server.settings, options);

  it('prints one redeemable code a line', async () => {
    const { stdout } = await createCodes('--plan', 'yearly', '--count', '2');
    const { client } = await server.createUser({ isPro: false });
    const codes = stdout.trimEnd().split('\n');

    expect(codes).toHaveLength(2);
    for (const code of codes) {
      await client.post('/entitlement/redeem').send({ planId: 'yearly', code }).expect(200);
    }
  });

  it('prints its usage for an unknown plan', async () => {
    expect(await createCodes('--plan', 'weekly')).toMatchObject(failWith('--plan monthly|yearly'));
  });
});
