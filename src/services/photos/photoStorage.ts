import { v4 as createUuid } from 'uuid';

import type { PhotoFiles } from '../../device/types';
import { AppError } from '../../domain/AppError';
import { getPhotoFileName } from '../../domain/photos/photoFileName';
import type { Photo } from '../../domain/photos/types';

type PhotoOriginal = Omit<Photo, 'id'> & { uri: string };

export function getPhotoUri(files: PhotoFiles, { id, mimeType }: Photo): string {
  return files.getUri(getPhotoFileName(id, mimeType));
}

/** False for a synced photo whose bytes have not been downloaded yet. */
function hasPhotoFile(files: PhotoFiles, { id, mimeType }: Photo): Promise<boolean> {
  return files.hasFile(getPhotoFileName(id, mimeType));
}

/** Never rejects: a leftover file only takes space, and must not fail the save that it follows. */
export async function removePhotoFiles(files: PhotoFiles, photos: readonly Photo[]): Promise<void> {
  await Promise.allSettled(
    photos.map(({ id, mimeType }) => files.removeFile(getPhotoFileName(id, mimeType))),
  );
}

/** Copies each original into the photo directory under a new id. It copies all of them or none. */
export async function storePhotoFiles(
  files: PhotoFiles,
  originals: readonly PhotoOriginal[],
): Promise<Photo[]> {
  const photos: Photo[] = [];
  try {
    for (const { uri, mimeType, width, height } of originals) {
      const id = createUuid();
      await files.copyFile(uri, getPhotoFileName(id, mimeType));
      photos.push({ id, mimeType, width, height });
    }
    return photos;
  } catch (error) {
    await removePhotoFiles(files, photos);
    throw new AppError(
      'storageWrite',
      `Copying photo ${photos.length + 1} of ${originals.length} failed`,
      error,
    );
  }
}

/** Copies each photo's file under a new id. It skips a photo that has not been downloaded yet. */
export async function copyStoredPhotos(
  files: PhotoFiles,
  photos: readonly Photo[],
): Promise<Photo[]> {
  const originals: PhotoOriginal[] = [];
  for (const photo of photos) {
    if (await hasPhotoFile(files, photo)) {
      originals.push({ ...photo, uri: getPhotoUri(files, photo) });
    }
  }
  return storePhotoFiles(files, originals);
}
