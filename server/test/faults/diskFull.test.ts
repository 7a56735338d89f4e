import { writeFileSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { createImage, createWorkspace, matchError } from '../support/fixtures';
import { startTestServer } from '../support/testServer';

// Mounting a small file system needs root, so the write is made to fail as a full disk does.
vi.mock('node:fs/promises', async importOriginal => {
  const original = await importOriginal();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const server = await startTestServer();
const jpeg = await createImage().jpeg().toBuffer();

async function uploadToFullDisk() {
  const workspace = await createWorkspace(server);
  vi.mocked(writeFile).mockImplementationOnce(async (filePath, bytes) => {
    writeFileSync(filePath, bytes.subarray(0, 100));
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  });
  await workspace.upload('photo', jpeg).expect(matchError(507, 'mediaStorageFull'));
  return workspace;
}

it('neither serves nor keeps the part that was written', async () => {
  const workspace = await uploadToFullDisk();
  await workspace.download('photo').expect(404);
  expect(await readdir(path.join(server.config.mediaDirectory, 'tmp'))).toEqual([]);
});

it('accepts the upload once there is space', async () => {
  const workspace = await uploadToFullDisk();
  await workspace.upload('photo', jpeg).expect(204);
  await workspace.download('photo').expect(200);
});
