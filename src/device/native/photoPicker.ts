import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS } from 'react-native-permissions';

import { PHOTO_MIME_TYPES } from '../../../common/records/enums';
import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '../types';
import { requestAnyPermission } from './permissions';

/** `compatible` converts HEIC, which the server cannot read, to JPEG. Other files stay as they are. */
const PICKER_OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;

function toPickedPhoto({ uri, type, fileSize, width, height }: Asset): PickedPhoto | null {
  // iOS reports a JPEG as image/jpg.
  const mimeType = PHOTO_MIME_TYPES.find(candidate => candidate === type?.replace('/jpg', '/jpeg'));
  if (uri === undefined || mimeType === undefined) return null;
  // Android reports 0 or -1 for dimensions that it cannot read.
  const dimensions = width && height && width > 0 ? { width, height } : {};
  return { uri, mimeType, sizeBytes: fileSize ?? 0, ...dimensions };
}

function toPickResult({ didCancel, errorCode, assets = [] }: ImagePickerResponse): PhotoPickResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode) return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  const photos = assets.map(toPickedPhoto).filter(photo => photo !== null);
  return photos.length === 0
    ? { status: 'unsupportedFormat' }
    : { status: 'picked', photos, unsupportedCount: assets.length - photos.length };
}

/**
 * Android's camera app needs no permission from this one. On iOS the picker never checks it, and
 * would show a black viewfinder.
 */
async function takePhoto(): Promise<PhotoPickResult> {
  if (Platform.OS === 'ios') {
    const permission = await requestAnyPermission([PERMISSIONS.IOS.CAMERA]);
    if (permission !== 'granted') return { status: permission };
  }
  return toPickResult(await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' }));
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera') return takePhoto();
    return toPickResult(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
  },
};
