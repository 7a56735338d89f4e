import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { FakeMailer } from '../../dev/FakeMailer';
import { createTemporaryStorage } from '../../dev/temporaryStorage';
import { setPro } from '../../dev/testAccounts';
import { createApp } from '../../src/app';
import { signIn } from '../../src/auth/signIn';
import { loadConfig } from '../../src/config';
import { createDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrator';
import { createLogger } from '../../src/logger';
import { createMapServices } from '../../src/mapServices';

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

/** A supertest agent that sends `token`. */
export function createClient(url, token?) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

/**
 * Starts the app on loopback with its own database and media directory. Call it at the top level
 * of a test file, with `await`; it is stopped after the file's tests.
 */
export async function startTestServer(overrides = {}) {
  const storage = await createTemporaryStorage();
  const database = createDatabase(storage.databaseUrl);
  await migrateDatabase(database);

  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const mailer = new FakeMailer();
  const settings = {
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'zhuxing@example.test',
  };
  const httpServers = [];

  /** Starts another copy of the app on the same storage, with other settings or dependencies. */
  async function startCopy(copyOverrides = {}) {
    const config = { ...loadConfig(settings), ...overrides.config, ...copyOverrides.config };
    const dependencies = {
      database,
      logger,
      mailer,
      ...createMapServices(database, config),
      ...overrides.dependencies,
      ...copyOverrides.dependencies,
    };
    const httpServer = createApp(config, dependencies).listen(0, '127.0.0.1');
    httpServers.push(httpServer);
    await once(httpServer, 'listening');
    const url = `http://127.0.0.1:${httpServer.address().port}`;

    /** Creates a signed-in account. Its `client` sends the token. */
    async function createUser({ isPro = true, email = generateEmail() } = {}) {
      if (isPro) await setPro(database, email, true);
      const { token, account } = await signIn(database, email);
      return { ...account, token, client: createClient(url, token) };
    }

    return { url, config, dependencies, client: createClient(url), createUser };
  }

  afterAll(async () => {
    for (const httpServer of httpServers) httpServer.close().closeAllConnections();
    await database.destroy();
    await storage.release();
  });

  return { ...(await startCopy()), database, mailer, logLines, settings, startCopy };
}
