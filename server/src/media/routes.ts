import { z } from 'zod';
import { LIMITS } from '../../../common/limits';
import { PHOTO_MIME_TYPES } from '../../../common/records/enums';
import { RECORD_ID_PATTERN } from '../../../common/sync/validateChange';
import { defineRoute, type BinaryContent } from '../http/route';
import { MEMBER_ERRORS } from '../workspaces/access';
import { idSchema } from '../workspaces/schemas';
import { readMedia, saveMedia } from './media';

// The id becomes a file name; the pattern admits neither a dot nor a slash.
const paramsSchema = z.object({ id: z.string().regex(RECORD_ID_PATTERN) });
const querySchema = z.object({ workspaceId: idSchema });

export const mediaRoutes = [
  defineRoute({
    operationId: 'uploadMedia',
    summary: 'Store the image of the photo record with this id, scaled down and without EXIF',
    method: 'put',
    path: '/media/:id',
    access: 'pro',
    params: paramsSchema,
    query: querySchema,
    body: z.instanceof(Buffer),
    bodyMimeTypes: PHOTO_MIME_TYPES,
    maxBodyBytes: LIMITS.photoBytes,
    errors: [...MEMBER_ERRORS, 'invalidImage', 'mediaLimitReached', 'mediaStorageFull'],
    handle: ({ context, session, params, query, body }) =>
      saveMedia(context, session.accountId, { ...query, ...params }, body),
  }),
  defineRoute({
    operationId: 'downloadMedia',
    summary: 'Get the image of the photo record with this id',
    method: 'get',
    path: '/media/:id',
    access: 'pro',
    params: paramsSchema,
    query: querySchema,
    response: z.custom<BinaryContent>(),
    responseMimeTypes: PHOTO_MIME_TYPES,
    errors: [...MEMBER_ERRORS, 'mediaNotFound'],
    handle: ({ context, session, params, query }) =>
      readMedia(context, session.accountId, { ...query, ...params }),
  }),
];
