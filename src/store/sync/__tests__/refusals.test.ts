import range from 'lodash/range';

import { LIMITS } from '../../../../common/limits';
import {
  buildCar,
  buildCommunity,
  buildDestination,
  buildHome,
} from '../../../../dev/recordBuilders';
import { setUpCouple } from '../../../../dev/testing/sync/setUpCouple';
import { syncInOrder, type TestPhone } from '../../../../dev/testing/sync/TestPhone';
import { getTimestamp } from '../../records/recordThunks';
import { discardRefusedChanges, retryRefusedChanges } from '../refusalThunks';
import { selectRefusedRecords } from '../syncSelectors';

const listRefusals = (phone: TestPhone) =>
  selectRefusedRecords(phone.state).map(({ id, refusal }) => [id, refusal.code]);
const deleteDestination = (phone: TestPhone, id: string) =>
  phone.save({
    type: 'destination',
    id,
    fields: { deletedAt: phone.store.dispatch(getTimestamp()) },
  });

/** Both add the last destination that fits, and the owner's arrives first. */
async function exceedDestinationLimit() {
  const couple = await setUpCouple(
    range(LIMITS.destinationsPerWorkspace - 1).map(index => buildDestination(`d${index}`)),
  );
  await couple.owner.save(buildDestination('first'));
  await couple.member.save(buildDestination('second'), buildCar('car'));
  await syncInOrder(couple.owner, couple.member);
  return couple;
}

/** Makes the first change of the next push invalid on its way to the server. */
function invalidateNextPush(phone: TestPhone, beforeResponse = async () => {}) {
  phone.interceptOnce('/records', async (send, config) => {
    config.data = config.data.replace('"fields":{', '"fields":{"unknown":1,');
    await beforeResponse();
    return send();
  });
}

it('keeps a refused change, with its reason, across a restart', async () => {
  const { member } = await exceedDestinationLimit();
  await member.restart();
  expect([member.status, listRefusals(member)]).toEqual([
    'refused',
    [['second', 'destinationLimitReached']],
  ]);
});

it('sends the other changes of the same push', async () => {
  const { owner } = await exceedDestinationLimit();
  await owner.sync();
  expect(owner.getFields('car', 'car')).toBeDefined();
});

it('does not send a refused change again by itself', async () => {
  const { member } = await exceedDestinationLimit();
  member.requests.length = 0;
  await member.sync();
  expect(member.requests).not.toContain('put /records');
});

it('accepts a retry after the user has made room', async () => {
  const { member } = await exceedDestinationLimit();
  await deleteDestination(member, 'first');
  await member.store.dispatch(retryRefusedChanges());
  expect(member.status).toBe('synced');
});

it('sends a refused record again when it is edited', async () => {
  const { owner, member } = await setUpCouple();
  await owner.editCar('car', { notes: 'Refused at first' });
  invalidateNextPush(owner);
  await owner.sync();
  await owner.editCar('car', { colour: 'Red' });
  await syncInOrder(owner, member);
  expect(member.getFields('car', 'car')).toMatchObject({
    notes: 'Refused at first',
    colour: 'Red',
  });
});

it('ignores the refusal of a record that was edited during the push', async () => {
  const { owner } = await setUpCouple();
  await owner.editCar('car', { notes: 'Wrong' });
  invalidateNextPush(owner, () => owner.editCar('car', { notes: 'Corrected' }));
  await owner.sync();
  expect(owner.status).toBe('synced');
});

it("returns to the server's latest version when an edit is discarded", async () => {
  const { clock, owner, member } = await setUpCouple([buildCar('car', { notes: 'Original' })]);
  await member.editCar('car', { notes: 'From the member' });
  await member.sync();
  clock.advance(1_000);
  await owner.editCar('car', { notes: 'Refused', colour: 'Red' });
  invalidateNextPush(owner);
  await owner.sync();
  await owner.store.dispatch(discardRefusedChanges(['car']));
  expect(owner.getFields('car', 'car')).toEqual(member.getFields('car', 'car'));
  expect(owner.status).toBe('synced');
});

it('erases a discarded new listing with its photo', async () => {
  const { owner } = await setUpCouple([]);
  await owner.save(buildCar('car'));
  const photoId = await owner.addPhoto('car');
  invalidateNextPush(owner);
  await owner.sync();
  await owner.store.dispatch(discardRefusedChanges(['car']));
  await owner.sync();
  expect([owner.records.car.size, owner.getPhotoFile(photoId), owner.status]).toEqual([
    0,
    undefined,
    'synced',
  ]);
});

it('does not discard a new community that a home refers to', async () => {
  const { owner } = await setUpCouple([]);
  await owner.save(buildCommunity('community'), buildHome('home', 'community'));
  invalidateNextPush(owner);
  await owner.sync();
  await owner.store.dispatch(discardRefusedChanges(['community']));
  expect(listRefusals(owner)).toEqual([['community', 'invalidFields']]);
});

it('sends a deletion before an addition that needs its room', async () => {
  const { owner } = await setUpCouple(
    range(LIMITS.destinationsPerWorkspace - 1).map(index => buildDestination(`d${index}`)),
  );
  await owner.save(buildDestination('early'));
  await deleteDestination(owner, 'early');
  await owner.save(buildDestination('late'));
  await owner.sync();
  await deleteDestination(owner, 'late');
  await owner.save({ type: 'destination', id: 'early', fields: { deletedAt: null } });
  await owner.sync();
  expect(owner.status).toBe('synced');
});
