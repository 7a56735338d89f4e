import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { storeSession } from '../../../../dev/storeSession';
import { findButton, pressControl } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createSharingPhones, type TestPhone } from '../../../../dev/testing/sync/TestPhone';
import { saveRecords } from '../../../store/records/recordThunks';
import {
  createInvite,
  removeMember,
  switchWorkspace,
} from '../../../store/workspaces/workspaceThunks';

const HOME = [buildCommunity('community'), buildHome('home', 'community')];

const getAccount = (phone: TestPhone) => phone.state.account.account;

async function setUpPhones() {
  const server = new InMemoryServer();
  const [owner, member] = await createSharingPhones(server, { edits: HOME });
  return { server, owner, member };
}

function renderDetail({ adapters, workspaceId }: TestPhone) {
  return renderApp({ adapters, route: { name: 'WorkspaceDetail', params: { workspaceId } } });
}

async function renderWorkspaces(server = new InMemoryServer()) {
  const adapters = createFakeAdapters(server.transport);
  await storeSession(adapters, server.createSession('lin@example.test', { isPro: true }));
  return renderApp({ adapters, records: [buildCar('car')], route: { name: 'Workspaces' } });
}

describe('Workspaces', () => {
  it('opens the paywall for a new workspace without Pro', async () => {
    await renderApp({ route: { name: 'Workspaces' } });
    await pressControl(/^New workspace/);
    expect(await screen.findByRole('heading', { name: 'Zhuxing Pro' })).toBeOnTheScreen();
  });

  it('uploads the notebook when the user turns on sync', async () => {
    const server = new InMemoryServer();
    await renderWorkspaces(server);
    await pressControl('Turn on sync');
    await findButton('Synced');
    expect([...server.state.workspaces.values()]).toMatchObject([{ listingCount: 1 }]);
  });

  it('creates a workspace and offers to invite someone', async () => {
    await renderWorkspaces();
    await pressControl(/^New workspace/);
    fireEvent.changeText(screen.getByLabelText('Name'), ' Our\tflat ');
    await pressControl('Create');
    expect(await screen.findByRole('heading', { name: 'Our flat' })).toBeOnTheScreen();
    expect(await findButton('Invite someone')).toBeOnTheScreen();
  });

  it('shows a wrong code beside the field, and keeps the text', async () => {
    await renderWorkspaces();
    await pressControl(/^Join with a code/);
    fireEvent.changeText(screen.getByLabelText('Invite code'), 'AAAA-BBBB-CCCC');
    await pressControl('Join');
    expect(await screen.findByText(/^This code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('AAAA-BBBB-CCCC');
  });

  it('joins with a pasted invitation, and switches to the workspace', async () => {
    const { server, owner } = await setUpPhones();
    const { code } = await owner.store.dispatch(createInvite(owner.workspaceId));
    const { adapters } = await renderWorkspaces(server);
    adapters.clipboard.getText = async () =>
      `邀请你加入住行记工作区「2026-HOME-LIST」。\n邀请码：${code}\n打开住行记`;
    await pressControl(/^Join with a code/);
    await pressControl('Paste');
    await screen.findByDisplayValue(code);
    await pressControl('Join');
    expect(
      await screen.findByRole('radio', { name: 'Our home, 1 listing · 3 members' }),
    ).toBeChecked();
  });
});

describe('workspace detail', () => {
  it('says what an invitee will see, then shares the code', async () => {
    const { owner } = await setUpPhones();
    await renderDetail(owner);
    await pressControl('Invite someone');
    expect(await screen.findByText(/^They will see and can edit everything/)).toBeOnTheScreen();
    await pressControl('Send invitation');
    await waitFor(() =>
      expect(owner.adapters.sharedItems[0].content).toMatch(/Our home.*\w{4}-\w{4}-\w{4}/s),
    );
  });

  it('removes a member after a confirmation', async () => {
    const { owner, member } = await setUpPhones();
    await renderDetail(owner);
    await pressControl(`Remove ${getAccount(member).email}`);
    await pressControl('Remove member');
    expect(await screen.findByText('Only you')).toBeOnTheScreen();
  });

  it('lets a member leave, but not invite, rename or delete', async () => {
    await renderDetail((await setUpPhones()).member);
    await findButton('Leave workspace');
    expect(screen.queryByRole('button', { name: /^(Invite|Rename|Delete|Remove)/ })).toBeNull();
  });

  it('warns about unsent changes before leaving', async () => {
    const { member } = await setUpPhones();
    await member.save(buildCar('car'));
    member.adapters.connectivity.setOnline(false);
    await renderDetail(member);
    await pressControl('Leave workspace');
    expect(
      await screen.findByText('1 change has not been sent, and will be lost.'),
    ).toBeOnTheScreen();
  });

  it('deletes the workspace after a confirmation', async () => {
    const { server, owner } = await setUpPhones();
    await renderDetail(owner);
    await pressControl('Delete workspace');
    await pressControl('Delete workspace');
    expect(await screen.findByText('No homes yet')).toBeOnTheScreen();
    expect(server.state.workspaces.size).toBe(0);
  });

  it('offers an export to a removed member', async () => {
    const { owner, member } = await setUpPhones();
    await owner.store.dispatch(removeMember(owner.workspaceId, getAccount(member).id));
    await renderDetail(member);
    expect(await findButton('Export as CSV')).toBeOnTheScreen();
  });
});

describe('sync status', () => {
  it('counts the unsent changes while offline', async () => {
    const { owner } = await setUpPhones();
    owner.adapters.connectivity.setOnline(false);
    const { store } = await renderApp({ adapters: owner.adapters });
    await act(() => store.dispatch(saveRecords([buildCar('first'), buildCar('second')])));
    expect(await findButton('Offline · 2 unsent changes')).toBeOnTheScreen();
  });

  it('gives the reason for a refused change, and discards it', async () => {
    const { owner } = await setUpPhones();
    await owner.addPhoto('home', Uint8Array.of(1, 2, 3));
    await renderApp({ adapters: owner.adapters });
    await pressControl('1 change refused');
    expect(await screen.findByText('Photo · 西溪云庐')).toBeOnTheScreen();
    expect(screen.getByText(/^The photo is damaged/)).toBeOnTheScreen();
    await pressControl('Discard');
    await pressControl('Discard');
    expect(await screen.findByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
  });
});

it('copies the selected listings to another workspace', async () => {
  const { owner, member } = await setUpPhones();
  await member.store.dispatch(switchWorkspace(member.state.workspaces.workspaces[0].id));
  const { store } = await renderApp({ adapters: member.adapters, records: HOME });
  fireEvent(await screen.findByTestId('listing'), 'longPress');
  await pressControl(/^Copy to/);
  await pressControl('Copy');
  await screen.findByText('Copied to Our home');
  expect(store.getState().records[owner.workspaceId].records.home.size).toBe(2);
});
