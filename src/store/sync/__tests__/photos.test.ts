import { setUpCouple } from '../../../../dev/testing/sync/setUpCouple';
import { loseRequest, syncInOrder } from '../../../../dev/testing/sync/TestPhone';
import { PNG_BYTES } from '../../../../dev/testing/sync/testServers';
import { ApiError } from '../../../../server/src/http/errors';
import { getTimestamp } from '../../records/recordThunks';
import { selectRefusedRecords } from '../syncSelectors';

function refuseUploads(server, code) {
  const handle = () => Promise.reject(new ApiError(code, 'The upload was refused'));
  return server.addRoute({ method: 'put', path: '/media/:id', access: 'pro', handle });
}

it('copies a photo to the other phone and keeps the original', async () => {
  const { owner, member } = await setUpCouple();
  const photoId = await owner.addPhoto('car');
  await syncInOrder(owner, member);
  expect([owner.getPhotoFile(photoId), member.getPhotoFile(photoId)]).toEqual([
    PNG_BYTES,
    PNG_BYTES,
  ]);
});

it('uploads only the bytes of a file that is a view into a larger buffer', async () => {
  const { owner, member } = await setUpCouple();
  const photoId = await owner.addPhoto('car', Uint8Array.of(0, ...PNG_BYTES, 0).subarray(1, -1));
  await syncInOrder(owner, member);
  expect(member.getPhotoFile(photoId)).toEqual(PNG_BYTES);
});

it('holds back a photo record, but no other, until its bytes are uploaded', async () => {
  const { owner, member } = await setUpCouple();
  await owner.addPhoto('car');
  await owner.editCar('car', { notes: 'With a photo' });
  owner.interceptOnce('/media', loseRequest);
  await syncInOrder(owner, member);
  expect([member.records.photo.size, member.getFields('car', 'car').notes]).toEqual([
    0,
    'With a photo',
  ]);
});

it('allows a photo 120 seconds, and other calls 15', async () => {
  const { owner } = await setUpCouple();
  await owner.addPhoto('car');
  const timeouts = {};
  owner.interceptor = (send, { url, timeout }) => {
    timeouts[url.split('/')[1]] = timeout;
    return send();
  };
  await owner.sync();
  expect(timeouts).toEqual({ workspaces: 15_000, sync: 15_000, records: 15_000, media: 120_000 });
});

it('downloads in a later run a photo that failed', async () => {
  const { owner, member } = await setUpCouple();
  const photoId = await owner.addPhoto('car');
  member.interceptOnce('/media', loseRequest);
  await syncInOrder(owner, member, member);
  expect(member.getPhotoFile(photoId)).toEqual(PNG_BYTES);
});

it('does not store a Wi-Fi login page as a photo', async () => {
  const { owner, member } = await setUpCouple();
  const photoId = await owner.addPhoto('car');
  member.interceptOnce('/media', async send => ({
    ...(await send()),
    headers: { 'content-type': 'text/html' },
  }));
  await syncInOrder(owner, member);
  expect(member.getPhotoFile(photoId)).toBeUndefined();
});

it('does not upload a photo again when it moves', async () => {
  const { owner } = await setUpCouple();
  const id = await owner.addPhoto('car');
  await owner.sync();
  await owner.save({ type: 'photo', id, fields: { position: 3 } });
  await owner.sync();
  expect(owner.requests.filter(request => request.startsWith('put /media'))).toHaveLength(1);
});

it('does not upload a photo that was removed before its first push', async () => {
  const { owner } = await setUpCouple();
  const id = await owner.addPhoto('car');
  await owner.save({
    type: 'photo',
    id,
    fields: { deletedAt: owner.store.dispatch(getTimestamp()) },
  });
  await owner.sync();
  expect([owner.status, owner.requests.includes(`put /media/${id}`)]).toEqual(['synced', false]);
});

it('refuses a damaged photo and sends the others', async () => {
  const { owner, member } = await setUpCouple();
  const id = await owner.addPhoto('car', Uint8Array.of(1, 2, 3));
  await owner.addPhoto('car');
  await syncInOrder(owner, member);
  expect(selectRefusedRecords(owner.state)).toMatchObject([
    { id, refusal: { code: 'invalidImage' } },
  ]);
  expect(member.adapters.photoFiles.files.size).toBe(1);
});

it('refuses a photo whose file is missing', async () => {
  const { owner } = await setUpCouple();
  await owner.addPhoto('car');
  owner.adapters.photoFiles.files.clear();
  await owner.sync();
  expect(selectRefusedRecords(owner.state)).toMatchObject([
    { refusal: { code: 'photoFileMissing' } },
  ]);
});

it("still downloads while the server's disk is full, and uploads afterwards", async () => {
  const { server, owner, member } = await setUpCouple();
  const earlierId = await member.addPhoto('car');
  await member.sync();
  const acceptUploads = refuseUploads(server, 'mediaStorageFull');
  await owner.addPhoto('car');
  await owner.sync();
  expect([owner.status, owner.getPhotoFile(earlierId)]).toEqual(['failed', PNG_BYTES]);

  acceptUploads();
  await owner.sync();
  expect(owner.status).toBe('synced');
});
