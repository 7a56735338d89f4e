import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestMultiple } from 'react-native-permissions';

import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const ASSET = {
  uri: 'file:///tmp/a.jpg',
  type: 'image/jpeg',
  fileSize: 900,
  width: 40,
  height: 30,
};

function pickFromLibrary(response) {
  launchImageLibrary.mockResolvedValue(response);
  return photoPicker.pickPhotos('library', 5);
}

afterEach(() => jest.restoreAllMocks());

test("reads iOS's image/jpg as a JPEG", async () => {
  const { photos } = await pickFromLibrary({ assets: [{ ...ASSET, type: 'image/jpg' }] });
  expect(photos).toEqual([
    { uri: ASSET.uri, mimeType: 'image/jpeg', sizeBytes: 900, width: 40, height: 30 },
  ]);
});

test('leaves out dimensions that Android could not read', async () => {
  const { photos } = await pickFromLibrary({ assets: [{ ...ASSET, width: -1, height: -1 }] });
  expect(photos[0]).not.toHaveProperty('width');
});

test('keeps the supported photos of a selection and counts the others', async () => {
  const result = await pickFromLibrary({ assets: [{ ...ASSET, type: 'image/gif' }, ASSET] });
  expect(result).toMatchObject({ photos: [{ uri: ASSET.uri }], unsupportedCount: 1 });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'unavailable'],
  [{ assets: [{ ...ASSET, type: 'image/gif' }] }, 'unsupportedFormat'],
])('maps the response %j to %s', async (response, status) => {
  expect(await pickFromLibrary(response)).toEqual({ status });
});

test('reports a blocked camera on iOS instead of opening it', async () => {
  requestMultiple.mockResolvedValue({ 'ios.permission.CAMERA': 'blocked' });
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

test('opens the camera on Android without a permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({ 'android.permission.CAMERA': 'blocked' });
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  expect((await photoPicker.pickPhotos('camera', 1)).status).toBe('picked');
});
