import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { buildEdit, buildRecord, createWorkspace, matchError } from '../support/fixtures';
import { runScript } from '../support/runScript';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { databaseUrl, mediaDirectory } = server.config;
const dumpPath = path.join(mediaDirectory, 'backup.dump');
const runProgram = promisify(execFile);

// The commands of docs/server.md.
const backUpDatabase = () =>
  runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
const restoreDatabase = () =>
  runProgram('pg_restore', [
    '--clean',
    '--if-exists',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dumpPath,
  ]);

it('changes the epoch when a dump is restored', async () => {
  const workspace = await createWorkspace(server);
  const { epoch } = await workspace.pull();
  await backUpDatabase();
  await restoreDatabase();
  expect((await workspace.pull()).epoch).not.toBe(epoch);
});

it('changes the epoch with the epoch:rotate command', async () => {
  const workspace = await createWorkspace(server);
  const { epoch } = await workspace.pull();
  await runScript('src/commands/rotateEpoch.ts', server.settings);
  expect((await workspace.pull()).epoch).not.toBe(epoch);
});

it('is refilled by a device that pushes all it holds', async () => {
  const workspace = await createWorkspace(server);
  const [home, car] = [buildRecord('home'), buildRecord('car')];
  await workspace.push(home, car);
  await backUpDatabase();
  const { updatedAt: purgedAt } = buildEdit(car, {});
  await workspace.push(
    buildEdit(home, { price: 4_800_000 }),
    buildEdit(car, { purgedAt }),
    buildRecord('community'),
  );
  const deviceRecords = await workspace.pullAll();

  await restoreDatabase();
  await workspace.push(...deviceRecords);

  expect(await workspace.pullAll()).toEqual(deviceRecords);
});

it('lets the owner create a workspace again that the backup lacks', async () => {
  const owner = await server.createUser();
  await backUpDatabase();
  const workspace = await createWorkspace(server, owner);

  await restoreDatabase();

  await workspace.sendPull().expect(matchError(404, 'workspaceNotFound'));
  await owner.client.post('/workspaces').send({ id: workspace.id, name: '看房' }).expect(200);
});
