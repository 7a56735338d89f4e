import path from 'node:path';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express, { type Express } from 'express';
import { createApp, createContext } from '../src/app';
import { runCommand } from '../src/commands/runCommand';
import type { ServerConfig } from '../src/config';
import type { ServerDependencies } from '../src/context';
import { withDatabase, type Database } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrator';
import { createRouter } from '../src/http/createRouter';
import { createErrorHandler } from '../src/http/errorHandler';
import { createLogger } from '../src/logger';
import { createMapServices } from '../src/mapServices';
import { serve } from '../src/serve';
import { loadDevConfig } from './devConfig';
import { createDevRoutes } from './devRoutes';
import { FakeMailer } from './FakeMailer';
import { FAKE_MAP_SERVICES } from './fakeMapServices';
import { createLocalDatabase, throwSetupError } from './localDatabase';
import { createTemporaryStorage, type ServerStorage } from './temporaryStorage';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const mailer = new FakeMailer(mail => console.log(`Mail to ${mail.to}: ${mail.subject}`));

async function openPersistentStorage(): Promise<ServerStorage> {
  const { DATABASE_URL, DATABASE_NAME = 'zhuxing_dev', MEDIA_DIRECTORY } = process.env;
  return {
    databaseUrl: DATABASE_URL || (await createLocalDatabase(DATABASE_NAME)),
    mediaDirectory: MEDIA_DIRECTORY || path.join(__dirname, '../.data', DATABASE_NAME),
    release: async () => {},
  };
}

function createDevApp(config: ServerConfig, dependencies: ServerDependencies): Express {
  return express()
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'], maxAge: 600 }))
    .use(createRouter(createDevRoutes(mailer), createContext(config, dependencies)))
    .use(createApp(config, dependencies))
    .use(createErrorHandler(dependencies.logger));
}

async function runServer(config: ServerConfig, database: Database): Promise<void> {
  await migrateDatabase(database).catch(throwSetupError);
  const dependencies: ServerDependencies = {
    database,
    logger: createLogger(config.logLevel),
    mailer,
    ...(config.mapDataDirectory ? createMapServices(database, config) : FAKE_MAP_SERVICES),
  };
  await serve(createDevApp(config, dependencies), config, dependencies);
}

runCommand(async () => {
  const { values: options } = parseArgs({ options: { temporary: { type: 'boolean' } } });
  const storage = options.temporary
    ? await createTemporaryStorage()
    : await openPersistentStorage();
  try {
    const config = loadDevConfig(storage, process.env);
    await withDatabase(config.databaseUrl, database => runServer(config, database));
  } finally {
    await storage.release();
  }
});
