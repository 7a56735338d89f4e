import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { LIMITS } from '../../../../common/limits';
import { APP_SETTINGS_URL, createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../../dev/openNotebook';
import { pressButton, pressMenuItem } from '../../../../dev/testing/interactions';
import { testViews } from '../../../../dev/testing/testViews';
import { photoDownloaded } from '../../../store/photos/photosSlice';
import { AppProviders } from '../../app/AppProviders';
import { PhotoStrip } from '../PhotoStrip';

const PICKED_PHOTO = { uri: 'file:///tmp/new.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };

function Editor({ photoIds }) {
  const [photos, setPhotos] = useState(photoIds.map(id => ({ id, mimeType: 'image/jpeg' })));
  return <PhotoStrip photos={photos} onChange={setPhotos} />;
}

async function renderStrip(photoIds, pickResult = { status: 'picked', photos: [PICKED_PHOTO] }) {
  const adapters = {
    ...createFakeAdapters(),
    views: testViews,
    photoPicker: { pickPhotos: async () => pickResult },
  };
  adapters.photoFiles.temporaryFiles.set(PICKED_PHOTO.uri, new Uint8Array(1));
  const store = await openNotebook(adapters);
  render(
    <AppProviders adapters={adapters} store={store}>
      <Editor photoIds={photoIds} />
    </AppProviders>,
  );
  return { adapters, store };
}

async function chooseFromMenu(buttonName, itemName) {
  pressButton(buttonName);
  await pressMenuItem(itemName);
}

const getShownFileNames = () =>
  screen.queryAllByTestId('photo').map(image => image.props.source.uri.split('/').pop());

test('shows a new photo from its copy in the photo directory', async () => {
  const { adapters } = await renderStrip([]);
  await chooseFromMenu('Add photos', 'Take a photo');
  expect(getShownFileNames()).toEqual([[...adapters.photoFiles.files.keys()][0]]);
});

test('moves the chosen cover to the front', async () => {
  await renderStrip(['a', 'b', 'c']);
  await chooseFromMenu('Photo 3 of 3', 'Set as cover');
  expect(getShownFileNames()).toEqual(['c.jpg', 'a.jpg', 'b.jpg']);
});

test('deletes the file of a photo that is removed before it was saved', async () => {
  const { adapters } = await renderStrip([]);
  await chooseFromMenu('Add photos', 'Take a photo');
  await chooseFromMenu('Photo 1 of 1', 'Remove photo');
  expect(adapters.photoFiles.files.size).toBe(0);
});

test('deletes the files of a pick that ends after the editor closed', async () => {
  const { adapters } = await renderStrip([]);
  let finishPick;
  adapters.photoPicker.pickPhotos = () => new Promise(resolve => (finishPick = resolve));
  await chooseFromMenu('Add photos', 'Choose from library');
  screen.unmount();
  await act(async () => finishPick({ status: 'picked', photos: [PICKED_PHOTO] }));
  expect(adapters.photoFiles.files.size).toBe(0);
});

test('links a denied permission to the system settings', async () => {
  const { adapters } = await renderStrip([], { status: 'denied' });
  await chooseFromMenu('Add photos', 'Take a photo');
  await act(async () => pressButton('Open system settings'));
  expect(adapters.openedUrls).toEqual([APP_SETTINGS_URL]);
});

test('names the size limit when a photo is too large', async () => {
  await renderStrip([], {
    status: 'picked',
    photos: [{ ...PICKED_PHOTO, sizeBytes: LIMITS.photoBytes + 1 }],
  });
  await chooseFromMenu('Add photos', 'Choose from library');
  expect(screen.getByText('Photos over 20 MB were not added.')).toBeOnTheScreen();
});

test('disables adding at the photo limit', async () => {
  await renderStrip(Array.from({ length: LIMITS.photosPerListing }, (_, index) => `${index}`));
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});

test('shows a missing photo again once it is downloaded', async () => {
  const { store } = await renderStrip(['a']);
  fireEvent(screen.getByTestId('photo'), 'error');
  const namesWhileMissing = getShownFileNames();
  await act(async () => store.dispatch(photoDownloaded()));
  expect([namesWhileMissing, getShownFileNames()]).toEqual([[], ['a.jpg']]);
});
