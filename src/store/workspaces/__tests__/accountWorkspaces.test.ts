import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildCar } from '../../../../dev/recordBuilders';
import { setUpCouple } from '../../../../dev/testing/sync/setUpCouple';
import { loseResponse, TestPhone } from '../../../../dev/testing/sync/TestPhone';
import { SIGNED_OUT_STATE } from '../../account/accountSlice';
import { saveAccountState } from '../../account/signInThunks';
import { selectIsFirstSyncOffered } from '../../sync/syncSelectors';
import { getSignOutSummary, releaseWorkspaces } from '../accountWorkspaces';
import { declineSync } from '../workspaceThunks';

const getEmail = (phone: TestPhone) => phone.state.account.account.email;

async function signOut(phone: TestPhone, options = {}) {
  const { id } = phone.state.account.account;
  await phone.store.dispatch(saveAccountState(SIGNED_OUT_STATE));
  await phone.store.dispatch(
    releaseWorkspaces(id, { keepsOwnWorkspaces: true, isAccountDeleted: false, ...options }),
  );
}

async function signInWithLocalCar(server, email?: string) {
  const phone = await TestPhone.create(server);
  await phone.save(buildCar('local-car'));
  await phone.signIn({ email });
  await phone.sync();
  return phone;
}

describe('the first sync', () => {
  it('uploads nothing before the user agrees', async () => {
    const phone = await signInWithLocalCar(new InMemoryServer());
    expect([selectIsFirstSyncOffered(phone.state), phone.requests]).toEqual([
      true,
      ['get /workspaces'],
    ]);
  });

  it('is not offered again once declined', async () => {
    const phone = await signInWithLocalCar(new InMemoryServer());
    await phone.store.dispatch(declineSync(phone.workspaceId));
    await phone.restart();
    await phone.sync();
    expect(selectIsFirstSyncOffered(phone.state)).toBe(false);
  });

  it('continues if the response to the agreement was lost', async () => {
    const phone = await signInWithLocalCar(new InMemoryServer());
    phone.interceptOnce('/workspaces', loseResponse);
    await expect(phone.enableSync()).rejects.toMatchObject({ code: 'unreachable' });
    await phone.sync();
    expect(phone.status).toBe('synced');
  });

  it("opens the account's workspace on a new phone, without a question", async () => {
    const { server, member } = await setUpCouple();
    const newPhone = await TestPhone.create(server);
    await newPhone.signIn({ email: getEmail(member) });
    await newPhone.sync();
    expect([[...newPhone.records.car.keys()], selectIsFirstSyncOffered(newPhone.state)]).toEqual([
      ['car'],
      false,
    ]);
  });

  it("stays in a notebook that has records, and lists the account's workspace beside it", async () => {
    const { server, owner } = await setUpCouple();
    const phone = await signInWithLocalCar(server, getEmail(owner));
    expect([...phone.records.car.keys()]).toEqual(['local-car']);
    expect(phone.state.workspaces.workspaces.map(({ name }) => name)).toEqual([null, 'Our home']);
  });
});

describe('sign-out', () => {
  it('counts unsent changes and workspaces beforehand', async () => {
    const { member } = await setUpCouple();
    await member.editCar('car', { notes: 'Unsent' });
    expect(await member.store.dispatch(getSignOutSummary())).toEqual({
      unsentCount: 1,
      ownWorkspaceCount: 0,
      joinedWorkspaceCount: 1,
    });
  });

  it('resumes a kept workspace when the same account returns', async () => {
    const { owner } = await setUpCouple();
    const email = getEmail(owner);
    await signOut(owner);
    await owner.editCar('car', { notes: 'While signed out' });
    await owner.signIn({ email });
    await owner.sync();
    expect(owner.status).toBe('synced');
  });

  it.each([false, true])(
    'never lets another account upload a kept workspace (account deleted: %s)',
    async isAccountDeleted => {
      const { owner, member } = await setUpCouple();
      await owner.editCar('car', { notes: 'Private' });
      await signOut(owner, { isAccountDeleted });
      owner.requests.length = 0;
      await owner.signIn({ email: getEmail(member) });
      await owner.sync();
      expect([owner.requests, selectIsFirstSyncOffered(owner.state)]).toEqual([
        ['get /workspaces'],
        false,
      ]);
    },
  );

  it('erases an own workspace on request, and opens an empty notebook', async () => {
    const { owner } = await setUpCouple();
    const { workspaceId } = owner;
    await owner.addPhoto('car');
    await signOut(owner, { keepsOwnWorkspaces: false });
    expect([owner.status, owner.records.car.size, owner.adapters.photoFiles.files.size]).toEqual([
      'local',
      0,
      0,
    ]);
    expect(
      [...owner.adapters.storage.entries.keys()].filter(key => key.includes(workspaceId)),
    ).toEqual([]);
  });

  it('always erases a joined workspace', async () => {
    const { member } = await setUpCouple();
    await signOut(member);
    expect(member.state.workspaces.workspaces).toMatchObject([{ accountId: null }]);
  });

  it('stops a pull in progress, so that it leaves no record behind', async () => {
    const { owner, member } = await setUpCouple();
    await owner.save(buildCar('new-car'));
    await owner.sync();
    let signOutTask;
    member.interceptOnce('/sync', async (send, { signal }) => {
      signOutTask = signOut(member);
      await new Promise(resolve => signal.addEventListener('abort', resolve));
      return send();
    });
    await member.sync();
    await signOutTask;
    expect(
      [...member.adapters.storage.entries.keys()].filter(key => key.startsWith('record/')),
    ).toEqual([]);
  });
});
