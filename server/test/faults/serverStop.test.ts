import { expect, it, onTestFinished, vi } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess';
import { bindWorkspace, buildRecords, createImage, createWorkspace } from '../support/fixtures';
import { interruptWrite } from '../support/interruptWrite';
import { createClient, startTestServer } from '../support/testServer';

// The in-process server shares the storage, and stands for the one that is started afterwards.
const server = await startTestServer();

async function prepareProcess() {
  const serverProcess = await startServerProcess(server.settings);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  const workspace = await createWorkspace(server);
  const client = createClient(serverProcess.url, workspace.owner.token);
  return { serverProcess, workspace, processWorkspace: bindWorkspace(client, workspace.id) };
}

it('stores none of a push that is killed before its commit, and all of the retry', async () => {
  const { serverProcess, workspace, processWorkspace } = await prepareProcess();
  const cars = buildRecords(100, 'car');

  // A push updates the workspace's revision after it has inserted the records.
  await interruptWrite(
    server.database,
    'workspaces',
    () => processWorkspace.sendPush(cars),
    () => serverProcess.stop('SIGKILL'),
  );

  expect(await workspace.pullAll()).toEqual([]);
  await workspace.push(...cars);
  expect(await workspace.pull()).toMatchObject({ records: { length: 100 }, cursor: 100 });
});

it('keeps the stored image whole when an upload is killed, and accepts the retry', async () => {
  const { serverProcess, workspace, processWorkspace } = await prepareProcess();
  await workspace.upload('photo', await createImage().jpeg().toBuffer()).expect(204);
  const { body: storedBytes } = await workspace.download('photo');
  const newImage = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();

  await interruptWrite(
    server.database,
    'media',
    () => processWorkspace.upload('photo', newImage),
    () => serverProcess.stop('SIGKILL'),
  );

  expect((await workspace.download('photo')).body).toEqual(storedBytes);
  await workspace.upload('photo', newImage).expect(204);
});

it('finishes the push in flight after SIGTERM, then exits with 0', async () => {
  const { serverProcess, processWorkspace } = await prepareProcess();
  const isRefusingConnections = () =>
    createClient(serverProcess.url)
      .get('/health')
      .then(
        () => false,
        () => true,
      );
  let exitCode;

  const response = await interruptWrite(
    server.database,
    'workspaces',
    () => processWorkspace.sendPush(buildRecords(1, 'car')),
    async () => {
      exitCode = serverProcess.stop('SIGTERM');
      await vi.waitUntil(isRefusingConnections, { timeout: 60_000 });
    },
  );

  expect([response.status, await exitCode]).toEqual([200, 0]);
});
