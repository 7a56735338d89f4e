import { createApp } from './app';
import { createSmtpMailer } from './auth/mailer';
import { runCommand } from './commands/runCommand';
import { loadConfig } from './config';
import type { ServerDependencies } from './context';
import { withDatabase, type Database } from './db/database';
import { listPendingMigrations } from './db/migrator';
import { createLogger } from './logger';
import { createMapServices } from './mapServices';
import { serve } from './serve';

async function verifyDatabase(database: Database): Promise<void> {
  const pendingMigrations = await listPendingMigrations(database).catch(error => {
    throw new Error(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`);
  });
  if (pendingMigrations.length > 0) {
    throw new Error(`Run "npm run migrate" first. Pending: ${pendingMigrations.join(', ')}`);
  }
}

runCommand(async () => {
  const config = loadConfig(process.env);
  await withDatabase(config.databaseUrl, async database => {
    await verifyDatabase(database);
    const dependencies: ServerDependencies = {
      database,
      logger: createLogger(config.logLevel),
      mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
      ...createMapServices(database, config),
    };
    await serve(createApp(config, dependencies), config, dependencies);
  });
});
