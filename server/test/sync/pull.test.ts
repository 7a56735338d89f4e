import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { LIMITS } from '../../../common/limits';
import { buildPageQuery } from '../../src/sync/pull';
import {
  bindWorkspace,
  buildEdit,
  buildRecord,
  buildRecords,
  createWorkspace,
} from '../support/fixtures';
import { createClient, startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createWorkspaceWith1000Cars() {
  const workspace = await createWorkspace(server);
  await workspace.push(...buildRecords(500, 'car'));
  await workspace.push(...buildRecords(500, 'car'));
  return workspace;
}

it('keeps the cursor when nothing is new', async () => {
  const workspace = await createWorkspace(server);
  await workspace.push(buildRecord('car'));
  expect(await workspace.pull(1)).toMatchObject({ records: [], cursor: 1, hasMore: false });
});

it('returns an old edit that arrives after the last pull', async () => {
  const workspace = await createWorkspace(server);
  const [home, car] = [buildRecord('home'), buildRecord('car')];
  await workspace.push(home, car, buildEdit(car, { colour: '白' }, 300));
  const { cursor } = await workspace.pull();

  await workspace.push(buildEdit(home, { notes: '离线时写的' }, 1));

  expect((await workspace.pull(cursor)).records).toMatchObject([{ id: home.id }]);
});

it('returns 1,000 records in one page', async () => {
  const workspace = await createWorkspaceWith1000Cars();
  expect(await workspace.pull()).toMatchObject({ cursor: 1000, hasMore: false });
});

it('starts a second page with the 1,001st record', async () => {
  const workspace = await createWorkspaceWith1000Cars();
  await workspace.push(buildRecord('car'));
  expect(await workspace.pull()).toMatchObject({ cursor: 1000, hasMore: true });
});

it('ends a page just under 2 MB, and skips no record', async () => {
  const workspace = await createWorkspace(server);
  const notes = '好'.repeat(LIMITS.notesLength);
  await workspace.push(...buildRecords(50, 'car', { notes }));
  await workspace.push(...buildRecords(50, 'car', { notes }));

  const pageBytes = Buffer.byteLength((await workspace.sendPull()).text);

  expect(pageBytes).toBeLessThanOrEqual(LIMITS.pullBytes);
  expect(pageBytes).toBeGreaterThan(LIMITS.pullBytes * 0.95);
  expect(await workspace.pullAll()).toHaveLength(100);
});

it('answers an empty pull from the revision index', async () => {
  const workspace = await createWorkspaceWith1000Cars();
  await sql`analyze records`.execute(server.database);

  const { rows } = await sql`explain analyze ${buildPageQuery(workspace.id, 1000)}`.execute(
    server.database,
  );

  const plan = JSON.stringify(rows);
  expect(plan).toContain('records_revision_index');
  expect(plan).not.toMatch(/Seq Scan|Rows Removed by Filter/);
});

it('misses no record while 8 writers push to two server copies', async () => {
  const workspace = await createWorkspace(server);
  const urls = [server.url, (await server.startCopy()).url];
  const pushedIds = [];
  async function write(writerIndex) {
    const writer = bindWorkspace(
      createClient(urls[writerIndex % 2], workspace.owner.token),
      workspace.id,
    );
    for (let pushIndex = 0; pushIndex < 25; pushIndex++) {
      // Pushes of different sizes take different times to commit.
      const cars = buildRecords(1 + ((writerIndex + pushIndex) % 8), 'car');
      await writer.push(...cars);
      pushedIds.push(...cars.map(car => car.id));
    }
  }
  let isWriting = true;
  async function read() {
    const ids = [];
    for (let cursor = 0, isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const page = await workspace.pull(cursor);
      ids.push(...page.records.map(record => record.id));
      cursor = page.cursor;
    }
    return ids;
  }

  const writers = Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(write)).finally(
    () => (isWriting = false),
  );
  const [pulledIds] = await Promise.all([read(), writers]);

  expect(pulledIds.sort()).toEqual(pushedIds.sort());
});
