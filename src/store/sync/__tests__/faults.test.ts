import { AxiosError } from 'axios';
import range from 'lodash/range';

import { buildCar } from '../../../../dev/recordBuilders';
import { setUpCouple } from '../../../../dev/testing/sync/setUpCouple';
import { MINUTE_MS } from '../../../../dev/testing/sync/TestClock';
import { loseRequest, loseResponse, syncInOrder } from '../../../../dev/testing/sync/TestPhone';
import { purgeListings } from '../../listings/purgeThunks';

const buildCars = (count: number) => range(count).map(index => buildCar(`car-${index}`));

describe('network faults', () => {
  it('keeps changes queued while offline, also across a restart', async () => {
    const { owner } = await setUpCouple();
    await owner.editCar('car', { notes: 'In the basement' });
    await owner.restart();
    owner.interceptor = loseRequest;
    await owner.sync();
    expect([owner.status, owner.unsentCount]).toEqual(['offline', 1]);
  });

  it('does not undo a later edit by repeating a push whose response was lost', async () => {
    const { clock, owner, member } = await setUpCouple();
    await owner.editCar('car', { notes: 'First' });
    owner.interceptOnce('/records', loseResponse);
    await syncInOrder(owner, member);
    clock.advance(MINUTE_MS);
    await member.editCar('car', { notes: 'Second' });
    await syncInOrder(member, owner);
    expect([owner.getFields('car', 'car').notes, owner.status]).toEqual(['Second', 'synced']);
  });

  it.each([200, 401, 403, 404, 502])(
    'changes nothing after an HTML page with status %i',
    async status => {
      const { owner } = await setUpCouple();
      await owner.editCar('car', { notes: 'Behind a Wi-Fi login' });
      owner.interceptOnce('/records', async (_send, config) => {
        const response = {
          config,
          status,
          statusText: '',
          headers: {},
          data: '<html>Log in</html>',
        };
        if (status === 200) return response;
        throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
      });
      await owner.sync();
      expect([owner.status, owner.state.sync.failure.error.code, owner.unsentCount]).toEqual([
        'failed',
        'invalidResponse',
        1,
      ]);
    },
  );

  it('does not take foreign JSON for a new epoch', async () => {
    const { owner } = await setUpCouple();
    owner.interceptOnce('/sync', async send => ({ ...(await send()), data: '{"captive":true}' }));
    await owner.sync();
    expect([owner.state.sync.failure.error.code, owner.unsentCount]).toEqual([
      'invalidResponse',
      0,
    ]);
  });

  it('counts failures in a row until a run succeeds', async () => {
    const { owner } = await setUpCouple();
    owner.interceptor = loseRequest;
    await syncInOrder(owner, owner);
    expect(owner.state.sync.failure.count).toBe(2);
    owner.interceptor = null;
    await owner.sync();
    expect(owner.state.sync.failure).toBeNull();
  });
});

describe('storage faults', () => {
  it.each(range(7))(
    'loses nothing if the app is killed after %i writes of a push',
    async writeCount => {
      const { owner, member } = await setUpCouple([]);
      await owner.save(...buildCars(1_100));
      owner.adapters.storage.remainingWriteCount = writeCount;
      await owner.sync();
      await owner.restart();
      await syncInOrder(owner, member);
      expect([owner.unsentCount, member.records.car.size]).toEqual([0, 1_100]);
    },
  );

  it.each(range(6))(
    'reports a full disk after %i writes of a pull, and resumes',
    async writeCount => {
      const { owner, member } = await setUpCouple([]);
      await owner.save(...buildCars(1_100));
      await owner.sync();
      member.adapters.storage.remainingWriteCount = writeCount;
      await member.sync();
      expect([member.status, member.state.sync.failure.error.code]).toEqual([
        'failed',
        'storageWrite',
      ]);

      await member.restart();
      await member.sync();
      expect(member.records.car.size).toBe(1_100);
    },
  );

  it('sends nothing if the cursor cannot be read', async () => {
    const { owner } = await setUpCouple();
    await owner.editCar('car', { notes: 'Waiting' });
    owner.adapters.storage.failsOnRead = true;
    await owner.sync();
    expect([owner.state.sync.failure.error.code, owner.unsentCount]).toEqual(['storageRead', 1]);
  });
});

describe('a server restored from a backup', () => {
  it('is refilled with the records and photos that it lost', async () => {
    const { server, owner, member } = await setUpCouple();
    const backup = server.createBackup();
    await owner.save(buildCar('new-car'));
    const photoId = await owner.addPhoto('new-car');
    await owner.sync();
    server.restoreBackup(backup);
    await syncInOrder(owner, member);
    expect(member.getFields('car', 'new-car')).toBeDefined();
    expect(member.getPhotoFile(photoId)).toBeDefined();
  });

  it('keeps the newest value when a phone with an older one refills it last', async () => {
    const { server, owner, member } = await setUpCouple([buildCar('car', { notes: 'Old' })]);
    const backup = server.createBackup();
    await owner.editCar('car', { notes: 'New' });
    await owner.sync();
    server.restoreBackup(backup);
    await syncInOrder(owner, member, owner);
    expect(owner.getFields('car', 'car').notes).toBe('New');
  });

  it('does not revive a purged record that a phone once restored', async () => {
    const { server, owner, member } = await setUpCouple();
    await member.deleteCar('car');
    await member.editCar('car', { deletedAt: null });
    await syncInOrder(member, owner);
    await owner.deleteCar('car');
    await owner.store.dispatch(purgeListings(['car']));
    await owner.sync();
    server.restoreBackup(server.createBackup());
    await member.sync();
    expect([...member.records.car.values()]).toMatchObject([
      { fields: { purgedAt: expect.any(String) } },
    ]);
  });

  it('gets a lost workspace back from its owner, and the member back by invitation', async () => {
    const { server, owner, member } = await setUpCouple();
    await member.editCar('car', { notes: 'Unsent' });
    server.restoreBackup(new Map());
    await syncInOrder(owner, member);
    expect(member.status).toBe('readOnly');

    await member.join(owner);
    await syncInOrder(member, owner);
    expect(owner.getFields('car', 'car').notes).toBe('Unsent');
  });
});
