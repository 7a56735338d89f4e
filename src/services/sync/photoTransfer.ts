import sortBy from 'lodash/sortBy';

import { AppError } from '../../domain/AppError';
import { getPhotoFileName } from '../../domain/photos/photoFileName';
import type { PhotoRefusalCode, StoredRecord } from '../../domain/records/types';
import { getActiveRecords, isActive } from '../../domain/records/workspaceRecords';
import { isNewRecord } from '../../domain/sync/queue';
import { markRefused } from '../../domain/sync/refusals';
import { hasApiErrorCode } from '../api/errors';
import type { SyncContext } from './types';

export type PhotoRecord = StoredRecord<'photo'>;

function getFileName({ id, fields }: PhotoRecord): string {
  return getPhotoFileName(id, fields.mimeType);
}

async function sendPhotoFile(
  { api, photoFiles, workspaceId }: SyncContext,
  photo: PhotoRecord,
): Promise<PhotoRefusalCode | undefined> {
  const bytes = await photoFiles.readFile(getFileName(photo)).catch(() => null);
  if (!bytes) return 'photoFileMissing';
  try {
    await api.uploadMedia(workspaceId, photo.id, photo.fields.mimeType, bytes);
    return undefined;
  } catch (error) {
    if (!hasApiErrorCode(error, 'invalidImage', 'payloadTooLarge', 'mediaLimitReached')) {
      throw error;
    }
    return error.code as PhotoRefusalCode;
  }
}

/** Resolves to false, and marks the photo as refused, if its file cannot be stored on the server. */
export async function uploadPhoto(context: SyncContext, photo: PhotoRecord): Promise<boolean> {
  const code = await sendPhotoFile(context, photo);
  if (!code) return true;
  await context.updateRecords(records => ({
    stored: markRefused(records, new Map([[photo, { code }]])),
  }));
  return false;
}

/** The server's photos whose files this phone lacks, covers first. */
export async function findMissingPhotos({
  getRecords,
  photoFiles,
}: SyncContext): Promise<PhotoRecord[]> {
  const photos = getActiveRecords(getRecords().photo).filter(photo => !isNewRecord(photo));
  if (photos.length === 0) return [];
  const fileNames = new Set(await photoFiles.listFileNames());
  const missingPhotos = photos.filter(photo => !fileNames.has(getFileName(photo)));
  return sortBy(missingPhotos, photo => photo.fields.position);
}

export async function downloadPhoto(context: SyncContext, photo: PhotoRecord): Promise<void> {
  const bytes = await context.api.downloadMedia(context.workspaceId, photo.id).catch(error => {
    // The photo was purged after the pull. Its tombstone follows.
    if (!hasApiErrorCode(error, 'mediaNotFound')) throw error;
  });
  const current = context.getRecords().photo.get(photo.id);
  if (!bytes || !current || !isActive(current)) return;
  await context.photoFiles.writeFile(getFileName(photo), bytes).catch(error => {
    throw new AppError(
      'storageWrite',
      `Could not write the photo file ${getFileName(photo)}`,
      error,
    );
  });
  context.onPhotoDownloaded();
}
