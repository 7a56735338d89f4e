import { randomUUID } from 'node:crypto';

import range from 'lodash/range';

import { LIMITS } from '../../../common/limits';
import { createApiClient } from '../../../src/services/api/client';
import {
  createSession,
  generateEmail,
  PNG_BYTES,
  startRealServer,
} from '../../testing/sync/testServers';
import { InMemoryServer } from '../InMemoryServer';

const EARLY = '2026-01-01T00:00:00.000Z';
const LATE = '2026-01-02T00:00:00.000Z';
const CAR_FIELDS = { createdAt: EARLY, brand: '大众', series: '帕萨特', guidePrice: 200_000 };

const changeCar = (fields, updatedAt = LATE, id = 'car') => ({
  type: 'car',
  id,
  updatedAt,
  fields,
});
const createCar = (id = 'car', fields = {}) => changeCar({ ...CAR_FIELDS, ...fields }, EARLY, id);
const expectRefusal = (request, status, code) =>
  expect(request).rejects.toMatchObject({ status, code });

describe.each([
  ['the in-memory server', async () => new InMemoryServer()],
  ['the real server', startRealServer],
])('%s', (_name, startServer) => {
  let server;
  beforeAll(async () => {
    server = await startServer();
  }, 180_000);
  afterAll(() => server?.stop?.());

  function createClient(token?: string) {
    const hooks = { getToken: () => token, onUnauthenticated() {}, onProRequired() {} };
    return createApiClient({ baseUrl: '', transport: server.transport }, hooks);
  }

  /** A signed-in caller whose calls name `workspaceId`. */
  async function createCaller(workspaceId: string = randomUUID(), isPro = true) {
    const { token, account } = await createSession(server, { isPro });
    const client = createClient(token);
    const params = { workspaceId };
    return {
      ...account,
      client,
      workspaceId,
      path: `/workspaces/${workspaceId}`,
      create: async () =>
        (await client.post('/workspaces', { id: workspaceId, name: 'Home' })).data,
      push: async (...changes) => (await client.put('/records', { workspaceId, changes })).data,
      pull: async (since = 0) =>
        (await client.get('/sync', { params: { workspaceId, since } })).data,
      upload: bytes =>
        client.put('/media/photo', bytes.slice().buffer, {
          params,
          headers: { 'Content-Type': 'image/png' },
        }),
      download: () => client.get('/media/photo', { params, responseType: 'arraybuffer' }),
    };
  }

  async function createOwner() {
    const owner = await createCaller();
    await owner.create();
    return owner;
  }

  async function addMember(owner) {
    const member = await createCaller(owner.workspaceId);
    const { data: invite } = await owner.client.post(`${owner.path}/invites`);
    await member.client.post('/workspaces/join', { code: invite.code });
    return { ...member, code: invite.code };
  }

  describe('accounts', () => {
    it('exchanges a mailed code for a token once', async () => {
      const client = createClient();
      const email = generateEmail();
      await client.post('/auth/request', { email });
      const { code } = (await client.get('/dev/mail', { params: { email } })).data.mail;
      const { data } = await client.post('/auth/verify', { email, code });
      expect((await createClient(data.token).get('/account')).data.email).toBe(email);
      await expectRefusal(client.post('/auth/verify', { email, code }), 401, 'invalidSignInCode');
    });

    it('revokes the token at sign-out', async () => {
      const { client } = await createCaller();
      await client.post('/auth/sign-out');
      await expectRefusal(client.get('/account'), 401, 'unauthenticated');
    });

    it('grants Pro for an activation code once', async () => {
      const { client } = await createCaller(undefined, false);
      const { code } = (await client.post('/dev/activation-codes', { planId: 'yearly' })).data;
      const redeemCode = () => client.post('/entitlement/redeem', { planId: 'yearly', code });
      expect((await redeemCode()).data.isPro).toBe(true);
      await expectRefusal(redeemCode(), 409, 'activationCodeUsed');
    });

    it('refuses sync after a lapse, and still lists workspaces', async () => {
      const owner = await createOwner();
      await owner.client.post('/dev/pro', { email: owner.email, isPro: false });
      await expectRefusal(owner.pull(), 402, 'proRequired');
      expect((await owner.client.get('/workspaces')).data.workspaces).toHaveLength(1);
    });

    it("hands a deleted account's shared workspace to a member", async () => {
      const owner = await createOwner();
      const member = await addMember(owner);
      await owner.client.delete('/account');
      expect((await member.client.get('/workspaces')).data.workspaces).toMatchObject([
        { ownerId: member.id, memberCount: 1 },
      ]);
    });
  });

  describe('workspaces', () => {
    it('repeats a creation for the owner only', async () => {
      const owner = await createCaller();
      expect(await owner.create()).toEqual(await owner.create());
      await expectRefusal(
        (await createCaller(owner.workspaceId)).create(),
        409,
        'workspaceIdTaken',
      );
    });

    it('accepts an invite code once', async () => {
      const { code } = await addMember(await createOwner());
      const { client } = await createCaller();
      await expectRefusal(client.post('/workspaces/join', { code }), 422, 'invalidInviteCode');
    });

    it('lists members in the order that they joined', async () => {
      const owner = await createOwner();
      const member = await addMember(owner);
      expect((await member.client.get(`${owner.path}/members`)).data.members).toMatchObject([
        { accountId: owner.id, email: owner.email, isOwner: true },
        { accountId: member.id, email: member.email, isOwner: false },
      ]);
    });

    it('lets only the owner rename, invite and delete', async () => {
      const { client, path } = await addMember(await createOwner());
      await expectRefusal(client.patch(path, { name: 'Mine' }), 403, 'notOwner');
      await expectRefusal(client.post(`${path}/invites`), 403, 'notOwner');
      await expectRefusal(client.delete(path), 403, 'notOwner');
    });

    it('lets a member leave, but not the owner', async () => {
      const owner = await createOwner();
      const member = await addMember(owner);
      await member.client.post(`${owner.path}/leave`);
      await expectRefusal(member.pull(), 403, 'notMember');
      await expectRefusal(owner.client.post(`${owner.path}/leave`), 409, 'ownerCannotLeave');
    });

    it('refuses the pushes of a removed member', async () => {
      const owner = await createOwner();
      const member = await addMember(owner);
      await owner.client.delete(`${owner.path}/members/${member.id}`);
      await expectRefusal(member.push(createCar()), 403, 'notMember');
    });

    it('tells a deleted workspace from an unknown one', async () => {
      const owner = await createOwner();
      await owner.client.delete(owner.path);
      await expectRefusal(owner.pull(), 404, 'workspaceDeleted');
      await expectRefusal((await createCaller()).pull(), 404, 'workspaceNotFound');
    });
  });

  describe('records', () => {
    it('answers a change with the winner of each field', async () => {
      const { push } = await createOwner();
      await push(createCar(), changeCar({ notes: 'late' }));
      const { results } = await push(changeCar({ notes: 'early', colour: 'red' }, EARLY));
      expect(results[0].record).toMatchObject({
        fields: { notes: 'late', colour: 'red' },
        updatedAt: LATE,
        fieldUpdatedAt: { colour: EARLY },
      });
    });

    it('gives a repeated push no new revision', async () => {
      const { push } = await createOwner();
      expect((await push(createCar())).results).toEqual((await push(createCar())).results);
    });

    it('refuses invalid and future changes without blocking the rest', async () => {
      const { push } = await createOwner();
      const { results } = await push(
        createCar('invalid', { guidePrice: -1 }),
        changeCar(CAR_FIELDS, '2999-01-01T00:00:00.000Z', 'future'),
        createCar(),
      );
      expect(results).toMatchObject([
        {
          error: { code: 'invalidFields', issues: [{ field: 'guidePrice', code: 'notPositive' }] },
        },
        { error: { code: 'clockAhead' } },
        { record: { id: 'car', revision: 1 } },
      ]);
    });

    it('returns what changed after a revision, in revision order', async () => {
      const { push, pull } = await createOwner();
      await push(createCar('a'), createCar('b'), createCar('c'));
      await push(changeCar({ notes: 'edited' }, LATE, 'a'));
      expect(await pull(2)).toMatchObject({
        records: [{ id: 'c' }, { id: 'a' }],
        cursor: 4,
        hasMore: false,
      });
    });

    it('reports one epoch in pushes and pulls', async () => {
      const { push, pull } = await createOwner();
      expect((await push(createCar())).epoch).toBe((await pull()).epoch);
    });

    it('ends a page at the record limit', async () => {
      const { push, pull } = await createOwner();
      for (const prefix of ['a', 'b']) {
        await push(...range(500).map(index => createCar(prefix + index)));
      }
      await push(createCar());
      expect(await pull()).toMatchObject({ cursor: LIMITS.pullRecordCount, hasMore: true });
    });

    it('refuses a push with too many changes', async () => {
      const { push } = await createOwner();
      const changes = range(LIMITS.pushChangeCount + 1).map(index => createCar(`car${index}`));
      await expectRefusal(push(...changes), 400, 'invalidRequest');
    });

    it('answers an edit of a purged record with its tombstone', async () => {
      const { push } = await createOwner();
      await push(createCar());
      await push(changeCar({ purgedAt: EARLY }, EARLY));
      const { results } = await push(changeCar({ notes: 'too late' }));
      expect(results[0].record.fields).toEqual({
        createdAt: EARLY,
        deletedAt: EARLY,
        purgedAt: EARLY,
      });
    });
  });

  describe('media', () => {
    it("serves a member's upload to members only", async () => {
      const owner = await createOwner();
      await (await addMember(owner)).upload(PNG_BYTES);
      expect((await owner.download()).headers['content-type']).toBe('image/png');
      await expectRefusal((await createCaller(owner.workspaceId)).download(), 403, 'notMember');
    });

    it('refuses bytes that are not an image', async () => {
      const { upload } = await createOwner();
      await expectRefusal(upload(Uint8Array.of(1, 2, 3)), 415, 'invalidImage');
    });

    it('erases a photo when its listing is purged', async () => {
      const { push, upload, download } = await createOwner();
      await upload(PNG_BYTES);
      const fields = { createdAt: EARLY, listingId: 'car', position: 0, mimeType: 'image/png' };
      await push(createCar(), { type: 'photo', id: 'photo', updatedAt: EARLY, fields });
      await push(changeCar({ purgedAt: LATE }));
      await expectRefusal(download(), 404, 'mediaNotFound');
    });
  });
});
