import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhone, EMAIL } from '../../../../dev/testing/accountTestSupport';
import { pressControl, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { proLapsed, selectIsPro, selectPlanStatus } from '../../../store/account/accountSlice';
import { refreshEntitlement } from '../../../store/account/billingThunks';

async function renderRoute(account, name?) {
  const { server, adapters } = await createPhone(account);
  const app = await renderApp({ adapters, route: name && { name } });
  const listRoutes = () => app.navigation.getRootState().routes.map(route => route.name);
  return { server, listRoutes, ...app };
}

async function submitCode(code) {
  await typeText('Activation code', code);
  await pressControl('Activate');
}

async function lapsePro({ server, store }) {
  server.setPro(EMAIL, false);
  await act(() => store.dispatch(refreshEntitlement()));
}

describe('activation', () => {
  it('turns on Pro with a code, then closes the paywall', async () => {
    const { server, store, listRoutes } = await renderRoute('free', 'Paywall');
    await pressControl('Activate Pro');
    await submitCode(server.createActivationCode('yearly'));
    await waitFor(() => expect(listRoutes()).toEqual(['Tabs']));
    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('keeps an invalid code for correction', async () => {
    await renderRoute('free', 'Paywall');
    await pressControl('Activate Pro');
    await submitCode('AAAA-BBBB');
    expect(await screen.findByRole('alert')).toHaveTextContent(/not valid/);
    expect(screen.getByLabelText('Activation code')).toHaveDisplayValue('AAAA-BBBB');
  });

  it('accepts the code of the other plan once that plan is chosen', async () => {
    const { server, store } = await renderRoute('free', 'Paywall');
    await pressControl('Activate Pro');
    await submitCode(server.createActivationCode('monthly'));
    await screen.findByText(/for the other plan/);

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Activate');

    await waitFor(() => expect(selectIsPro(store.getState())).toBe(true));
  });

  it('asks before it closes the prompt with a typed code', async () => {
    await renderRoute('free', 'Paywall');
    await pressControl('Activate Pro');
    await typeText('Activation code', 'AAAA-BBBB');
    await pressControl('Close');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('stays on the paywall when the prompt is dismissed', async () => {
    const { listRoutes } = await renderRoute('free', 'Paywall');
    await pressControl('Activate Pro');
    await screen.findByLabelText('Activation code');
    await pressControl('Close');
    await waitFor(() => expect(screen.queryByLabelText('Activation code')).not.toBeOnTheScreen());
    expect(listRoutes()).toEqual(['Tabs', 'Paywall']);
  });
});

it('shows an offline Pro user the active plan, and sells nothing', async () => {
  const { adapters } = await renderRoute('pro', 'Paywall');
  act(() => adapters.connectivity.setOnline(false));
  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByText(/^Until /)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

describe('restore', () => {
  it('finds Pro that was activated on another phone', async () => {
    const { server } = await renderRoute('free', 'Subscription');
    server.setPro(EMAIL, true);
    await pressControl('Restore purchases');
    expect(await screen.findByText(/^Pro is active until/)).toBeOnTheScreen();
  });

  it('says so when the account has no Pro', async () => {
    await renderRoute('free', 'Subscription');
    await pressControl('Restore purchases');
    expect(await screen.findByText('This account has no active Pro plan')).toBeOnTheScreen();
  });
});

describe('a lapse in the background', () => {
  it('opens the paywall over the tabs', async () => {
    const app = await renderRoute('pro');
    await lapsePro(app);
    expect(app.listRoutes()).toEqual(['Tabs', 'Paywall']);
  });

  it('waits until a form has closed', async () => {
    const app = await renderRoute('pro', 'CarEditor');
    await lapsePro(app);
    expect(app.listRoutes()).toEqual(['Tabs', 'CarEditor']);

    await act(async () => app.navigation.goBack());

    expect(app.listRoutes()).toEqual(['Tabs', 'Paywall']);
  });

  it('does not open the paywall again on the next 402', async () => {
    const app = await renderRoute('pro');
    await lapsePro(app);
    await pressControl('Close');
    await act(async () => app.store.dispatch(proLapsed()));
    expect(app.listRoutes()).toEqual(['Tabs']);
  });

  it('does not open the paywall again after a restart', async () => {
    const app = await renderRoute('pro');
    await lapsePro(app);
    screen.unmount();

    const { store, navigation } = await renderApp({ adapters: app.adapters });
    await act(() => store.dispatch(refreshEntitlement()));

    expect([selectPlanStatus(store.getState()), navigation.getRootState().routes.length]).toEqual([
      'lapsed',
      1,
    ]);
  });

  it('opens the paywall again for a lapse after a renewal', async () => {
    const app = await renderRoute('pro');
    await lapsePro(app);
    await pressControl('Close');
    app.server.setPro(EMAIL, true);
    await act(() => app.store.dispatch(refreshEntitlement()));

    await lapsePro(app);

    expect(app.listRoutes()).toEqual(['Tabs', 'Paywall']);
  });
});
