import range from 'lodash/range';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../dev/openNotebook';
import { buildCar, buildCommunity, buildDestination, buildHome } from '../../../dev/recordBuilders';
import { selectRecords, selectUnreadableCount } from '../records/recordSelectors';
import { saveRecords } from '../records/recordThunks';

const getRecords = store => selectRecords(store.getState());
const findKey = (adapters, suffix) =>
  [...adapters.storage.entries.keys()].find(key => key.endsWith(suffix));

test('a saved record is there after a restart', async () => {
  const adapters = createFakeAdapters();
  const store = await openNotebook(adapters, [buildCar('car', { notes: '现车' })]);
  expect(getRecords(await openNotebook(adapters))).toEqual(getRecords(store));
});

test('200 communities with 3 long routes each load, although together they exceed 2 MB', async () => {
  const adapters = createFakeAdapters();
  const commutes = range(600).map(index => ({
    type: 'commute',
    id: `${index % 200}:${index}`,
    fields: {
      communityId: `${index % 200}`,
      destinationId: `${index}`,
      polyline: 'a'.repeat(5_000),
    },
  }));
  await openNotebook(adapters, [
    ...range(200).map(index => buildCommunity(`${index}`)),
    ...commutes,
  ]);
  expect(getRecords(await openNotebook(adapters)).commute.size).toBe(600);
});

test('a failed read at start-up overwrites nothing', async () => {
  const adapters = createFakeAdapters();
  await openNotebook(adapters, [buildCar('car')]);
  const expectedEntries = new Map(adapters.storage.entries);
  adapters.storage.failsOnRead = true;

  await expect(openNotebook(adapters)).rejects.toMatchObject({ code: 'storageRead' });
  expect(adapters.storage.entries).toEqual(expectedEntries);
});

test('a failed write does not appear in the state', async () => {
  const adapters = createFakeAdapters();
  const store = await openNotebook(adapters);
  adapters.storage.remainingWriteCount = 0;

  await expect(store.dispatch(saveRecords([buildCar('car')]))).rejects.toMatchObject({
    code: 'storageWrite',
  });
  expect(getRecords(store).car.size).toBe(0);
});

test('one invalid edit keeps all the others from being written', async () => {
  const store = await openNotebook(createFakeAdapters());
  const edits = [buildCommunity('community'), buildHome('home', 'community', { price: 0 })];

  await expect(store.dispatch(saveRecords(edits))).rejects.toThrow('price must be greater than 0');
  expect(getRecords(store).community.size).toBe(0);
});

test('two saves that overlap both keep their fields', async () => {
  const store = await openNotebook(createFakeAdapters(), [buildCar('car')]);
  const saveFields = fields => store.dispatch(saveRecords([{ type: 'car', id: 'car', fields }]));

  await Promise.all([saveFields({ notes: '现车' }), saveFields({ dealer: '滨江店' })]);
  expect(getRecords(store).car.get('car').fields).toMatchObject({
    notes: '现车',
    dealer: '滨江店',
  });
});

describe('an unreadable entry', () => {
  const BROKEN_TEXT = '{"formatVersion":1,"fields":';

  async function restartWithBrokenEntry() {
    const adapters = createFakeAdapters();
    await openNotebook(adapters, [buildCar('broken'), buildCar('intact')]);
    adapters.storage.entries.set(findKey(adapters, 'car/broken'), BROKEN_TEXT);
    return { adapters, store: await openNotebook(adapters) };
  }

  test('does not keep the others from loading', async () => {
    const { store } = await restartWithBrokenEntry();
    expect([...getRecords(store).car.keys()]).toEqual(['intact']);
  });

  test('is reported', async () => {
    const { store } = await restartWithBrokenEntry();
    expect(selectUnreadableCount(store.getState())).toBe(1);
  });

  test('is kept when a record takes its key', async () => {
    const { adapters, store } = await restartWithBrokenEntry();
    await store.dispatch(saveRecords([buildCar('broken')]));
    expect([...adapters.storage.entries.values()]).toContain(BROKEN_TEXT);
  });
});

test('the tenth destination is saved and the eleventh is refused', async () => {
  const store = await openNotebook(
    createFakeAdapters(),
    range(10).map(index => buildDestination(`${index}`)),
  );
  await expect(store.dispatch(saveRecords([buildDestination('extra')]))).rejects.toMatchObject({
    code: 'destinationLimit',
  });
});

test('the 50,000th listing is saved and the next is refused', async () => {
  const store = await openNotebook(
    createFakeAdapters(),
    range(50_000).map(index => buildCar(`${index}`)),
  );
  await expect(store.dispatch(saveRecords([buildCar('extra')]))).rejects.toMatchObject({
    code: 'listingLimit',
  });
});

test('a slow save lets timers run before it writes', async () => {
  const adapters = createFakeAdapters();
  const store = await openNotebook(adapters);
  const entryCounts = [];
  const initialCount = adapters.storage.entries.size;
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 1_000));

  setTimeout(() => entryCounts.push(adapters.storage.entries.size), 0);
  await store.dispatch(saveRecords([buildCar('first'), buildCar('second')]));
  clock.mockRestore();

  expect(entryCounts).toEqual([initialCount]);
});
