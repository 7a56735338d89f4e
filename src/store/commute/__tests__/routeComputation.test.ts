import { openNotebook } from '../../../../dev/openNotebook';
import {
  buildCommunity,
  buildDestination,
  buildHome,
  OFFICE_POINT,
} from '../../../../dev/recordBuilders';
import { createMapPhone, HOME_POINT } from '../../../../dev/testing/mapTestSupport';
import { connectivityChanged } from '../../connectivitySlice';
import { selectListings } from '../../listings/listingSelectors';
import { selectRecords } from '../../records/recordSelectors';
import { saveRecords } from '../../records/recordThunks';
import { registryChanged } from '../../workspaces/workspacesSlice';
import { selectPauseReason, selectRouteProgress } from '../commuteSelectors';
import { failedRoutesRetried, routeRetried } from '../commuteSlice';
import { deleteDestination, saveDestination, saveManualMinutes } from '../commuteThunks';
import { advanceTime, buildCommunities, holdRequests, launchApp } from './computationHarness';

const ONE_PAIR = [buildCommunity('xixi', HOME_POINT), buildDestination('office')];
const OTHER_POINT = { lat: 30.19, lng: 120.19 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('computing', () => {
  it('computes every pair of a located community and a destination', async () => {
    const app = await launchApp(createMapPhone(), [
      ...buildCommunities(3),
      buildCommunity('unlocated'),
    ]);
    await app.dispatch(saveRecords([buildDestination('office'), buildDestination('school')]));
    expect(selectRecords(app.store.getState()).commute.size).toBe(6);
  });

  it('gives the result to every listing of the community', async () => {
    const app = await launchApp(createMapPhone(), [
      ...ONE_PAIR,
      buildHome('a', 'xixi'),
      buildHome('b', 'xixi'),
    ]);
    const minutes = selectListings(app.store.getState(), 'buy').map(
      listing => listing.commuteMinutes,
    );
    expect(minutes).toEqual([{ office: 10 }, { office: 10 }]);
  });

  it('queues the result for sync', async () => {
    const app = await launchApp(createMapPhone(), ONE_PAIR);
    expect(selectRecords(app.store.getState()).commute.get('xixi:office').pendingFields).toContain(
      'polyline',
    );
  });

  it('never has more than 4 requests in flight, while pairs are added and moved', async () => {
    const phone = createMapPhone();
    const { heldRequests, answerOldest } = holdRequests(phone);
    const app = await launchApp(phone, [...buildCommunities(15), buildDestination('office')]);
    const inFlightCounts = [];
    while (heldRequests.length > 0) {
      inFlightCounts.push(heldRequests.length);
      if (inFlightCounts.length === 3) {
        await app.dispatch(saveRecords([buildDestination('school')]));
      }
      if (inFlightCounts.length === 9) await app.dispatch(saveDestination('office', OTHER_POINT));
      await answerOldest();
      await advanceTime(200);
    }
    expect(Math.max(...inFlightCounts)).toBe(4);
    expect(app.getPendingCount()).toBe(0);
  });

  it('requests each pair once', async () => {
    const phone = createMapPhone();
    const { heldRequests, answerOldest } = holdRequests(phone);
    await launchApp(phone, [...buildCommunities(20), buildDestination('office')]);
    let requestCount = 0;
    for (; heldRequests.length > 0; requestCount += 1) {
      await answerOldest();
      await advanceTime(200);
    }
    expect(requestCount).toBe(20);
  });

  it('saves results that arrive together in one write', async () => {
    const phone = createMapPhone();
    const app = await launchApp(phone, buildCommunities(200));
    // One write for the destination and one for its routes.
    phone.adapters.storage.remainingWriteCount = 2;
    await app.dispatch(saveRecords([buildDestination('office')]));
    expect(selectRecords(app.store.getState()).commute.size).toBe(200);
  });

  it('saves early results while later requests are in flight', async () => {
    const phone = createMapPhone();
    const { answerOldest } = holdRequests(phone);
    const app = await launchApp(phone, [...buildCommunities(10), buildDestination('office')]);
    await answerOldest();
    await advanceTime(1_000);
    expect(app.getPendingCount()).toBe(9);
  });

  it('requests a newly located community before a backlog', async () => {
    const phone = createMapPhone();
    const { heldRequests, answerOldest } = holdRequests(phone);
    const app = await launchApp(phone, [...buildCommunities(20), buildDestination('office')]);
    await advanceTime(1);
    await app.dispatch(saveRecords([buildCommunity('xixi', HOME_POINT)]));
    await answerOldest();
    expect(heldRequests.at(-1).body.origin).toEqual(HOME_POINT);
  });

  it('requests nothing for a read-only workspace', async () => {
    const phone = createMapPhone();
    phone.adapters.connectivity.setOnline(false);
    const { heldRequests } = holdRequests(phone);
    const app = await launchApp(phone, ONE_PAIR);
    const registry = app.store.getState().workspaces;
    await app.dispatch(
      registryChanged({
        ...registry,
        workspaces: [{ ...registry.workspaces[0], isReadOnly: true }],
      }),
    );
    phone.adapters.connectivity.setOnline(true);
    await app.dispatch(connectivityChanged(true));
    expect(heldRequests).toEqual([]);
  });
});

describe('changes to either end', () => {
  it.each([
    ['the community moves', saveRecords([buildCommunity('xixi', OTHER_POINT)])],
    ['the destination moves', saveDestination('office', OTHER_POINT)],
    ['the travel mode changes', saveDestination('office', { travelMode: 'walking' })],
  ])('recomputes when %s', async (_description, edit) => {
    const app = await launchApp(createMapPhone(), ONE_PAIR);
    await app.dispatch(edit);
    expect(app.getRow().route.durationMin).toBeGreaterThan(30);
  });

  it('keeps the route when the destination is renamed', async () => {
    const phone = createMapPhone();
    const app = await launchApp(phone, ONE_PAIR);
    holdRequests(phone);
    await app.dispatch(saveDestination('office', { name: 'Studio' }));
    expect(app.getRow().status).toBe('ok');
  });

  it('drops a late answer for the old position, and asks for the new one', async () => {
    const phone = createMapPhone();
    const { heldRequests, answerOldest } = holdRequests(phone);
    const app = await launchApp(phone, ONE_PAIR);
    await app.dispatch(saveDestination('office', OTHER_POINT));
    await answerOldest();
    expect(selectRecords(app.store.getState()).commute.size).toBe(0);
    expect(heldRequests.map(request => request.body.destination)).toEqual([OTHER_POINT]);
  });

  it('drops an answer for a deleted destination', async () => {
    const phone = createMapPhone();
    const { answerOldest } = holdRequests(phone);
    const app = await launchApp(phone, ONE_PAIR);
    await app.dispatch(deleteDestination('office'));
    await answerOldest();
    expect(selectRecords(app.store.getState()).commute.size).toBe(0);
  });

  it('restores typed minutes when the deletion of a destination is undone', async () => {
    const app = await launchApp(createMapPhone(), ONE_PAIR);
    await app.dispatch(saveManualMinutes('xixi', 'office', 45));
    const undoDeletion = await app.dispatch(deleteDestination('office'));
    await undoDeletion();
    expect(app.getRow()).toMatchObject({ status: 'ok', manualMinutes: 45, point: OFFICE_POINT });
  });

  it('keeps typed minutes when a route arrives', async () => {
    const phone = createMapPhone();
    const { answerOldest } = holdRequests(phone);
    const app = await launchApp(phone, [...ONE_PAIR, buildHome('a', 'xixi')]);
    await app.dispatch(saveManualMinutes('xixi', 'office', 45));
    await answerOldest();
    expect(selectListings(app.store.getState(), 'buy')[0].commuteMinutes).toEqual({ office: 45 });
  });
});

describe('pauses', () => {
  it('stays pending offline and resumes on reconnection', async () => {
    const phone = createMapPhone();
    phone.adapters.connectivity.setOnline(false);
    const app = await launchApp(phone, ONE_PAIR);
    expect(app.getRow().status).toBe('pending');
    phone.adapters.connectivity.setOnline(true);
    await app.dispatch(connectivityChanged(true));
    expect(app.getRow().status).toBe('ok');
  });

  it('resumes after a restart', async () => {
    const phone = createMapPhone();
    phone.adapters.connectivity.setOnline(false);
    (await launchApp(phone, ONE_PAIR)).stop();
    phone.adapters.connectivity.setOnline(true);
    expect((await launchApp(phone)).getRow().status).toBe('ok');
  });

  it('waits for Retry-After when rate-limited', async () => {
    const phone = createMapPhone();
    const restoreRoutes = phone.refuseOperation('calculateRoute', 'rateLimited', {
      'retry-after': '30',
    });
    const app = await launchApp(phone, ONE_PAIR);
    restoreRoutes();
    await advanceTime(29_000);
    expect(app.getRow().status).toBe('pending');
    await advanceTime(1_000);
    expect(app.getRow().status).toBe('ok');
  });

  it.each([
    ['databaseUnavailable', 'unreachable'],
    ['mapDataUnavailable', 'noMapData'],
  ])('stays pending after %s and resumes by itself', async (code, expectedReason) => {
    const phone = createMapPhone();
    const restoreRoutes = phone.refuseOperation('calculateRoute', code);
    const app = await launchApp(phone, ONE_PAIR);
    expect([app.getRow().status, selectPauseReason(app.store.getState())]).toEqual([
      'pending',
      expectedReason,
    ]);
    restoreRoutes();
    await advanceTime(300_000);
    expect(app.getRow().status).toBe('ok');
  });
});

describe('failures', () => {
  async function launchWithFailure(code = 'noRoadNearby') {
    const phone = createMapPhone();
    const restoreRoutes = phone.refuseOperation('calculateRoute', code);
    const app = await launchApp(phone, ONE_PAIR);
    restoreRoutes();
    return app;
  }

  it.each([
    ['noRoadNearby', 'noRoadNearby'],
    ['internalError', 'serverError'],
  ])('marks a pair failed after %s, and does not retry by itself', async (code, reason) => {
    const app = await launchWithFailure(code);
    await advanceTime(600_000);
    expect(app.getRow()).toMatchObject({ status: 'failed', reason });
  });

  it.each([
    ['its Retry', routeRetried('xixi:office')],
    ['a Retry of all pairs', failedRoutesRetried()],
    ['a move', saveDestination('office', OTHER_POINT)],
  ])('computes a failed pair after %s', async (_description, action) => {
    const app = await launchWithFailure();
    await app.dispatch(action);
    expect(app.getRow().status).toBe('ok');
  });

  it('computes the other pairs when one is refused', async () => {
    const app = await launchApp(createMapPhone(), [
      buildCommunity('beijing', { lat: 39.9, lng: 116.4 }),
      ...ONE_PAIR,
    ]);
    expect([
      app.getRow().status,
      selectRouteProgress(app.store.getState()).failedPairs.length,
    ]).toEqual(['ok', 1]);
  });

  it('marks a pair failed when its route cannot be saved', async () => {
    const phone = createMapPhone();
    await openNotebook(phone.adapters, ONE_PAIR);
    phone.adapters.storage.remainingWriteCount = 0;
    expect((await launchApp(phone)).getRow()).toMatchObject({
      status: 'failed',
      reason: 'saveFailed',
    });
  });
});
