import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/db/database';
import { startDatabaseProxy } from '../support/databaseProxy';
import { buildRecords, createWorkspace, matchError } from '../support/fixtures';
import { interruptWrite } from '../support/interruptWrite';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const UNAVAILABLE = matchError(503, 'databaseUnavailable');

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(server.config.databaseUrl);
  const database = createDatabase(proxy.url);
  onTestFinished(async () => {
    await database.destroy();
    proxy.stop();
  });
  const copy = await server.startCopy({ dependencies: { database } });
  return { proxy, client: copy.client, workspace: await createWorkspace(copy) };
}

/** Ends the blocked backend with the error that a fast shutdown of PostgreSQL sends. */
function terminateWaitingBackend() {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);
}

it('answers 503 while PostgreSQL is down, and recovers without a restart', async () => {
  const { proxy, client } = await startServerBehindProxy();
  proxy.stop();
  await client.get('/health').expect(UNAVAILABLE);
  await proxy.start();
  await client.get('/health').expect(200);
});

it('does not answer a valid token with 401 while PostgreSQL is down', async () => {
  const { proxy, workspace } = await startServerBehindProxy();
  proxy.stop();
  await workspace.sendPull().expect(UNAVAILABLE);
});

it('answers 503 to a push whose connection is cut, and stores the retry once', async () => {
  const { proxy, workspace } = await startServerBehindProxy();
  const cars = buildRecords(10, 'car');

  UNAVAILABLE(
    await interruptWrite(server.database, 'workspaces', () => workspace.sendPush(cars), proxy.stop),
  );

  await proxy.start();
  await workspace.push(...cars);
  expect(await workspace.pull()).toMatchObject({ records: { length: 10 }, cursor: 10 });
});

it('answers 503 to a push that a shutdown terminates, and stores none of it', async () => {
  const { workspace } = await startServerBehindProxy();
  const sendPush = () => workspace.sendPush(buildRecords(10, 'car'));

  UNAVAILABLE(
    await interruptWrite(server.database, 'workspaces', sendPush, terminateWaitingBackend),
  );

  expect(await workspace.pullAll()).toEqual([]);
});
