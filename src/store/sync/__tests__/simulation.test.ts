import axios from 'axios';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { RECORD_TYPES } from '../../../../common/records/types';
import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import type { NotebookModel } from '../../../../dev/testing/sync/NotebookModel';
import {
  generateOperations,
  PHONE_COUNT,
  Simulation,
} from '../../../../dev/testing/sync/Simulation';
import { MINUTE_MS, TestClock } from '../../../../dev/testing/sync/TestClock';
import {
  createSharingPhones,
  syncInOrder,
  type TestPhone,
} from '../../../../dev/testing/sync/TestPhone';
import { startRealServer, type TestServer } from '../../../../dev/testing/sync/testServers';

const OPERATION_COUNT = 100;

function listContent(records) {
  return sortBy(
    records.map(({ type, id, fields }) => ({ type, id, fields })),
    ['type', 'id'],
  );
}

function expectToMatchModel(phone: TestPhone, model: NotebookModel) {
  const findFields = (id: string) =>
    phone.getFields('car', id) ?? phone.getFields('preferences', id);
  for (const [id, writes] of model.writes) {
    const fields = findFields(id);
    expect(model.getPossiblePurgeStates(id)).toContain(fields.purgedAt != null);
    if (fields.purgedAt != null) continue;
    for (const field of writes.keys()) {
      const possibleEntries = model.getPossibleValues(id, field).map(value => [id, field, value]);
      expect(possibleEntries).toContainEqual([id, field, fields[field]]);
    }
  }

  const copies = [...phone.records.car.values()].filter(car => !model.writes.has(car.id));
  for (const { fields } of copies) expect(model.wasRestored(fields.dealer)).toBe(true);
  for (const [id, phoneIndexes] of model.lateRestorers) {
    expect(copies.filter(copy => copy.fields.dealer === id).length).toBeGreaterThanOrEqual(
      phoneIndexes.size,
    );
  }

  for (const [photoId, listingId] of model.listingIdsByPhotoId) {
    expect(phone.getPhotoFile(photoId) !== undefined).toBe(findFields(listingId).purgedAt == null);
  }
}

async function runSimulation(seed: number, clock: TestClock, server: TestServer) {
  const phones = await createSharingPhones(server, {
    phoneCount: PHONE_COUNT,
    getTime: clock.getTime,
  });
  const readServerRecords = async () => {
    const { data } = await axios.get('/sync', {
      adapter: server.transport,
      params: { workspaceId: phones[0].workspaceId },
      headers: { Authorization: `Bearer ${phones[0].state.account.token}` },
    });
    return data.records;
  };
  const inMemoryServer = server instanceof InMemoryServer ? server : undefined;
  const simulation = new Simulation({ phones, clock, inMemoryServer, readServerRecords });
  for (const operation of generateOperations(seed, OPERATION_COUNT)) {
    await simulation.performOperation(operation);
  }

  for (const phone of phones) phone.adapters.connectivity.setOnline(true);
  await syncInOrder(...phones, ...phones);

  const serverContent = listContent(await readServerRecords());
  for (const phone of phones) {
    await phone.restart();
    expect(phone.status).toBe('synced');
    expect(listContent(RECORD_TYPES.flatMap(type => [...phone.records[type].values()]))).toEqual(
      serverContent,
    );
    expectToMatchModel(phone, simulation.model);
  }
}

describe('three phones on the in-memory server', () => {
  it.each(range(200))('converge on what their users did, with seed %i', async seed => {
    const clock = new TestClock();
    await runSimulation(seed, clock, new InMemoryServer(clock.getTime));
  });
});

describe('three phones on the real server', () => {
  let realServer;
  beforeAll(async () => {
    realServer = await startRealServer();
  }, 180_000);
  afterAll(() => realServer?.stop());

  it.each(range(200, 205))('converge on what their users did, with seed %i', async seed => {
    // The simulated clock stays behind the server's, which then refuses only the clocks a day ahead.
    const clock = new TestClock(Date.now() - 180 * MINUTE_MS);
    const transport = async config => {
      const response = await realServer.transport(config);
      if (typeof response.data !== 'string') return response;
      const serverTime = new Date(clock.getTime()).toISOString();
      return {
        ...response,
        data: response.data.replace(/"serverTime":"[^"]+"/, `"serverTime":"${serverTime}"`),
      };
    };
    await runSimulation(seed, clock, { transport });
  });
});
