import { act, screen, waitFor } from '@testing-library/react-native';

import { openNotebook } from '../../../../dev/openNotebook';
import { buildCar } from '../../../../dev/recordBuilders';
import { createPhone, EMAIL } from '../../../../dev/testing/accountTestSupport';
import { pressControl } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectAccount, sessionExpired } from '../../../store/account/accountSlice';
import { selectRecords } from '../../../store/records/recordSelectors';
import { saveRecords } from '../../../store/records/recordThunks';
import { syncNow } from '../../../store/sync/syncThunks';
import { selectActiveWorkspaceId } from '../../../store/workspaces/workspacesSlice';
import { createWorkspace } from '../../../store/workspaces/workspaceThunks';

/** Opens the Account screen of a phone whose workspace, with one car, has synced. */
async function renderSyncedPhone() {
  const { server, adapters } = await createPhone('pro');
  const setupStore = await openNotebook(adapters, [buildCar('synced')]);
  await setupStore.dispatch(
    createWorkspace(selectActiveWorkspaceId(setupStore.getState()), 'Home'),
  );
  await setupStore.dispatch(syncNow());
  const app = await renderApp({ adapters, route: { name: 'Account' } });
  return { server, ...app, countCars: () => selectRecords(app.store.getState()).car.size };
}

async function openSheet(action) {
  await pressControl(action);
  await screen.findByRole('radio', { name: /^Keep/ });
}

it('keeps the own workspace on sign-out by default', async () => {
  const { countCars } = await renderSyncedPhone();
  await openSheet('Sign out');
  await pressControl('Sign out');
  await waitFor(() => expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen());
  expect(screen.getByText('You are not signed in')).toBeOnTheScreen();
  expect(countCars()).toBe(1);
});

it('removes the own workspace on sign-out if asked to', async () => {
  const { countCars } = await renderSyncedPhone();
  await openSheet('Sign out');
  await pressControl(/^Remove/, 'radio');
  await pressControl('Sign out');
  await waitFor(() => expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen());
  expect(countCars()).toBe(0);
});

describe('with an unsent change', () => {
  async function openSheetOffline() {
    const app = await renderSyncedPhone();
    act(() => app.adapters.connectivity.setOnline(false));
    await act(() => app.store.dispatch(saveRecords([buildCar('unsent')])));
    await openSheet('Sign out');
    return app;
  }

  it('warns before signing out', async () => {
    await openSheetOffline();
    expect(screen.getByText('1 change has not synced')).toBeOnTheScreen();
  });

  it('drops the warning after Sync now', async () => {
    const { adapters } = await openSheetOffline();
    act(() => adapters.connectivity.setOnline(true));
    await pressControl('Sync now');
    await waitFor(() =>
      expect(screen.queryByText('1 change has not synced')).not.toBeOnTheScreen(),
    );
  });
});

it('deletes the account on the server and keeps the notebook', async () => {
  const { server, store, countCars } = await renderSyncedPhone();
  const { id } = selectAccount(store.getState());
  await openSheet('Delete account');
  await pressControl('Delete account');
  await waitFor(() => expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen());

  expect(server.createSession(EMAIL).account.id).not.toBe(id);
  expect(countCars()).toBe(1);
});

it('offers to sign in again, with the address filled in, after the session expired', async () => {
  const { store } = await renderSyncedPhone();
  await act(async () => store.dispatch(sessionExpired()));
  await pressControl('Sign in again');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
});
