import { existsSync } from 'node:fs';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { purgeExpiredData } from '../../src/purge/purge';
import { readDatabaseText } from '../support/databaseText';
import {
  advanceClock,
  buildEdit,
  buildRecord,
  buildRecords,
  createImage,
  createWorkspace,
  DAY_MS,
  getTime,
} from '../support/fixtures';
import { generateEmail, startTestServer } from '../support/testServer';

const server = await startTestServer();
const { mediaDirectory } = server.config;
const image = await createImage().jpeg().toBuffer();
const DELETION = { deletedAt: getTime(1) };
const PURGE = { deletedAt: getTime(1), purgedAt: getTime(1) };
const TOMBSTONE_FIELDS = {
  createdAt: getTime(0),
  deletedAt: getTime(1),
  purgedAt: expect.any(String),
};

async function purgeAfterDays(dayCount) {
  advanceClock(dayCount * DAY_MS);
  await purgeExpiredData(server);
}

async function createWorkspaceWithCar(fields = {}) {
  const workspace = await createWorkspace(server);
  const car = buildRecord('car', fields);
  await workspace.push(car);
  const pullFields = async () => (await workspace.pullAll()).map(record => record.fields);
  return { workspace, car, pullFields };
}

describe('"delete now"', () => {
  it('erases the content from the database', async () => {
    const { workspace, car } = await createWorkspaceWithCar({ notes: '销售的私人电话' });
    await workspace.push(buildEdit(car, PURGE));
    expect(await readDatabaseText(server.database)).not.toContain('销售的私人电话');
  });

  it("purges a listing's photo records and files", async () => {
    const { workspace, car, pullFields } = await createWorkspaceWithCar();
    const photo = buildRecord('photo', { listingId: car.id });
    await workspace.upload(photo.id, image).expect(204);
    await workspace.push(photo);

    await workspace.push(buildEdit(car, PURGE));

    expect(await pullFields()).toEqual([TOMBSTONE_FIELDS, TOMBSTONE_FIELDS]);
    expect(await readdir(path.join(mediaDirectory, workspace.id))).toEqual([]);
  });

  it('purges a photo that arrives after its listing was purged', async () => {
    const { workspace, car } = await createWorkspaceWithCar(PURGE);
    const [{ record }] = await workspace.push(buildRecord('photo', { listingId: car.id }));
    expect(record.fields).toEqual(TOMBSTONE_FIELDS);
  });

  it("purges a destination's commutes", async () => {
    const workspace = await createWorkspace(server);
    const destination = buildRecord('destination');
    await workspace.push(destination, buildRecord('commute', { destinationId: destination.id }));
    await workspace.push(buildEdit(destination, PURGE));
    expect(await workspace.pullAll()).toMatchObject([{ fields: PURGE }, { fields: PURGE }]);
  });
});

describe('the retention period', () => {
  it('keeps a record for 30 days after the server received its deletion', async () => {
    const { pullFields } = await createWorkspaceWithCar(DELETION);
    await purgeAfterDays(29.9);
    expect(await pullFields()).toMatchObject([{ brand: '比亚迪' }]);
  });

  it('then leaves a tombstone with a new revision', async () => {
    const { workspace } = await createWorkspaceWithCar(DELETION);
    await purgeAfterDays(30.1);
    expect((await workspace.pull(1)).records.map(record => record.fields)).toEqual([
      TOMBSTONE_FIELDS,
    ]);
  });

  it('does not let a device that returns after 40 days revive the record', async () => {
    const { workspace, car } = await createWorkspaceWithCar(DELETION);
    await purgeAfterDays(40);
    const edit = {
      ...buildEdit(car, { colour: '白', deletedAt: null }),
      updatedAt: new Date().toISOString(),
    };
    const [{ record }] = await workspace.push(edit);
    expect(record.fields).toEqual(TOMBSTONE_FIELDS);
  });

  it('ends when the record is restored', async () => {
    const { workspace, car, pullFields } = await createWorkspaceWithCar(DELETION);
    await workspace.push(buildEdit(car, { deletedAt: null }));
    await purgeAfterDays(31);
    expect(await pullFields()).toMatchObject([{ brand: '比亚迪' }]);
  });

  it('is not extended by an edit of the deleted record', async () => {
    const { workspace, car, pullFields } = await createWorkspaceWithCar(DELETION);
    advanceClock(20 * DAY_MS);
    await workspace.push(buildEdit(car, { colour: '白' }));
    await purgeAfterDays(11);
    expect(await pullFields()).toEqual([TOMBSTONE_FIELDS]);
  });

  it('starts again when the record was restored and deleted again offline', async () => {
    const { workspace, car, pullFields } = await createWorkspaceWithCar(DELETION);
    advanceClock(20 * DAY_MS);
    await workspace.push(buildEdit(car, { deletedAt: getTime(2) }, 2));
    await purgeAfterDays(11);
    expect(await pullFields()).toMatchObject([{ brand: '比亚迪' }]);
  });

  it('never ends for a community', async () => {
    const workspace = await createWorkspace(server);
    await workspace.push(buildRecord('community', DELETION));
    await purgeAfterDays(31);
    expect(await workspace.pullAll()).toMatchObject([{ fields: { name: '望京西园' } }]);
  });

  it('purges each record once when several servers purge at once', async () => {
    const workspace = await createWorkspace(server);
    await workspace.push(...buildRecords(400, 'car', DELETION));
    await workspace.push(...buildRecords(400, 'car', DELETION));
    advanceClock(31 * DAY_MS);

    await Promise.all([1, 2, 3].map(() => purgeExpiredData(server)));

    expect(await workspace.pull(800)).toMatchObject({ records: { length: 800 }, cursor: 1600 });
  });
});

describe('leftovers', () => {
  it('deletes an upload whose record never came, and keeps one whose record did', async () => {
    const workspace = await createWorkspace(server);
    await workspace.upload('abandoned', image).expect(204);
    await workspace.upload('used', image).expect(204);
    await workspace.push(buildRecord('photo', {}, 'used'));
    await purgeAfterDays(31);
    expect(await readdir(path.join(mediaDirectory, workspace.id))).toEqual(['used']);
  });

  it('deletes an old temporary file, and keeps one that is being written', async () => {
    const directory = path.join(mediaDirectory, 'tmp');
    await mkdir(directory, { recursive: true });
    await Promise.all(['old', 'new'].map(name => writeFile(path.join(directory, name), '')));
    await utimes(path.join(directory, 'old'), 0, 0);
    await purgeAfterDays(0);
    expect(await readdir(directory)).toEqual(['new']);
  });

  it('deletes the files that remain of a deleted workspace', async () => {
    const workspace = await createWorkspace(server);
    await workspace.owner.client.delete(workspace.path).expect(204);
    const directory = path.join(mediaDirectory, workspace.id);
    await mkdir(directory);
    await purgeAfterDays(0);
    expect(existsSync(directory)).toBe(false);
  });

  it('forgets an address that asked for a code and never signed in', async () => {
    const email = generateEmail();
    await server.client.post('/auth/request').send({ email }).expect(204);
    await purgeAfterDays(1);
    expect(await readDatabaseText(server.database)).not.toContain(email);
  });
});
