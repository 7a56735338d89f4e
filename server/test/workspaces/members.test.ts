import { describe, expect, it } from 'vitest';
import {
  addMember,
  advanceClock,
  bindWorkspace,
  buildRecord,
  createInviteCode,
  createWorkspace,
  DAY_MS,
  matchError,
} from '../support/fixtures';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const joinWorkspace = (user, code) => user.client.post('/workspaces/join').send({ code });
const INVALID_CODE = matchError(422, 'invalidInviteCode');

describe('invites', () => {
  it('shares the records with the account that joins', async () => {
    const workspace = await createWorkspace(server);
    await workspace.push(buildRecord('home'));
    const member = await server.createUser();

    const { body } = await joinWorkspace(member, await createInviteCode(workspace)).expect(200);

    expect(body).toMatchObject({ id: workspace.id, isShared: true });
    expect(await bindWorkspace(member.client, workspace.id).pullAll()).toHaveLength(1);
  });

  it('admits one account with a code, also in parallel', async () => {
    const code = await createInviteCode(await createWorkspace(server));
    const users = await Promise.all([1, 2, 3].map(() => server.createUser()));
    const responses = await Promise.all(users.map(user => joinWorkspace(user, code)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 422, 422]);
  });

  it('refuses a code after 7 days', async () => {
    const code = await createInviteCode(await createWorkspace(server));
    advanceClock(7.1 * DAY_MS);
    await joinWorkspace(await server.createUser(), code).expect(INVALID_CODE);
  });

  it('keeps a code that a current member enters', async () => {
    const workspace = await createWorkspace(server);
    const code = await createInviteCode(workspace);
    await joinWorkspace(workspace.owner, code).expect(200);
    await joinWorkspace(await server.createUser(), code).expect(200);
  });

  it('admits a 10th member and refuses an 11th, also in parallel', async () => {
    const workspace = await createWorkspace(server);
    const codes = await Promise.all(Array.from({ length: 10 }, () => createInviteCode(workspace)));
    const responses = await Promise.all(
      codes.map(async code => joinWorkspace(await server.createUser(), code)),
    );
    const refusals = responses.filter(response => response.status !== 200);
    expect(refusals.map(response => response.body.code)).toEqual(['memberLimitReached']);
  });
});

describe('members', () => {
  it('lists the members in the order that they joined', async () => {
    const workspace = await createWorkspace(server);
    const member = await addMember(server, workspace);
    const { body } = await member.client.get(`${workspace.path}/members`).expect(200);
    expect(body.members).toMatchObject([
      { email: workspace.owner.email, isOwner: true },
      { email: member.email, isOwner: false },
    ]);
  });

  it('ends the access of a member who leaves', async () => {
    const workspace = await createWorkspace(server);
    const member = await addMember(server, workspace);
    await member.client.post(`${workspace.path}/leave`).expect(204);
    await bindWorkspace(member.client, workspace.id)
      .sendPull()
      .expect(matchError(403, 'notMember'));
  });

  it('ends the access of a member who is removed', async () => {
    const workspace = await createWorkspace(server);
    const member = await addMember(server, workspace);
    await workspace.owner.client.delete(`${workspace.path}/members/${member.id}`).expect(204);
    await bindWorkspace(member.client, workspace.id)
      .sendPush([])
      .expect(matchError(403, 'notMember'));
  });

  it('does not let a removed member return with an earlier code', async () => {
    const workspace = await createWorkspace(server);
    const member = await addMember(server, workspace);
    const code = await createInviteCode(workspace);
    await workspace.owner.client.delete(`${workspace.path}/members/${member.id}`).expect(204);
    await joinWorkspace(member, code).expect(INVALID_CODE);
  });

  it('does not let the owner remove themselves', async () => {
    const { owner, path } = await createWorkspace(server);
    await owner.client
      .delete(`${path}/members/${owner.id}`)
      .expect(matchError(409, 'ownerCannotLeave'));
  });
});
