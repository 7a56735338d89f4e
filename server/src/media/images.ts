import sharp from 'sharp';
import type { PhotoMimeType } from '../../../common/records/enums';
import { ApiError } from '../http/errors';

export interface Image {
  mimeType: PhotoMimeType;
  bytes: Buffer;
}

const MAX_SIDE_PX = 2560;

// No other decoder, such as the one for SVG, ever reads an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Re-encodes an upload in its own format: upright, scaled to fit, and without metadata. */
export async function normalizeImage(upload: Buffer): Promise<Image> {
  try {
    // The default also fails on the harmless warnings that some cameras' files cause.
    const { data, info } = await sharp(upload, { autoOrient: true, failOn: 'truncated' })
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    return { mimeType: `image/${info.format}` as PhotoMimeType, bytes: data };
  } catch {
    throw new ApiError('invalidImage', 'The body must be a complete JPEG, PNG or WebP image');
  }
}
