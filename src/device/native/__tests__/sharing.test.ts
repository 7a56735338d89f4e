import Share from 'react-native-share';

import { toFilePath } from '../files';
import { sharing } from '../sharing';
import { files, resetFileSystem } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw==' }));

const CSV_FILE = { name: '住行记 买房.csv', mimeType: 'text/csv', content: '\uFEFF小区\r\n' };

const getSharedPath = () => toFilePath(Share.open.mock.lastCall[0].url);

beforeEach(() => {
  resetFileSystem();
  // The user dismisses the sheet, for which the library rejects by default.
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  });
});

test('shares text as a UTF-8 file with its byte order mark', async () => {
  await sharing.shareTextFile(CSV_FILE);
  expect(files.get(getSharedPath())).toEqual(Buffer.from(CSV_FILE.content));
});

test('keeps a name with a slash inside the share directory', async () => {
  await sharing.shareTextFile({ ...CSV_FILE, name: '我/家.csv' });
  expect(getSharedPath()).toBe('/container/Caches/share/我_家.csv');
});

test('removes the previously shared file', async () => {
  await sharing.shareTextFile(CSV_FILE);
  await sharing.shareViewAsImage({ current: null }, 'compare.png');
  expect([...files.keys()]).toEqual(['/container/Caches/share/compare.png']);
});

test('resolves when the user dismisses the sheet', async () => {
  await expect(sharing.shareText('邀请码')).resolves.toBeUndefined();
});
