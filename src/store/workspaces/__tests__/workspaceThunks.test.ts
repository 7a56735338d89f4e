import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { setUpCouple } from '../../../../dev/testing/sync/setUpCouple';
import { loseResponse, syncInOrder, TestPhone } from '../../../../dev/testing/sync/TestPhone';
import { PNG_BYTES } from '../../../../dev/testing/sync/testServers';
import { importListings } from '../../csv/importThunks';
import { saveRecords } from '../../records/recordThunks';
import { copyListingsToWorkspace } from '../copyThunks';
import { selectActiveWorkspace } from '../workspacesSlice';
import { leaveWorkspace, renameWorkspace, switchWorkspace } from '../workspaceThunks';

const openLocalNotebook = (phone: TestPhone) =>
  phone.store.dispatch(switchWorkspace(phone.state.workspaces.workspaces[0].id));
const listCommunityNames = (phone: TestPhone) =>
  [...phone.records.community.values()].map(({ fields }) => fields.name);

describe('switching', () => {
  it('sends queued writes, communities too, to the workspace that they were made in', async () => {
    const { owner, member } = await setUpCouple([]);
    await member.save(buildCommunity('community'), buildHome('home', 'community'));
    const importedHome = {
      type: 'home',
      fields: { mode: 'buy', price: 2_000_000, areaSqm: 70 },
      community: { name: '翠苑' },
    };
    const importTask = member.store.dispatch(importListings([importedHome]));
    await openLocalNotebook(member);
    await importTask;
    await member.restart();
    await syncInOrder(member, owner);

    expect([owner.records.home.size, listCommunityNames(owner).sort()]).toEqual([
      2,
      ['翠苑', '西溪云庐'],
    ]);
    expect([member.records.home.size, listCommunityNames(member)]).toEqual([0, []]);
  });

  it('stays in the current workspace if the other cannot be read', async () => {
    const { member } = await setUpCouple();
    await member.restart();
    member.adapters.storage.getAllKeys = () => Promise.reject(new Error('The read failed'));
    await expect(openLocalNotebook(member)).rejects.toMatchObject({ code: 'storageRead' });
    expect(member.records.car.size).toBe(1);
  });
});

describe('membership', () => {
  it('merges nothing into a joined workspace', async () => {
    const { server, owner } = await setUpCouple();
    const phone = await TestPhone.create(server);
    await phone.save(buildCar('private-car'));
    await phone.signIn();
    await phone.join(owner);
    await syncInOrder(phone, owner);
    expect([...owner.records.car.keys(), ...phone.records.car.keys()]).toEqual(['car', 'car']);
  });

  it("shows the owner's new name to a member", async () => {
    const { owner, member } = await setUpCouple();
    await owner.store.dispatch(renameWorkspace(owner.workspaceId, 'Shortlist'));
    await member.sync();
    expect(selectActiveWorkspace(member.state).name).toBe('Shortlist');
  });

  it('completes a leave whose first response was lost', async () => {
    const { member } = await setUpCouple();
    const leave = leaveWorkspace(member.workspaceId);
    member.interceptOnce('/workspaces', loseResponse);
    await expect(member.store.dispatch(leave)).rejects.toMatchObject({ code: 'unreachable' });
    await member.store.dispatch(leave);
    expect(member.status).toBe('local');
  });

  it('pulls everything again after leaving and rejoining', async () => {
    const { owner, member } = await setUpCouple();
    await member.store.dispatch(leaveWorkspace(member.workspaceId));
    await member.join(owner);
    await member.sync();
    expect(member.records.car.size).toBe(1);
  });

  it('refuses a save to a workspace that has left the phone', async () => {
    const { member } = await setUpCouple();
    const { workspaceId } = member;
    await member.store.dispatch(leaveWorkspace(workspaceId));
    await expect(
      member.store.dispatch(saveRecords([buildCar('late')], { workspaceId })),
    ).rejects.toMatchObject({ code: 'readOnlyWorkspace' });
  });
});

describe('copying listings', () => {
  async function copyLocalHomes(sharedEdits) {
    const { owner, member } = await setUpCouple(sharedEdits);
    await openLocalNotebook(member);
    await member.save(
      buildCommunity('local', { metroStation: '蒋村', buildYear: 2014 }),
      buildHome('first', 'local', { notes: 'Bright' }),
      buildHome('second', 'local'),
    );
    await member.addPhoto('first');
    await member.store.dispatch(copyListingsToWorkspace(['first', 'second'], owner.workspaceId));
    await syncInOrder(member, owner);
    return { owner, member };
  }

  it('gives homes of one community one copy of it', async () => {
    const { owner } = await copyLocalHomes([]);
    const [communityId, ...otherIds] = owner.records.community.keys();
    expect([...owner.records.home.values()]).toMatchObject([
      { fields: { communityId } },
      { fields: { communityId } },
    ]);
    expect(otherIds).toEqual([]);
  });

  it('fills the blanks of a matching community and overwrites nothing', async () => {
    const { owner } = await copyLocalHomes([buildCommunity('shared', { buildYear: 2015 })]);
    expect([...owner.records.community.values()]).toMatchObject([
      { id: 'shared', fields: { metroStation: '蒋村', buildYear: 2015 } },
    ]);
  });

  it('attaches the photo to the copy', async () => {
    const { owner } = await copyLocalHomes([]);
    const [photo] = owner.records.photo.values();
    expect([
      owner.getFields('home', photo.fields.listingId).notes,
      owner.getPhotoFile(photo.id),
    ]).toEqual(['Bright', PNG_BYTES]);
  });

  it('leaves the originals where they are', async () => {
    const { member } = await copyLocalHomes([]);
    expect([...member.records.home.keys()]).toEqual(['first', 'second']);
  });
});
