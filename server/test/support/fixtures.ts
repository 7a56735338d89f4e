import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { vi } from 'vitest';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Moves the clock of the test and of its in-process server. `afterEach` puts it back. */
export function advanceClock(milliseconds) {
  vi.setSystemTime(Date.now() + milliseconds);
}

/** A time in 2025, in the order of `second`. */
export function getTime(second) {
  return new Date(Date.UTC(2025, 0, 1, 0, 0, second)).toISOString();
}

const REQUIRED_FIELDS = {
  community: { name: '望京西园' },
  home: { mode: 'buy', communityId: 'community', price: 5_000_000, areaSqm: 89 },
  car: { brand: '比亚迪', series: '海豹', guidePrice: 180_000 },
  destination: { name: '公司', lat: 39.9, lng: 116.4 },
  commute: { communityId: 'community', destinationId: 'destination' },
  photo: { listingId: 'listing', position: 0, mimeType: 'image/jpeg' },
};

/** A change that creates a valid record. */
export function buildRecord(type, fields = {}, id = randomUUID()) {
  const createdAt = getTime(0);
  return {
    type,
    id,
    updatedAt: createdAt,
    fields: { createdAt, ...REQUIRED_FIELDS[type], ...fields },
  };
}

export function buildRecords(count, type, fields = {}) {
  return Array.from({ length: count }, () => buildRecord(type, fields));
}

export function buildEdit({ type, id }, fields, second = 1) {
  return { type, id, updatedAt: getTime(second), fields };
}

export function createImage({ width = 40, height = 30 } = {}) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

/** The calls that `client` can make on one workspace. */
export function bindWorkspace(client, workspaceId) {
  const sendPush = changes => client.put('/records').send({ workspaceId, changes });
  const sendPull = (since = 0) => client.get('/sync').query({ workspaceId, since });
  return {
    id: workspaceId,
    path: `/workspaces/${workspaceId}`,
    sendPush,
    sendPull,
    push: async (...changes) => (await sendPush(changes).expect(200)).body.results,
    pull: async (since = 0) => (await sendPull(since).expect(200)).body,
    async pullAll() {
      const records = [];
      for (let page = { cursor: 0, hasMore: true }; page.hasMore;) {
        page = (await sendPull(page.cursor).expect(200)).body;
        records.push(...page.records);
      }
      return records;
    },
    upload: (id, bytes) =>
      client.put(`/media/${id}`).query({ workspaceId }).type('image/jpeg').send(bytes),
    download: id => client.get(`/media/${id}`).query({ workspaceId }),
  };
}

/** Creates a workspace, and its owner unless one is given. */
export async function createWorkspace(server, user?) {
  const owner = user ?? (await server.createUser());
  const id = randomUUID();
  await owner.client.post('/workspaces').send({ id, name: '我们的家' }).expect(200);
  return { ...bindWorkspace(owner.client, id), owner };
}

export async function createInviteCode(workspace) {
  return (await workspace.owner.client.post(`${workspace.path}/invites`).expect(200)).body.code;
}

export async function addMember(server, workspace) {
  const member = await server.createUser();
  const code = await createInviteCode(workspace);
  await member.client.post('/workspaces/join').send({ code }).expect(200);
  return member;
}

/** A supertest assertion on an error response. */
export function matchError(status, code) {
  return response => {
    if (response.status !== status || response.body.code !== code) {
      throw new Error(`Expected ${status} ${code}, received ${response.status} ${response.text}`);
    }
  };
}
