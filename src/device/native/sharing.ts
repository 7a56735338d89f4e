import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { CachesDirectoryPath, mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../types';
import { removeIfPresent, toFileUri } from './files';

/** react-native-share's Android file provider covers the internal cache, and not the external one. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

/** The receiving app can read the file after the sheet closes, so the next share removes it. */
async function shareFile(fileName: string, mimeType: string, base64: string): Promise<void> {
  const path = `${SHARE_DIRECTORY}/${fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_')}`;
  await removeIfPresent(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
  await writeFile(path, base64, 'base64');
  await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // react-native-fs's own UTF-8 encoder throws on a lone surrogate.
  shareTextFile: ({ name, mimeType, content }) =>
    shareFile(name, mimeType, toBase64(utf8fromStringLoose(content))),

  async shareViewAsImage(viewRef, fileName) {
    // On iOS, the default renderer returns a blank image for a view as tall as a long comparison.
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      useRenderInContext: true,
    });
    await shareFile(fileName.endsWith('.png') ? fileName : `${fileName}.png`, 'image/png', base64);
  },
};
