import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from '../documentPicker';
import { files, resetFileSystem } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const GBK_BYTES = new Uint8Array([0xd0, 0xa1, 0xc7, 0xf8]);
const DOCUMENT = { uri: 'content://downloads/document/7', name: '房源.csv', size: 4 };

/** Like Android's picker, it offers the document only if a requested type matches. */
function offerDocument(document) {
  pick.mockImplementation(async ({ type }) => {
    if (type.includes('*/*') || type.includes(document.type)) return [document];
    throw Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' });
  });
}

beforeEach(() => {
  resetFileSystem();
  offerDocument(DOCUMENT);
  keepLocalCopy.mockReset().mockImplementationOnce(async () => {
    files.set('/container/Caches/a b/import.csv', Buffer.from(GBK_BYTES));
    return [{ status: 'success', localUri: 'file:///container/Caches/a%20b/import.csv' }];
  });
});

test.each(['text/comma-separated-values', 'application/vnd.ms-excel', 'application/octet-stream'])(
  'picks a file that Android reports as %s',
  async type => {
    offerDocument({ ...DOCUMENT, type });
    expect(await documentPicker.pickCsvFile()).toMatchObject({ name: '房源.csv', sizeBytes: 4 });
  },
);

test('reads the undecoded bytes of a content URI, also a second time', async () => {
  const document = await documentPicker.pickCsvFile();
  expect([await document.readBytes(), await document.readBytes()]).toEqual([GBK_BYTES, GBK_BYTES]);
});

test('removes its local copy after reading', async () => {
  await (await documentPicker.pickCsvFile()).readBytes();
  expect(files.size).toBe(0);
});

test('measures a file whose provider reports no size', async () => {
  offerDocument({ ...DOCUMENT, size: null });
  expect((await documentPicker.pickCsvFile()).sizeBytes).toBe(4);
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickCsvFile()).toBeNull();
});

test('rejects when the file cannot be copied', async () => {
  keepLocalCopy.mockReset().mockResolvedValue([{ status: 'error', copyError: 'offline' }]);
  await expect((await documentPicker.pickCsvFile()).readBytes()).rejects.toThrow('offline');
});
