import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { LIMITS } from '../../../common/limits';
import { createImage, createWorkspace, matchError } from '../support/fixtures';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const jpeg = await createImage({ width: 400, height: 300 }).jpeg().toBuffer();

async function storeAndRead(bytes) {
  const workspace = await createWorkspace(server);
  await workspace.upload('photo', bytes).expect(204);
  const response = await workspace.download('photo').expect(200);
  return { mimeType: response.type, ...(await sharp(response.body).metadata()) };
}

it.each(['jpeg', 'png', 'webp'])('returns a %s image in its own format and size', async format => {
  const image = await storeAndRead(await createImage().toFormat(format).toBuffer());
  expect(image).toMatchObject({ mimeType: `image/${format}`, format, width: 40, height: 30 });
});

it('scales an image down to 2,560 px', async () => {
  const image = await storeAndRead(
    await createImage({ width: 100, height: 5120 }).jpeg().toBuffer(),
  );
  expect(image).toMatchObject({ width: 50, height: 2560 });
});

it('drops EXIF, including the location', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 54/1 0/1' } };
  const image = await storeAndRead(await createImage().withExif(exif).jpeg().toBuffer());
  expect(image.exif).toBeUndefined();
});

it('turns an image upright before it drops the orientation', async () => {
  const image = await storeAndRead(
    await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(image).toMatchObject({ width: 30, height: 40 });
});

it.each([
  ['text', Buffer.from('not an image')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['GIF', await createImage().gif().toBuffer()],
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2)],
])('refuses %s and keeps the stored image', async (_description, bytes) => {
  const workspace = await createWorkspace(server);
  await workspace.upload('photo', jpeg).expect(204);
  await workspace.upload('photo', bytes).expect(matchError(415, 'invalidImage'));
  await workspace.download('photo').expect(200);
});

it('refuses an id that is a path', async () => {
  const workspace = await createWorkspace(server);
  await workspace.upload('..%2Fphoto', jpeg).expect(matchError(400, 'invalidRequest'));
});

it("does not return an image through another workspace's id", async () => {
  const workspace = await createWorkspace(server);
  await workspace.upload('photo', jpeg).expect(204);
  const otherWorkspace = await createWorkspace(server);
  await otherWorkspace.download('photo').expect(matchError(404, 'mediaNotFound'));
});

it('accepts 20 MB and refuses one byte more', async () => {
  const workspace = await createWorkspace(server);
  const padJpeg = byteCount => Buffer.concat([jpeg], byteCount);
  await workspace.upload('photo', padJpeg(LIMITS.photoBytes)).expect(204);
  await workspace
    .upload('photo', padJpeg(LIMITS.photoBytes + 1))
    .expect(matchError(413, 'payloadTooLarge'));
});

/** Fills a workspace with rows, so that `jpeg` fits with `spareBytes` left. */
async function createNearlyFullWorkspace(spareBytes) {
  const workspace = await createWorkspace(server);
  await workspace.upload('first', jpeg).expect(204);
  const storedBytes = (await workspace.download('first')).body.length;
  const quarter = LIMITS.mediaBytesPerWorkspace / 4;
  const rows = [quarter, quarter, quarter, quarter - 2 * storedBytes - spareBytes].map(
    (byteCount, index) => ({
      workspaceId: workspace.id,
      id: `filler-${index}`,
      mimeType: 'image/jpeg',
      byteCount,
      uploadedAt: new Date(),
    }),
  );
  await server.database.insertInto('media').values(rows).execute();
  return workspace;
}

it('fills a workspace to exactly 5 GB, and counts a repeated upload once', async () => {
  const workspace = await createNearlyFullWorkspace(0);
  await workspace.upload('second', jpeg).expect(204);
  await workspace.upload('second', jpeg).expect(204);
});

it('refuses an image that passes 5 GB, and leaves no file of it', async () => {
  const workspace = await createNearlyFullWorkspace(-1);
  await workspace.upload('second', jpeg).expect(matchError(409, 'mediaLimitReached'));
  const listFiles = name => readdir(path.join(server.config.mediaDirectory, name));
  expect([await listFiles(workspace.id), await listFiles('tmp')]).toEqual([['first'], []]);
});
