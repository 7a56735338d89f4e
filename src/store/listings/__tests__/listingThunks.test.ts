import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../../dev/openNotebook';
import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { getIds } from '../../../../dev/testing/buildListings';
import { selectListingPhotos } from '../../photos/photoSelectors';
import { selectCommunities } from '../../records/recordSelectors';
import { saveRecords } from '../../records/recordThunks';
import { selectDeletedListings } from '../deletedListingSelectors';
import { duplicateCars } from '../duplicateCars';
import { selectListing, selectListings } from '../listingSelectors';
import { deleteListings, restoreListings } from '../listingThunks';
import { purgeExpiredRecords, purgeListings } from '../purgeThunks';

const DELETED_AT = '2027-01-01T00:00:00.000Z';
const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1_000;

async function openWithPhotographedCar(carFields = {}, getTime = undefined) {
  const adapters = createFakeAdapters();
  await adapters.photoFiles.writeFile('photo.jpg', Uint8Array.of(1, 2, 3));
  const photo = {
    type: 'photo',
    id: 'photo',
    fields: { listingId: 'car', position: 0, mimeType: 'image/jpeg' },
  };
  return {
    adapters,
    store: await openNotebook(adapters, [buildCar('car', carFields), photo], getTime),
  };
}

test('a deleted listing moves from its list to Recently Deleted', async () => {
  const store = await openNotebook(createFakeAdapters(), [buildCar('car')]);
  await store.dispatch(deleteListings(['car']));
  expect(selectListings(store.getState(), 'car')).toEqual([]);
  expect(getIds(selectDeletedListings(store.getState()))).toEqual(['car']);
});

test('restoring a home restores its deleted community', async () => {
  const records = [
    buildCommunity('community', { deletedAt: DELETED_AT }),
    buildHome('home', 'community', { deletedAt: DELETED_AT }),
  ];
  const store = await openNotebook(createFakeAdapters(), records);
  await store.dispatch(restoreListings(['home']));
  expect(getIds(selectCommunities(store.getState()))).toEqual(['community']);
});

test.each([
  ['keeps a listing just under 30 days', THIRTY_DAYS_MS - 1, 1],
  ['purges a listing 30 days', THIRTY_DAYS_MS, 0],
])('%s after its deletion', async (_title, elapsedMs, expectedCount) => {
  const { store } = await openWithPhotographedCar(
    { deletedAt: DELETED_AT },
    () => Date.parse(DELETED_AT) + elapsedMs,
  );
  await store.dispatch(purgeExpiredRecords());
  expect(selectDeletedListings(store.getState())).toHaveLength(expectedCount);
});

test('a purge removes the photo files', async () => {
  const { adapters, store } = await openWithPhotographedCar({ deletedAt: DELETED_AT });
  await store.dispatch(purgeListings(['car']));
  expect(await adapters.photoFiles.listFileNames()).toEqual([]);
});

test('a duplicate has the fields of its original', async () => {
  const store = await openNotebook(createFakeAdapters(), [
    buildCar('car', { dealer: '滨江店', discount: 20_000 }),
  ]);
  const {
    copyIds: [copyId],
  } = await store.dispatch(duplicateCars(['car']));
  expect(selectListing(store.getState(), 'car', copyId).fields).toMatchObject({
    dealer: '滨江店',
    discount: 20_000,
  });
});

test('a duplicate keeps its photo after the original is purged', async () => {
  const { adapters, store } = await openWithPhotographedCar();
  const {
    copyIds: [copyId],
  } = await store.dispatch(duplicateCars(['car']));
  await store.dispatch(deleteListings(['car']));
  await store.dispatch(purgeListings(['car']));

  const [photo] = selectListingPhotos(store.getState(), copyId);
  expect(await adapters.photoFiles.readFile(`${photo.id}.jpg`)).toEqual(Uint8Array.of(1, 2, 3));
});

test('a duplicate reports a photo that has not been downloaded', async () => {
  const { adapters, store } = await openWithPhotographedCar();
  await adapters.photoFiles.removeFile('photo.jpg');
  expect(await store.dispatch(duplicateCars(['car']))).toMatchObject({ missingPhotoCount: 1 });
});

test('an edit of one home keeps the identity of the others', async () => {
  const records = [
    buildCommunity('community'),
    buildHome('edited', 'community'),
    buildHome('other', 'community'),
  ];
  const store = await openNotebook(createFakeAdapters(), records);
  const expectedListing = selectListing(store.getState(), 'buy', 'other');
  await store.dispatch(saveRecords([{ type: 'home', id: 'edited', fields: { price: 1 } }]));
  expect(selectListing(store.getState(), 'buy', 'other')).toBe(expectedListing);
});
