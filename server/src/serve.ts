import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type { ServerConfig } from './config';
import type { ServerDependencies } from './context';
import { purgePeriodically } from './purge/purge';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;
// Longer than the 60 s of common proxies, so that one never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Serves `app` until SIGTERM or SIGINT, then finishes the requests in flight and resolves. */
export async function serve(
  app: Express,
  config: ServerConfig,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database, logger } = dependencies;
  await mkdir(config.mediaDirectory, { recursive: true });
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  const server = app.listen(config.port, config.host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  const { address, port } = server.address() as AddressInfo;
  logger.info({ host: address, port }, 'Listening');

  const purgeController = new AbortController();
  const purgeLoop = purgePeriodically({ config, database }, logger, purgeController.signal);

  await shutdownSignal;
  logger.info('Shutting down');
  purgeController.abort();
  server.close();
  // close() leaves open the keep-alive connections that become idle after it.
  setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([once(server, 'close'), purgeLoop]);
}
