import { LIMITS } from '../../../../common/limits';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../../dev/openNotebook';
import { buildCar } from '../../../../dev/recordBuilders';
import { getPhotoUri } from '../../../services/photos/photoStorage';
import { selectCoverPhoto, selectListingPhotos } from '../photoSelectors';
import {
  discardUnsavedPhotos,
  importPhotos,
  saveWithCopiedPhotos,
  saveWithPhotos,
} from '../photoThunks';

let adapters;
let store;

function offerPhotos(sizes) {
  const photos = sizes.map((sizeBytes, index) => ({
    uri: `file:///tmp/${index}.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes,
  }));
  photos.forEach(({ uri }, index) =>
    adapters.photoFiles.temporaryFiles.set(uri, new Uint8Array([index])),
  );
  adapters.photoPicker = { pickPhotos: async () => ({ status: 'picked', photos }) };
}

async function pickPhotos(count) {
  offerPhotos(Array(count).fill(1));
  return (await store.dispatch(importPhotos('library', 0))).photos;
}

const savePhotos = (initialPhotos, photos) =>
  store.dispatch(saveWithPhotos(() => [], { listingId: 'car', initialPhotos, photos }));
const getPhotoIds = (listingId = 'car') =>
  selectListingPhotos(store.getState(), listingId).map(photo => photo.id);
const duplicateCar = fields =>
  store.dispatch(
    saveWithCopiedPhotos(() => [buildCar('copy', fields)], new Map([['car', 'copy']])),
  );

async function attachPhotos(count) {
  const photos = await pickPhotos(count);
  await savePhotos([], photos);
  return photos;
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  store = await openNotebook(adapters, [buildCar('car')]);
});

describe('importPhotos', () => {
  test('accepts a photo at the size limit and reports one just past it', async () => {
    offerPhotos([LIMITS.photoBytes, LIMITS.photoBytes + 1]);
    const { photos, problems } = await store.dispatch(importPhotos('library', 0));
    expect([photos.length, problems]).toEqual([1, ['tooLarge']]);
  });

  test('fills the listing to its limit and reports the rest', async () => {
    offerPhotos([1, 1, 1]);
    const { photos, problems } = await store.dispatch(
      importPhotos('library', LIMITS.photosPerListing - 2),
    );
    expect([photos.length, problems]).toEqual([2, ['tooMany']]);
  });

  test('leaves no file when one copy fails', async () => {
    offerPhotos([1, 1]);
    adapters.photoFiles.temporaryFiles.delete('file:///tmp/1.jpg');
    await expect(store.dispatch(importPhotos('library', 0))).rejects.toMatchObject({
      code: 'storageWrite',
    });
    expect(adapters.photoFiles.files.size).toBe(0);
  });
});

describe('saveWithPhotos', () => {
  test('finds a photo after the temporary directory is emptied and the container moves', async () => {
    await attachPhotos(1);
    adapters.photoFiles.temporaryFiles.clear();
    adapters.photoFiles.directoryUri = 'file:///moved/photos/';
    const restartedStore = await openNotebook(adapters);
    const uri = getPhotoUri(
      adapters.photoFiles,
      selectCoverPhoto(restartedStore.getState(), 'car'),
    );
    expect(await adapters.photoFiles.hasFile(uri.replace('file:///moved/photos/', ''))).toBe(true);
  });

  test('makes a new photo the cover', async () => {
    const [first, second] = await attachPhotos(2);
    const [third] = await pickPhotos(1);
    await savePhotos([first, second], [third, first, second]);
    expect(getPhotoIds()).toEqual([third.id, first.id, second.id]);
  });

  test('deletes the record and the file of a removed photo', async () => {
    const [first, second] = await attachPhotos(2);
    await savePhotos([first, second], [second]);
    expect([getPhotoIds(), await adapters.photoFiles.listFileNames()]).toEqual([
      [second.id],
      [`${second.id}.jpg`],
    ]);
  });

  test('keeps the file of a removed photo when the save is refused', async () => {
    const initialPhotos = await attachPhotos(1);
    const getInvalidEdits = () => [buildCar('car', { guidePrice: -1 })];
    await expect(
      store.dispatch(
        saveWithPhotos(getInvalidEdits, { listingId: 'car', initialPhotos, photos: [] }),
      ),
    ).rejects.toThrow();
    expect(adapters.photoFiles.files.size).toBe(1);
  });

  test('keeps a cover that was chosen elsewhere while the editor was open', async () => {
    const [first, second] = await attachPhotos(2);
    const [third] = await pickPhotos(1);
    await savePhotos([first, second], [second, first]);
    await savePhotos([first, second], [first, second, third]);
    expect(getPhotoIds()).toEqual([second.id, first.id, third.id]);
  });

  test('does not revive a photo that was removed elsewhere while the editor was open', async () => {
    const [first, second] = await attachPhotos(2);
    await savePhotos([first, second], [first]);
    await savePhotos([first, second], [second, first]);
    expect(getPhotoIds()).toEqual([first.id]);
  });
});

test('discardUnsavedPhotos removes only the files that have no record', async () => {
  const [saved] = await attachPhotos(1);
  await store.dispatch(discardUnsavedPhotos([saved, ...(await pickPhotos(1))]));
  expect(await adapters.photoFiles.listFileNames()).toEqual([`${saved.id}.jpg`]);
});

describe('saveWithCopiedPhotos', () => {
  test("keeps the copy's photos, in order, after the original's are removed", async () => {
    const photos = await attachPhotos(2);
    await duplicateCar();
    await savePhotos(photos, []);
    const contents = await Promise.all(
      getPhotoIds('copy').map(id => adapters.photoFiles.readFile(`${id}.jpg`)),
    );
    expect(contents).toEqual([new Uint8Array([0]), new Uint8Array([1])]);
  });

  test('counts a photo that has not been downloaded', async () => {
    const [first] = await attachPhotos(2);
    await adapters.photoFiles.removeFile(`${first.id}.jpg`);
    expect(await duplicateCar()).toBe(1);
  });

  test('removes the copied files when the save is refused', async () => {
    await attachPhotos(2);
    await expect(duplicateCar({ guidePrice: -1 })).rejects.toThrow();
    expect(adapters.photoFiles.files.size).toBe(2);
  });
});
