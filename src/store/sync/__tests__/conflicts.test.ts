import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { setUpCouple } from '../../../../dev/testing/sync/setUpCouple';
import { DAY_MS, MINUTE_MS } from '../../../../dev/testing/sync/TestClock';
import { loseResponse, syncInOrder, type TestPhone } from '../../../../dev/testing/sync/TestPhone';
import { isActive } from '../../../domain/records/workspaceRecords';
import { purgeListings } from '../../listings/purgeThunks';

const HOME = [buildCommunity('community'), buildHome('home', 'community')];
const editHome = (phone: TestPhone, fields) => phone.save({ type: 'home', id: 'home', fields });
const getActiveCars = (phone: TestPhone) => [...phone.records.car.values()].filter(isActive);

describe('concurrent edits', () => {
  it('delivers an offline edit that is older than the last sync of the other phone', async () => {
    const { clock, owner, member } = await setUpCouple();
    await owner.editCar('car', { notes: 'Written at 10:00' });
    clock.advance(5 * MINUTE_MS);
    await member.sync();
    clock.advance(5 * MINUTE_MS);
    await syncInOrder(owner, member);
    expect(member.getFields('car', 'car').notes).toBe('Written at 10:00');
  });

  it('keeps edits of different fields, and one made while a push is in flight', async () => {
    const { owner, member } = await setUpCouple(HOME);
    await editHome(owner, { notes: 'First' });
    await editHome(member, { price: 4_800_000 });
    owner.interceptOnce('/records', async send => {
      await editHome(owner, { notes: 'Second' });
      return send();
    });
    await syncInOrder(owner, member, owner);
    for (const phone of [owner, member]) {
      expect(phone.getFields('home', 'home')).toMatchObject({ notes: 'Second', price: 4_800_000 });
    }
  });

  it('lets the later edit of a field win, whichever arrives first', async () => {
    const { clock, owner, member } = await setUpCouple();
    await owner.editCar('car', { notes: 'Earlier' });
    clock.advance(MINUTE_MS);
    await member.editCar('car', { notes: 'Later' });
    await syncInOrder(member, owner);
    expect(owner.getFields('car', 'car').notes).toBe('Later');
  });

  it('never combines the floor of one edit with the total floors of another', async () => {
    const { clock, owner, member } = await setUpCouple([
      HOME[0],
      buildHome('home', 'community', { floor: 5, totalFloors: 30 }),
    ]);
    await editHome(owner, { floor: 28 });
    clock.advance(MINUTE_MS);
    await editHome(member, { totalFloors: 6 });
    await syncInOrder(owner, member, owner);
    expect(owner.getFields('home', 'home')).toMatchObject({ floor: 5, totalFloors: 6 });
  });

  it('clears a field on the other phone', async () => {
    const { owner, member } = await setUpCouple([buildCar('car', { notes: 'Old' })]);
    await owner.editCar('car', { notes: null });
    await syncInOrder(owner, member);
    expect(member.getFields('car', 'car').notes).toBeNull();
  });
});

describe('wrong clocks', () => {
  it('lets a later edit beat one from a clock that is a day ahead', async () => {
    const { owner, member } = await setUpCouple(HOME);
    owner.clockSkewMs = DAY_MS;
    await editHome(owner, { price: 5_000_000 });
    await syncInOrder(owner, member);
    expect(member.getFields('home', 'home').price).toBe(5_000_000);

    await editHome(member, { price: 4_800_000 });
    await syncInOrder(member, owner);
    expect([owner, member].map(phone => phone.getFields('home', 'home').price)).toEqual([
      4_800_000, 4_800_000,
    ]);
  });

  it('restamps an edit above the value that it replaced, even if that is in the future', async () => {
    const { owner, member } = await setUpCouple();
    member.clockSkewMs = 4 * MINUTE_MS;
    await member.editCar('car', { notes: 'Four minutes ahead' });
    await syncInOrder(member, owner);
    owner.clockSkewMs = DAY_MS;
    await owner.editCar('car', { notes: 'A day ahead' });
    await syncInOrder(owner, member);
    expect(member.getFields('car', 'car').notes).toBe('A day ahead');
  });

  it('corrects a slow clock by the offset that it learned before a restart', async () => {
    const { clock, owner, member } = await setUpCouple();
    owner.clockSkewMs = -DAY_MS;
    await owner.sync();
    await owner.restart();
    await member.editCar('car', { notes: 'Earlier' });
    clock.advance(MINUTE_MS);
    await owner.editCar('car', { notes: 'Later' });
    await syncInOrder(member, owner, member);
    expect(member.getFields('car', 'car').notes).toBe('Later');
  });
});

describe('purged records', () => {
  it('keeps a car deleted when a phone returns after 40 days with an edit to it', async () => {
    const { clock, server, owner, member } = await setUpCouple();
    await owner.deleteCar('car');
    await owner.sync();
    clock.advance(40 * DAY_MS);
    server.purgeExpiredRecords();
    await member.editCar('car', { notes: 'Still interested' });
    await syncInOrder(member, owner);
    for (const phone of [owner, member]) {
      expect(getActiveCars(phone)).toEqual([]);
      expect(phone.status).toBe('synced');
    }
  });

  it('erases the content and the photos on every phone', async () => {
    const { owner, member } = await setUpCouple();
    await owner.addPhoto('car');
    await syncInOrder(owner, member);
    await owner.deleteCar('car');
    await owner.store.dispatch(purgeListings(['car']));
    await syncInOrder(owner, member);
    for (const { adapters } of [owner, member]) {
      expect([...adapters.storage.entries.values()].join()).not.toContain('帕萨特');
      expect(adapters.photoFiles.files.size).toBe(0);
    }
  });

  it('saves a restore that meets a tombstone as a new record, with its photo', async () => {
    const { owner, member } = await setUpCouple();
    await owner.addPhoto('car');
    await owner.deleteCar('car');
    await syncInOrder(owner, member);
    await member.editCar('car', { deletedAt: null, notes: 'Restored offline' });
    await owner.store.dispatch(purgeListings(['car']));
    await syncInOrder(owner, member, owner);

    const cars = getActiveCars(owner);
    const [photo] = [...owner.records.photo.values()].filter(isActive);
    expect(cars).toMatchObject([
      { id: photo.fields.listingId, fields: { notes: 'Restored offline' } },
    ]);
    expect(owner.getPhotoFile(photo.id)).toBeDefined();
  });

  it('ends cleanly for a record that was created and purged before its first push', async () => {
    const { owner, member } = await setUpCouple([]);
    await owner.save(buildCar('car'));
    await owner.addPhoto('car');
    await owner.deleteCar('car');
    await owner.store.dispatch(purgeListings(['car']));
    await syncInOrder(owner, member);
    expect(owner.status).toBe('synced');
    expect(getActiveCars(member)).toEqual([]);
    expect(member.records.photo.size).toBe(0);
  });

  it('purges a record whose creation reached the server without a response', async () => {
    const { owner, member } = await setUpCouple([]);
    await owner.save(buildCar('car'));
    owner.interceptOnce('/records', loseResponse);
    await owner.sync();
    await owner.deleteCar('car');
    await owner.store.dispatch(purgeListings(['car']));
    await syncInOrder(owner, member);
    expect(member.getFields('car', 'car').purgedAt).toBeDefined();
  });
});
