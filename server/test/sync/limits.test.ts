import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../../common/limits';
import {
  buildEdit,
  buildRecord,
  buildRecords,
  createWorkspace,
  getTime,
  matchError,
} from '../support/fixtures';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const listErrorCodes = results => results.flatMap(result => result.error?.code ?? []);

describe('a push', () => {
  it('has at most 500 changes', async () => {
    const workspace = await createWorkspace(server);
    await workspace.sendPush(buildRecords(500, 'car')).expect(200);
    const response = await workspace.sendPush(buildRecords(501, 'car')).expect(400);
    expect(response.body.message).toContain('500');
  });

  it('has at most 2 MB', async () => {
    const { id, owner } = await createWorkspace(server);
    const body = JSON.stringify({ workspaceId: id, changes: [] });
    const pushBytes = byteCount =>
      owner.client.put('/records').type('json').send(body.padEnd(byteCount));
    await pushBytes(LIMITS.pushBytes).expect(200);
    await pushBytes(LIMITS.pushBytes + 1).expect(matchError(413, 'payloadTooLarge'));
  });
});

it('stores notes of 10,000 characters and refuses longer ones', async () => {
  const workspace = await createWorkspace(server);
  const cars = [10_000, 10_001].map(length => buildRecord('car', { notes: '好'.repeat(length) }));
  expect(await workspace.push(...cars)).toMatchObject([
    { record: {} },
    { error: { code: 'invalidFields' } },
  ]);
});

describe('listings', () => {
  async function createWorkspaceWithOneSlot() {
    const workspace = await createWorkspace(server);
    await server.database
      .updateTable('workspaces')
      .set({ listingCount: LIMITS.listingsPerWorkspace - 1 })
      .where('id', '=', workspace.id)
      .execute();
    return workspace;
  }

  it('stores the 50,000th and refuses the next', async () => {
    const workspace = await createWorkspaceWithOneSlot();
    expect(listErrorCodes(await workspace.push(buildRecord('home')))).toEqual([]);
    expect(listErrorCodes(await workspace.push(buildRecord('car')))).toEqual([
      'listingLimitReached',
    ]);
  });

  it('can be edited at the limit', async () => {
    const workspace = await createWorkspaceWithOneSlot();
    const car = buildRecord('car');
    await workspace.push(car);
    expect(listErrorCodes(await workspace.push(buildEdit(car, { colour: '白' })))).toEqual([]);
  });

  it('makes room when one is deleted', async () => {
    const workspace = await createWorkspaceWithOneSlot();
    const car = buildRecord('car');
    await workspace.push(car);
    await workspace.push(buildEdit(car, { deletedAt: getTime(1) }));
    expect(listErrorCodes(await workspace.push(buildRecord('car')))).toEqual([]);
  });
});

describe('destinations', () => {
  it('stores the 10th and refuses the next', async () => {
    const workspace = await createWorkspace(server);
    await workspace.push(...buildRecords(9, 'destination'));
    const results = await workspace.push(...buildRecords(2, 'destination'));
    expect(listErrorCodes(results)).toEqual(['destinationLimitReached']);
  });

  it('counts a restored one', async () => {
    const workspace = await createWorkspace(server);
    const deleted = buildRecord('destination', { deletedAt: getTime(0) });
    await workspace.push(deleted, ...buildRecords(10, 'destination'));
    const results = await workspace.push(buildEdit(deleted, { deletedAt: null }));
    expect(listErrorCodes(results)).toEqual(['destinationLimitReached']);
  });
});

describe('photos of a listing', () => {
  it('stores the 30th and refuses the next', async () => {
    const workspace = await createWorkspace(server);
    await workspace.push(...buildRecords(29, 'photo'));
    const otherPhoto = buildRecord('photo', { listingId: 'other' });
    const results = await workspace.push(...buildRecords(2, 'photo'), otherPhoto);
    expect(listErrorCodes(results)).toEqual(['photoLimitReached']);
  });

  it('counts a restored one', async () => {
    const workspace = await createWorkspace(server);
    const deleted = buildRecord('photo', { deletedAt: getTime(0) });
    await workspace.push(deleted, ...buildRecords(30, 'photo'));
    const results = await workspace.push(buildEdit(deleted, { deletedAt: null }));
    expect(listErrorCodes(results)).toEqual(['photoLimitReached']);
  });
});
