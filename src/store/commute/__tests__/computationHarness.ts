import range from 'lodash/range';

import { mapRoutes } from '../../../../dev/inMemoryServer/mapRoutes';
import { openNotebook } from '../../../../dev/openNotebook';
import { buildCommunity } from '../../../../dev/recordBuilders';
import { connectivityChanged } from '../../connectivitySlice';
import { selectCommuteRows, selectRouteProgress } from '../commuteSelectors';
import { startRouteComputation } from '../routeComputation';

export function buildCommunities(count) {
  return range(count).map(index =>
    buildCommunity(`community-${index}`, { lat: 30.2 + index / 1000, lng: 120.1 }),
  );
}

/** Runs every promise that is ready, and the timers of the next `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Makes the server hold each route request until the test answers it. */
export function holdRequests({ server }) {
  const heldRequests = [];
  server.addRoute({
    ...mapRoutes.calculateRoute,
    handle: ({ body }) => new Promise(resolve => heldRequests.push({ body, resolve })),
  });
  async function answerOldest(durationMin = 20) {
    heldRequests.shift().resolve({ durationMin, distanceKm: 5, polyline: '??' });
    await advanceTime();
  }
  return { heldRequests, answerOldest };
}

export async function launchApp({ adapters }, records = []) {
  const store = await openNotebook(adapters, records);
  store.dispatch(connectivityChanged(adapters.connectivity.isOnline));
  const stop = store.dispatch(startRouteComputation(store.subscribe));
  await advanceTime();
  return {
    store,
    stop,
    getRow: () => selectCommuteRows(store.getState(), 'xixi')[0],
    getPendingCount: () => selectRouteProgress(store.getState()).pendingPairs.length,
    async dispatch(action) {
      const result = await store.dispatch(action);
      await advanceTime();
      return result;
    },
  };
}
