import { loadConfig, type Environment, type ServerConfig } from '../src/config';
import type { ServerStorage } from './temporaryStorage';

/** The production settings, with `storage` and without the need for a mail server. */
export function loadDevConfig(storage: ServerStorage, environment: Environment): ServerConfig {
  const config = loadConfig({
    ...environment,
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    // FakeMailer reads neither.
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'zhuxing@example.test',
  });
  // Every local browser and test signs in from the one loopback address.
  const signInByAddress = { ...config.rateLimits.signInByAddress, requestCount: 10_000 };
  return { ...config, rateLimits: { ...config.rateLimits, signInByAddress } };
}
