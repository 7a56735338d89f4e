import range from 'lodash/range';

import { LIMITS } from '../../../../common/limits';
import { RECORD_TYPES } from '../../../../common/records/types';
import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { setUpCouple } from '../../../../dev/testing/sync/setUpCouple';
import { DAY_MS } from '../../../../dev/testing/sync/TestClock';
import { syncInOrder } from '../../../../dev/testing/sync/TestPhone';
import { refreshEntitlement } from '../../account/billingThunks';
import { purgeExpiredRecords } from '../../listings/purgeThunks';
import { deleteWorkspace, removeMember } from '../../workspaces/workspaceThunks';
import { selectSyncProgress } from '../syncSelectors';

const buildCars = (count: number, fields = {}) =>
  range(count).map(index => buildCar(`car-${index}`, fields));

describe('a run', () => {
  it('syncs every record type', async () => {
    const { owner, member } = await setUpCouple([
      buildCommunity('community'),
      buildHome('home', 'community'),
      buildCar('car'),
      { type: 'carModel', id: 'model', fields: { brand: '大众', series: 'ID.9' } },
      { type: 'destination', id: 'office', fields: { name: 'Office', lat: 30, lng: 120 } },
      {
        type: 'commute',
        id: 'community:office',
        fields: { communityId: 'community', destinationId: 'office', manualDurationMin: 40 },
      },
      { type: 'weightSet', id: 'buy', fields: { commute: 9 } },
      { type: 'preferences', id: 'preferences', fields: { preferredBrands: ['大众'] } },
    ]);
    await owner.addPhoto('home');
    await syncInOrder(owner, member);
    expect(RECORD_TYPES.filter(type => member.records[type].size !== 1)).toEqual([]);
    expect(member.records).toEqual(owner.records);
  });

  it('pushes only the changed fields', async () => {
    const { owner } = await setUpCouple();
    await owner.editCar('car', { notes: 'Only this' });
    let changes;
    owner.interceptOnce('/records', (send, config) => {
      ({ changes } = JSON.parse(config.data));
      return send();
    });
    await owner.sync();
    expect(changes.map(change => change.fields)).toEqual([{ notes: 'Only this' }]);
  });

  it('does not pull back what it has just pushed', async () => {
    const { owner } = await setUpCouple();
    await owner.editCar('car', { notes: 'Mine' });
    let page;
    owner.interceptOnce('/sync', async send => (page = await send()));
    await owner.sync();
    expect(page.data.records).toEqual([]);
  });

  it('splits long notes into pushes and pages under the size limits', async () => {
    const { owner, member } = await setUpCouple(
      buildCars(100, { notes: '好'.repeat(LIMITS.notesLength) }),
    );
    expect([owner.status, member.records.car.size]).toEqual(['synced', 100]);
  });

  it('reports the progress of a push that takes several requests', async () => {
    const { owner } = await setUpCouple([]);
    await owner.save(...buildCars(600));
    const reports = new Set();
    owner.store.subscribe(() => reports.add(selectSyncProgress(owner.state)));
    await owner.sync();
    expect([...reports].filter(Boolean)).toMatchObject([
      { phase: 'push', completedCount: 0, totalCount: 600 },
      { phase: 'push', completedCount: 500, totalCount: 600 },
    ]);
  });

  it('keeps unknown fields, and skips unknown record types, from a newer server', async () => {
    const { owner, member } = await setUpCouple();
    await owner.save(
      { type: 'car', id: 'car', fields: { notes: 'New' } },
      buildCommunity('community'),
    );
    await owner.sync();
    member.interceptOnce('/sync', async send => {
      const response = await send();
      const data = response.data
        .replace('"notes"', '"warrantyYears":5,"notes"')
        .replace('"type":"community"', '"type":"boat"');
      return { ...response, data };
    });
    await member.sync();
    await member.editCar('car', { colour: 'Red' });
    expect(member.getFields('car', 'car')).toMatchObject({ warrantyYears: 5, colour: 'Red' });
  });

  it('is followed by one more for any number of requests that arrive meanwhile', async () => {
    const { owner } = await setUpCouple();
    let laterRuns;
    owner.requests.length = 0;
    owner.interceptOnce('/workspaces', send => {
      laterRuns = [owner.sync(), owner.sync(), owner.sync()];
      return send();
    });
    await owner.sync();
    await Promise.all(laterRuns);
    expect(owner.requests).toEqual([
      'get /workspaces',
      'get /sync',
      'get /workspaces',
      'get /sync',
    ]);
  });

  it('keeps its token when another account signs in meanwhile', async () => {
    const { owner } = await setUpCouple();
    await owner.editCar('car', { notes: 'From the first account' });
    const authorizations = new Set();
    owner.interceptor = async (send, config) => {
      if (authorizations.size === 0) await owner.signIn();
      authorizations.add(config.headers.Authorization);
      return send();
    };
    await owner.sync();
    expect([authorizations.size, owner.unsentCount]).toEqual([1, 0]);
  });
});

describe('a paused workspace', () => {
  async function lapsePro(server, phone) {
    const { email } = phone.state.account.account;
    server.setPro(email, false);
    await phone.sync();
    return async () => {
      server.setPro(email, true);
      await phone.store.dispatch(refreshEntitlement());
    };
  }

  it('keeps its changes during a lapse, and sends them after renewal', async () => {
    const { server, owner, member } = await setUpCouple();
    await owner.editCar('car', { notes: 'During the lapse' });
    const renewPro = await lapsePro(server, owner);
    expect([owner.status, owner.unsentCount]).toEqual(['lapsed', 1]);

    await renewPro();
    await syncInOrder(owner, member);
    expect(member.getFields('car', 'car').notes).toBe('During the lapse');
  });

  it('keeps its changes when the session expires, and sends them after a new sign-in', async () => {
    const { server, owner } = await setUpCouple();
    await owner.editCar('car', { notes: 'Unsent' });
    server.state.accountsByToken.clear();
    await owner.sync();
    expect([owner.status, owner.unsentCount]).toEqual(['signedOut', 1]);

    await owner.signIn({ email: owner.state.account.account.email });
    await owner.sync();
    expect(owner.status).toBe('synced');
  });

  it("purges an expired deletion on the phone without undoing a member's restore", async () => {
    const { clock, server, owner, member } = await setUpCouple();
    const photoId = await owner.addPhoto('car');
    await owner.deleteCar('car');
    await syncInOrder(owner, member);
    const renewPro = await lapsePro(server, owner);
    await member.editCar('car', { deletedAt: null });
    await member.sync();
    clock.advance(31 * DAY_MS);
    await owner.store.dispatch(purgeExpiredRecords());
    expect([owner.records.car.size, owner.getPhotoFile(photoId)]).toEqual([0, undefined]);

    await renewPro();
    await owner.sync();
    expect(owner.getFields('car', 'car').deletedAt).toBeNull();
    expect(owner.getPhotoFile(photoId)).toBeDefined();
  });

  it('keeps an expired deletion that the server has not heard of', async () => {
    const { clock, server, owner } = await setUpCouple();
    await lapsePro(server, owner);
    await owner.deleteCar('car');
    clock.advance(31 * DAY_MS);
    await owner.store.dispatch(purgeExpiredRecords());
    expect(owner.unsentCount).toBe(1);
  });
});

describe.each([
  [
    'a removed member',
    ({ workspaceId }, member) => removeMember(workspaceId, member.state.account.account.id),
  ],
  ['a member of a deleted workspace', ({ workspaceId }) => deleteWorkspace(workspaceId)],
])('%s', (_name, endAccess) => {
  it('keeps a read-only copy with its unsent edit', async () => {
    const { owner, member } = await setUpCouple();
    await member.editCar('car', { notes: 'Unsent' });
    await owner.store.dispatch(endAccess(owner, member));
    await member.sync();
    await member.restart();
    expect([member.status, member.getFields('car', 'car').notes]).toEqual(['readOnly', 'Unsent']);
    await expect(member.editCar('car', { notes: 'Later' })).rejects.toMatchObject({
      code: 'readOnlyWorkspace',
    });
  });
});
