import { LIMITS } from '../../common/limits';
import { ApiError } from '../../server/src/http/errors';
import { requireMember } from './membership';
import type { Route } from './route';
import type { MediaFile } from './serverState';

/** The first bytes of each format. The real server decodes the whole image. */
const SIGNATURES = { 'image/jpeg': '\xff\xd8', 'image/png': '\x89PNG', 'image/webp': 'RIFF' };

function detectMimeType(bytes: Uint8Array): string {
  const header = String.fromCharCode(...bytes.subarray(0, 4));
  const match = Object.entries(SIGNATURES).find(([, signature]) => header.startsWith(signature));
  if (!match) throw new ApiError('invalidImage', 'The body must be a JPEG, PNG or WebP image');
  return match[0];
}

const uploadMedia: Route<Uint8Array, void> = {
  method: 'put',
  path: '/media/:id',
  access: 'pro',
  maxBodyBytes: LIMITS.photoBytes,
  handle({ state, account, params, query, body: bytes }) {
    const { media } = requireMember({ state, account }, query.workspaceId);
    media.set(params.id, { mimeType: detectMimeType(bytes), bytes });
  },
};

const downloadMedia: Route<never, MediaFile> = {
  method: 'get',
  path: '/media/:id',
  access: 'pro',
  handle({ state, account, params, query }) {
    const file = requireMember({ state, account }, query.workspaceId).media.get(params.id);
    if (!file) throw new ApiError('mediaNotFound', `Media ${params.id} does not exist`);
    return file;
  },
};

export const mediaRoutes = { uploadMedia, downloadMedia };
