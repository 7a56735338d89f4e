import { isPurged } from '../../../common/sync/tombstones';
import type { PhotoFiles } from '../../device/types';
import type { StoredRecord } from '../../domain/records/types';
import { removePhotoFiles } from '../photos/photoStorage';

/** Removes the files of the photos among `records`. It never rejects. */
export function removeRecordFiles(
  photoFiles: PhotoFiles,
  records: readonly StoredRecord[],
): Promise<void> {
  const photos = records
    .filter(
      (record): record is StoredRecord<'photo'> => record.type === 'photo' && !isPurged(record),
    )
    .map(({ id, fields }) => ({ id, mimeType: fields.mimeType }));
  return removePhotoFiles(photoFiles, photos);
}
