import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { setUpCouple } from '../../../../dev/testing/sync/setUpCouple';
import { loseRequest } from '../../../../dev/testing/sync/TestPhone';
import { entitlementChanged, proLapsed } from '../../../store/account/accountSlice';
import { connectivityChanged } from '../../../store/connectivitySlice';
import { useSyncScheduler } from '../useSyncScheduler';

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function renderScheduler() {
  const { owner: phone } = await setUpCouple();
  const appStateListeners = new Set<(status: string) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  // The longest delay that the jitter allows.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.useFakeTimers();
  phone.requests.length = 0;
  renderHook(useSyncScheduler, {
    wrapper: ({ children }) => <Provider store={phone.store}>{children}</Provider>,
  });
  await advanceTime(0);

  const performAction = async (action: () => unknown) => {
    await act(async () => action());
    await advanceTime(0);
  };
  return {
    phone,
    performAction,
    dispatch: action => performAction(() => phone.store.dispatch(action)),
    setAppState: (status: string) =>
      performAction(() => [...appStateListeners].forEach(listener => listener(status))),
    countRuns: () => phone.requests.filter(request => request === 'get /workspaces').length,
  };
}

it('syncs at launch, and then every 30 seconds', async () => {
  const { countRuns } = await renderScheduler();
  await advanceTime(29_000);
  expect(countRuns()).toBe(1);
  await advanceTime(1_000);
  expect(countRuns()).toBe(2);
});

it('sends a write within a second', async () => {
  const { phone, performAction } = await renderScheduler();
  await performAction(() => phone.editCar('car', { notes: 'New' }));
  await advanceTime(1_000);
  expect(phone.unsentCount).toBe(0);
});

it('waits while offline, and syncs on reconnection', async () => {
  const { dispatch, countRuns } = await renderScheduler();
  await dispatch(connectivityChanged(false));
  await advanceTime(120_000);
  expect(countRuns()).toBe(1);
  await dispatch(connectivityChanged(true));
  expect(countRuns()).toBe(2);
});

it('waits during a lapse, and syncs on renewal', async () => {
  const { dispatch, countRuns } = await renderScheduler();
  await dispatch(proLapsed());
  await advanceTime(120_000);
  expect(countRuns()).toBe(1);
  await dispatch(entitlementChanged({ isPro: true, expiresAt: null }));
  expect(countRuns()).toBe(2);
});

it('syncs on leaving the app and on returning, and not in between', async () => {
  const { setAppState, countRuns } = await renderScheduler();
  await setAppState('background');
  await advanceTime(120_000);
  expect(countRuns()).toBe(2);
  await setAppState('active');
  expect(countRuns()).toBe(3);
});

it('backs off while the server is unreachable', async () => {
  const { phone, performAction, countRuns } = await renderScheduler();
  phone.interceptor = loseRequest;
  await performAction(() => phone.editCar('car', { notes: 'New' }));
  const runTimes = [];
  for (let second = 1; second <= 20; second += 1) {
    const previousCount = countRuns();
    await advanceTime(1_000);
    if (countRuns() > previousCount) runTimes.push(second);
  }
  expect(runTimes).toEqual([1, 3, 7, 15]);
});
