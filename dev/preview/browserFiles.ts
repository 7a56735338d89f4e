import { toPng } from 'html-to-image';

import { PHOTO_MIME_TYPES, type PhotoMimeType } from '../../common/records/enums';
import type { DocumentPicker, PhotoPickResult, PickedPhoto, Sharing } from '../../src/device/types';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function downloadFile(name: string, url: string): void {
  Object.assign(document.createElement('a'), { download: name, href: url }).click();
}

async function describePhoto(file: File): Promise<PickedPhoto> {
  const { width, height } = await createImageBitmap(file);
  return {
    uri: URL.createObjectURL(file),
    mimeType: file.type as PhotoMimeType,
    sizeBytes: file.size,
    width,
    height,
  };
}

export async function pickBrowserPhotos(maxCount: number): Promise<PhotoPickResult> {
  const files = await chooseFiles(PHOTO_MIME_TYPES.join(','), maxCount > 1);
  if (files.length === 0) return { status: 'cancelled' };
  return {
    status: 'picked',
    photos: await Promise.all(files.slice(0, maxCount).map(describePhoto)),
  };
}

export const browserDocumentPicker: DocumentPicker = {
  async pickCsvFile() {
    const [file] = await chooseFiles('', false);
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

/** A shared file becomes a download. */
export const browserSharing: Omit<Sharing, 'shareText'> = {
  async shareTextFile({ name, mimeType, content }) {
    downloadFile(name, URL.createObjectURL(new Blob([content], { type: mimeType })));
  },
  async shareViewAsImage(viewRef, fileName) {
    downloadFile(
      fileName,
      await toPng(viewRef.current as unknown as HTMLElement, { pixelRatio: 2 }),
    );
  },
};
