import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../../dev/openNotebook';
import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { getSavedListingSource } from '../../../store/drafts/createDrafts';
import { loadDraft, saveDraft } from '../../../store/drafts/draftThunks';
import { deleteListings } from '../../../store/listings/listingThunks';
import { purgeListings } from '../../../store/listings/purgeThunks';
import { selectRecords } from '../../../store/records/recordSelectors';
import { removeWorkspaceData } from '../removeWorkspaceData';

const RECORDS = [buildCommunity('community'), buildHome('home', 'community'), buildCar('car')];

/** Leaves a draft with one unsaved photo, then deletes its listing. */
async function openWithDraft(mode, listingId) {
  const adapters = createFakeAdapters();
  const store = await openNotebook(adapters, RECORDS);
  const workspaceId = store.getState().workspaces.activeWorkspaceId;
  const draft = getSavedListingSource(mode, listingId).createDraft(store.getState(), 1);
  const values = { ...draft.values, photos: [{ id: 'unsaved', mimeType: 'image/jpeg' }] };
  await adapters.photoFiles.writeFile('unsaved.jpg', Uint8Array.of(1));
  await store.dispatch(saveDraft({ ...draft, workspaceId, values }));
  await store.dispatch(deleteListings([listingId]));
  return { adapters, store, workspaceId, readDraft: () => store.dispatch(loadDraft([draft.name])) };
}

test.each([
  ['buy', 'home'],
  ['car', 'car'],
])('purging a %s listing removes its draft', async (mode, listingId) => {
  const { store, readDraft } = await openWithDraft(mode, listingId);
  await store.dispatch(purgeListings([listingId]));
  expect(await readDraft()).toBeNull();
});

test('purging a listing removes the unsaved photo files of its draft', async () => {
  const { adapters, store } = await openWithDraft('car', 'car');
  await store.dispatch(purgeListings(['car']));
  expect(await adapters.photoFiles.listFileNames()).toEqual([]);
});

test('purging a listing keeps the draft of another', async () => {
  const { store, readDraft } = await openWithDraft('car', 'car');
  await store.dispatch(deleteListings(['home']));
  await store.dispatch(purgeListings(['home']));
  expect(await readDraft()).toMatchObject({ recordId: 'car' });
});

test('removing a workspace removes the unsaved photo files of its drafts', async () => {
  const { adapters, store, workspaceId } = await openWithDraft('car', 'car');
  await removeWorkspaceData(adapters, workspaceId, selectRecords(store.getState()));
  expect(await adapters.photoFiles.listFileNames()).toEqual([]);
});
