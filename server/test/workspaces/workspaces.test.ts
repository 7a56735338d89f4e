import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { createImage, createInviteCode, createWorkspace, matchError } from '../support/fixtures';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const postWorkspace = (user, id = randomUUID(), name = '看房') =>
  user.client.post('/workspaces').send({ id, name });
const list = async user => (await user.client.get('/workspaces').expect(200)).body.workspaces;

it("lists only the caller's workspaces", async () => {
  await createWorkspace(server);
  const { id, owner } = await createWorkspace(server);
  expect(await list(owner)).toMatchObject([
    { id, name: '我们的家', ownerId: owner.id, isShared: false },
  ]);
});

it('returns the same workspace when its owner repeats the call', async () => {
  const { id, owner } = await createWorkspace(server);
  const { body } = await postWorkspace(owner, id, 'Another name').expect(200);
  expect(await list(owner)).toEqual([body]);
});

it("refuses the id of another account's workspace", async () => {
  const { id } = await createWorkspace(server);
  await postWorkspace(await server.createUser(), id).expect(matchError(409, 'workspaceIdTaken'));
});

it('renames a workspace', async () => {
  const workspace = await createWorkspace(server);
  await workspace.owner.client.patch(workspace.path).send({ name: ' 换车计划 🚗 ' }).expect(200);
  expect(await list(workspace.owner)).toMatchObject([{ name: '换车计划 🚗' }]);
});

it.each([
  ['40 characters', 200, '家'.repeat(40)],
  ['41 characters', 400, '家'.repeat(41)],
  ['only spaces', 400, '  '],
  ['a null character', 400, 'a\u0000'],
])('answers a name of %s with %i', async (_description, status, name) => {
  await postWorkspace(await server.createUser(), randomUUID(), name).expect(status);
});

it('tells a deleted workspace from an unknown one', async () => {
  const workspace = await createWorkspace(server);
  const { client } = workspace.owner;
  await client.delete(workspace.path).expect(204);
  await workspace.sendPull().expect(matchError(404, 'workspaceDeleted'));
  await client.delete(`/workspaces/${randomUUID()}`).expect(matchError(404, 'workspaceNotFound'));
});

it('deletes the photo files with the workspace', async () => {
  const workspace = await createWorkspace(server);
  await workspace.upload('photo', await createImage().jpeg().toBuffer()).expect(204);
  await workspace.owner.client.delete(workspace.path).expect(204);
  expect(existsSync(path.join(server.config.mediaDirectory, workspace.id))).toBe(false);
});

it('gives a workspace that is created again a new epoch', async () => {
  const workspace = await createWorkspace(server);
  const { epoch } = await workspace.pull();
  await workspace.owner.client.delete(workspace.path).expect(204);
  await postWorkspace(workspace.owner, workspace.id).expect(200);
  expect((await workspace.pull()).epoch).not.toBe(epoch);
});

it('creates 20 workspaces for an account and refuses the 21st, also in parallel', async () => {
  const user = await server.createUser();
  const responses = await Promise.all(Array.from({ length: 21 }, () => postWorkspace(user)));
  const refusals = responses.filter(response => response.status !== 200);
  expect(refusals.map(response => response.body.code)).toEqual(['workspaceLimitReached']);
});

it('counts joined workspaces towards the limit of an account', async () => {
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 20 }, () => postWorkspace(user).expect(200)));
  const code = await createInviteCode(await createWorkspace(server));
  await user.client
    .post('/workspaces/join')
    .send({ code })
    .expect(matchError(409, 'workspaceLimitReached'));
});
