import { createFakeBilling } from '../../../../dev/FakeBilling';
import { openNotebook } from '../../../../dev/openNotebook';
import { createPhone, EMAIL } from '../../../../dev/testing/accountTestSupport';
import { PurchaseCancelledError } from '../../../services/billing/PurchaseCancelledError';
import { selectAccount, selectIsPro, selectPlanStatus, selectSession } from '../accountSlice';
import { purchasePlan, refreshEntitlement } from '../billingThunks';
import { startSession } from '../signInThunks';
import { deleteAccount, signOut } from '../signOutThunks';

const KEEP = { keepsOwnWorkspaces: true };

async function openPhone(account) {
  const phone = await createPhone(account);
  return { ...phone, store: await openNotebook(phone.adapters) };
}

const restart = async adapters => (await openNotebook(adapters)).getState();

/** Holds back the answers to GET /entitlement. Returns the function that sends them. */
function delayEntitlement(server, entitlement) {
  let release;
  const answer = new Promise(resolve => (release = () => resolve(entitlement)));
  server.addRoute({ method: 'get', path: '/entitlement', access: 'public', handle: () => answer });
  return release;
}

describe('the session', () => {
  it('survives a restart, with its plan, without the network', async () => {
    const { adapters } = await createPhone('pro');
    adapters.connectivity.setOnline(false);
    expect(selectIsPro(await restart(adapters))).toBe(true);
  });

  it('has its token only in the keychain', async () => {
    const { adapters, store } = await openPhone('pro');
    const { token } = selectSession(store.getState());
    const entries = await adapters.storage.getMany(await adapters.storage.getAllKeys());
    expect(await adapters.tokenStorage.getToken()).toBe(token);
    expect(JSON.stringify(entries)).not.toContain(token);
  });

  it('ignores a token that the keychain kept from an earlier install', async () => {
    const { adapters } = await createPhone('signedOut');
    await adapters.tokenStorage.setToken('earlier');
    expect(selectSession(await restart(adapters))).toBeNull();
  });

  it('counts as expired when the keychain cannot be read', async () => {
    const { adapters } = await createPhone('pro');
    adapters.tokenStorage.getToken = () => Promise.reject(new Error('Keystore is unavailable'));
    expect(selectPlanStatus(await restart(adapters))).toBe('sessionExpired');
  });

  it("never pairs one account with another's token after a failed write", async () => {
    const { server, adapters, store } = await openPhone('pro');
    adapters.tokenStorage.setToken = () => Promise.reject(new Error('Keystore is unavailable'));
    await expect(
      store.dispatch(startSession(server.createSession('other@example.test'))),
    ).rejects.toThrow();
    expect(selectSession(await restart(adapters))).toBeNull();
  });
});

describe('signing out', () => {
  it('revokes the token on the server', async () => {
    const { server, store } = await openPhone('free');
    const revocation = new Promise(resolve =>
      server.addRoute({
        method: 'post',
        path: '/auth/sign-out',
        access: 'signedIn',
        handle: ({ token }) => resolve(token),
      }),
    );
    const { token } = selectSession(store.getState());
    await store.dispatch(signOut(KEEP));
    expect(await revocation).toBe(token);
  });

  it('works offline', async () => {
    const { adapters, store } = await openPhone('pro');
    adapters.connectivity.setOnline(false);
    await store.dispatch(signOut(KEEP));
    expect([
      selectAccount(await restart(adapters)),
      await adapters.tokenStorage.getToken(),
    ]).toEqual([null, null]);
  });
});

it('stays signed in when the server does not confirm an account deletion', async () => {
  const { adapters, store } = await openPhone('pro');
  adapters.connectivity.setOnline(false);
  await expect(store.dispatch(deleteAccount(KEEP))).rejects.toMatchObject({ code: 'unreachable' });
  expect(selectSession(store.getState())?.email).toBe(EMAIL);
});

describe('billing', () => {
  it('cancels a purchase without a code', async () => {
    const { store } = await openPhone('free');
    await expect(store.dispatch(purchasePlan('yearly', async () => null))).rejects.toThrow(
      PurchaseCancelledError,
    );
  });

  it('does not let a slow refresh undo a purchase', async () => {
    const { server, store } = await openPhone('free');
    const release = delayEntitlement(server, { isPro: false, expiresAt: null });
    const refresh = store.dispatch(refreshEntitlement());

    await store.dispatch(purchasePlan('yearly', async () => server.createActivationCode('yearly')));
    release();
    await refresh;

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it("does not give one account's Pro to the next account", async () => {
    const { server, store } = await openPhone('pro');
    const release = delayEntitlement(server, server.setPro(EMAIL, true));
    const refresh = store.dispatch(refreshEntitlement());

    await store.dispatch(startSession(server.createSession('other@example.test')));
    release();
    await refresh;

    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('grants Pro on the server with FakeBilling, without a code', async () => {
    const { server, adapters, store } = await openPhone('free');
    adapters.createBilling = createFakeBilling;
    await store.dispatch(purchasePlan('yearly', async () => null));
    expect(server.createSession(EMAIL).entitlement.isPro).toBe(true);
  });
});
