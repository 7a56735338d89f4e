import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { readDatabaseText } from '../support/databaseText';
import {
  addMember,
  bindWorkspace,
  buildRecord,
  createImage,
  createWorkspace,
} from '../support/fixtures';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const deleteAccount = user => user.client.delete('/account').expect(204);

it('leaves nothing of the account in the database', async () => {
  const workspace = await createWorkspace(server);
  const { id, email } = workspace.owner;
  await workspace.push(buildRecord('home', { notes: '只有本人知道的备注' }));
  await server.client.post('/auth/request').send({ email }).expect(204);

  await deleteAccount(workspace.owner);

  expect(await readDatabaseText(server.database)).not.toMatch(new RegExp(`${id}|${email}|备注`));
});

it('deletes the photo files of an unshared workspace', async () => {
  const workspace = await createWorkspace(server);
  await workspace.upload('photo', await createImage().jpeg().toBuffer()).expect(204);
  await deleteAccount(workspace.owner);
  expect(existsSync(path.join(server.config.mediaDirectory, workspace.id))).toBe(false);
});

it('signs out every device', async () => {
  const phone = await server.createUser();
  const tablet = await server.createUser({ email: phone.email });
  await deleteAccount(phone);
  await tablet.client.get('/account').expect(401);
});

it('hands a shared workspace, with its records, to the earliest other member', async () => {
  const workspace = await createWorkspace(server);
  const firstMember = await addMember(server, workspace);
  await addMember(server, workspace);
  await workspace.push(buildRecord('car'));

  await deleteAccount(workspace.owner);

  const { body } = await firstMember.client.get('/workspaces').expect(200);
  expect(body.workspaces).toMatchObject([{ ownerId: firstMember.id, memberCount: 2 }]);
  expect(await bindWorkspace(firstMember.client, workspace.id).pullAll()).toHaveLength(1);
});

it("removes a member and leaves the owner's workspace", async () => {
  const workspace = await createWorkspace(server);
  await deleteAccount(await addMember(server, workspace));
  const { body } = await workspace.owner.client.get('/workspaces').expect(200);
  expect(body.workspaces).toMatchObject([{ id: workspace.id, isShared: false }]);
});

it('deletes the workspace when its owner and its member delete their accounts at once', async () => {
  const workspace = await createWorkspace(server);
  const member = await addMember(server, workspace);
  await Promise.all([deleteAccount(workspace.owner), deleteAccount(member)]);

  const { client } = await server.createUser();
  await bindWorkspace(client, workspace.id).sendPull().expect(404);
});
