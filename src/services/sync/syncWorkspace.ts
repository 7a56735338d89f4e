import chunk from 'lodash/chunk';

import { getQueuedRecords, requiresUpload } from '../../domain/sync/queue';
import { hasApiErrorCode } from '../api/errors';
import { downloadPhoto, findMissingPhotos, uploadPhoto, type PhotoRecord } from './photoTransfer';
import { RecordExchange } from './RecordExchange';
import type { SyncContext } from './types';

/** Originals are large, and sharing a slow uplink would make each of them time out. */
const CONCURRENT_TRANSFER_COUNTS = { upload: 1, download: 3 };

/** Waits for every transfer even if one fails, so that none outlives the run. */
async function settleTransfers(transfers: Promise<unknown>[]): Promise<void> {
  const results = await Promise.allSettled(transfers);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Pushes between groups of photos, so that neither finished photos nor new edits wait for the rest. */
async function transferPhotos(
  context: SyncContext,
  exchange: RecordExchange,
  phase: keyof typeof CONCURRENT_TRANSFER_COUNTS,
  photos: PhotoRecord[],
  transferPhoto: (photo: PhotoRecord) => Promise<void>,
): Promise<void> {
  let completedCount = 0;
  for (const group of chunk(photos, CONCURRENT_TRANSFER_COUNTS[phase])) {
    context.onProgress({ phase, completedCount, totalCount: photos.length });
    try {
      await settleTransfers(group.map(transferPhoto));
    } finally {
      if (exchange.getPushableRecords().length > 0) await exchange.exchangeRecords();
    }
    completedCount += group.length;
  }
}

function uploadPhotos(context: SyncContext, exchange: RecordExchange): Promise<void> {
  const photos = getQueuedRecords(context.getRecords()).filter(requiresUpload);
  return transferPhotos(context, exchange, 'upload', photos, async photo => {
    if (await uploadPhoto(context, photo)) exchange.uploadedPhotoIds.add(photo.id);
  });
}

async function downloadPhotos(context: SyncContext, exchange: RecordExchange): Promise<void> {
  const photos = await findMissingPhotos(context);
  await transferPhotos(context, exchange, 'download', photos, photo =>
    downloadPhoto(context, photo),
  );
}

/** Syncs the records first, because photos take far longer. It rejects at the first failure. */
export async function syncWorkspace(context: SyncContext): Promise<void> {
  const exchange = await RecordExchange.create(context);
  await exchange.exchangeRecords();
  try {
    await uploadPhotos(context, exchange);
  } catch (error) {
    // A server whose disk is full can still send photos.
    if (hasApiErrorCode(error, 'mediaStorageFull')) await downloadPhotos(context, exchange);
    throw error;
  }
  await downloadPhotos(context, exchange);
}
