import type { PhotoMimeType } from '../../../common/records/enums';

const FILE_EXTENSIONS: Record<PhotoMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

export function getPhotoFileName(photoId: string, mimeType: PhotoMimeType): string {
  return `${photoId}.${FILE_EXTENSIONS[mimeType]}`;
}
