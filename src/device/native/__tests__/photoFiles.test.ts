import { photoFiles } from '../photoFiles';
import { files, resetFileSystem, writeFile } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));

const BYTES = new Uint8Array([0xff, 0xd8, 0, 1]);

beforeEach(resetFileSystem);

test('keeps a picked photo after the temporary directory is emptied', async () => {
  files.set('/tmp/客厅 1.jpg', Buffer.from(BYTES));
  await photoFiles.copyFile(encodeURI('file:///tmp/客厅 1.jpg'), 'a.jpg');
  files.delete('/tmp/客厅 1.jpg');
  expect(await photoFiles.readFile('a.jpg')).toEqual(BYTES);
});

test('resolves a name against the current documents directory', () => {
  expect(photoFiles.getUri('a.jpg')).toBe('file:///container/Documents/photos/a.jpg');
});

test('copies a stored photo by its URI', async () => {
  await photoFiles.writeFile('a.jpg', BYTES);
  await photoFiles.copyFile(photoFiles.getUri('a.jpg'), 'b.jpg');
  expect(await photoFiles.listFileNames()).toEqual(['a.jpg', 'b.jpg']);
});

test('replaces a file that exists', async () => {
  await photoFiles.writeFile('a.jpg', new Uint8Array([1]));
  await photoFiles.writeFile('a.jpg', BYTES);
  expect(await photoFiles.readFile('a.jpg')).toEqual(BYTES);
});

test('leaves no partial file when the disk fills up during a write', async () => {
  writeFile.mockImplementationOnce(async path => {
    files.set(path, Buffer.from([0xff]));
    throw new Error('ENOSPC');
  });
  await expect(photoFiles.writeFile('a.jpg', BYTES)).rejects.toThrow('ENOSPC');
  expect(files.size).toBe(0);
});

test('lists no files before the first photo', async () => {
  expect(await photoFiles.listFileNames()).toEqual([]);
});

test('removes a missing file without an error', async () => {
  await expect(photoFiles.removeFile('a.jpg')).resolves.toBeUndefined();
});
