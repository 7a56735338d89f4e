import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { loadRelatedRecords } from '../../src/sync/recordRows';
import {
  advanceClock,
  buildEdit,
  buildRecord,
  buildRecords,
  createWorkspace,
  getTime,
  MINUTE_MS,
} from '../support/fixtures';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createWorkspaceWithHome(fields = {}) {
  const workspace = await createWorkspace(server);
  const home = buildRecord('home', fields);
  await workspace.push(home);
  return { workspace, home };
}

describe('merging', () => {
  it('returns a record exactly as it was pushed', async () => {
    const notes = '南北通透 🏠\n"引号" \\ \'); drop table records; --';
    const { workspace, home } = await createWorkspaceWithHome({
      notes,
      listingNo: '001',
      areaSqm: 89.07,
    });
    expect(await workspace.pullAll()).toEqual([{ ...home, revision: 1, fieldUpdatedAt: {} }]);
  });

  it('keeps both edits of different fields', async () => {
    const { workspace, home } = await createWorkspaceWithHome();
    await workspace.push(buildEdit(home, { price: 4_800_000 }, 2));
    const [{ record }] = await workspace.push(buildEdit(home, { notes: '采光好' }, 1));
    expect(record.fields).toMatchObject({ price: 4_800_000, notes: '采光好' });
  });

  it('answers an older edit of a field with the winning value', async () => {
    const { workspace, home } = await createWorkspaceWithHome();
    await workspace.push(buildEdit(home, { price: 4_800_000 }, 2));
    const [{ record }] = await workspace.push(buildEdit(home, { price: 4_900_000 }, 1));
    expect(record).toMatchObject({ fields: { price: 4_800_000 }, updatedAt: getTime(2) });
  });

  it('compares each field by its own time in fieldUpdatedAt', async () => {
    const { workspace, home } = await createWorkspaceWithHome();
    await workspace.push(buildEdit(home, { price: 1, notes: 'first' }, 5));
    const edit = buildEdit(home, { price: 2, notes: 'second' }, 9);
    const [{ record }] = await workspace.push({ ...edit, fieldUpdatedAt: { price: getTime(3) } });
    expect(record.fields).toMatchObject({ price: 1, notes: 'second' });
  });

  it('gives a repeated change no new revision', async () => {
    const { workspace, home } = await createWorkspaceWithHome();
    await workspace.push(home);
    expect((await workspace.pull(1)).records).toEqual([]);
  });

  it('merges two changes of one record in one push', async () => {
    const workspace = await createWorkspace(server);
    const car = buildRecord('car');
    await workspace.push(car, buildEdit(car, { colour: '白' }));
    expect(await workspace.pullAll()).toMatchObject([
      { fields: { brand: '比亚迪', colour: '白' } },
    ]);
  });

  it('keeps records with the same id in two workspaces apart', async () => {
    const { workspace, home } = await createWorkspaceWithHome();
    const otherWorkspace = await createWorkspace(server, workspace.owner);
    await otherWorkspace.push(home, buildEdit(home, { price: 1 }));
    expect(await workspace.pullAll()).toMatchObject([{ fields: home.fields }]);
  });
});

describe('validation', () => {
  it.each([
    ['an unknown field', buildRecord('home', { score: 90 }), 'invalidFields'],
    ['a price of 0', buildRecord('home', { price: 0 }), 'invalidFields'],
    ['a missing required field', buildRecord('car', { brand: undefined }), 'invalidFields'],
    [
      'a floor above the total',
      buildRecord('home', { floor: 12, totalFloors: 10 }),
      'invalidFields',
    ],
    ['a null character', buildRecord('home', { notes: 'a\u0000' }), 'invalidFields'],
    ['a lone surrogate', buildRecord('home', { notes: '\ud83c' }), 'invalidFields'],
    ['an unknown type', buildRecord('boat'), 'invalidChange'],
    ['an id with a slash', buildRecord('home', {}, 'a/b'), 'invalidChange'],
    ['a weight set of no mode', buildRecord('weightSet'), 'invalidChange'],
    [
      'a time that is not ISO 8601',
      { ...buildRecord('home'), updatedAt: 'today' },
      'invalidChange',
    ],
    ['no fields', { ...buildRecord('home'), fields: {} }, 'invalidChange'],
    ['a purged community', buildRecord('community', { purgedAt: getTime(1) }), 'invalidChange'],
  ])('refuses %s and stores the other change', async (_description, change, code) => {
    const workspace = await createWorkspace(server);
    const car = buildRecord('car');
    const results = await workspace.push(change, car);
    expect(results).toMatchObject([{ error: { code } }, { record: { id: car.id } }]);
    expect(await workspace.pullAll()).toHaveLength(1);
  });

  it('names the field and the rule of a refusal', async () => {
    const { workspace, home } = await createWorkspaceWithHome();
    const [{ error }] = await workspace.push(buildEdit(home, { userRating: 6 }));
    expect(error.issues).toEqual([{ field: 'userRating', code: 'outOfRange', min: 1, max: 5 }]);
  });

  it('refuses a floor above the stored total', async () => {
    const { workspace, home } = await createWorkspaceWithHome({ totalFloors: 10 });
    const [{ error }] = await workspace.push(buildEdit(home, { floor: 12 }));
    expect(error.message).toBe('floor must not exceed totalFloors');
  });

  it('accepts a time 5 minutes ahead and refuses a later one', async () => {
    const workspace = await createWorkspace(server);
    advanceClock(0);
    const buildFutureCar = offsetMs => ({
      ...buildRecord('car'),
      updatedAt: new Date(Date.now() + offsetMs).toISOString(),
    });
    const results = await workspace.push(
      buildFutureCar(5 * MINUTE_MS),
      buildFutureCar(5 * MINUTE_MS + 1),
    );
    expect(results).toMatchObject([{ record: {} }, { error: { code: 'clockAhead' } }]);
  });
});

it('reads only the named record of a workspace that was filled after the last analyze', async () => {
  await (await createWorkspace(server)).push(...buildRecords(500, 'car'));
  await sql`analyze records`.execute(server.database);
  const workspace = await createWorkspace(server);
  const cars = buildRecords(500, 'car');
  await workspace.push(...cars);
  const countQuery = sql`
    select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'records'
  `;

  const readRowCount = await server.database.transaction().execute(async transaction => {
    // On a table this small, a sequential scan can be the cheaper plan.
    await sql`set local enable_seqscan = off`.execute(transaction);
    const before = await countQuery.execute(transaction);
    await loadRelatedRecords(transaction, workspace.id, [cars[0]]);
    const after = await countQuery.execute(transaction);
    return after.rows[0].count - before.rows[0].count;
  });

  expect(readRowCount).toBe(1);
});
