import { readFile, rm } from 'node:fs/promises';
import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';
import { LIMITS } from '../../../common/limits';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { lockWorkspace, requireMember, writeAsMember } from '../workspaces/access';
import { normalizeImage, type Image } from './images';
import { getMediaPath, writeMediaFile, type MediaKey } from './mediaFiles';

export type MediaContext = Pick<ServerContext, 'config' | 'database'>;

async function verifyMediaLimit(
  database: Database,
  key: MediaKey,
  byteCount: number,
): Promise<void> {
  const { usedBytes } = await database
    .selectFrom('media')
    .select(sql<number>`coalesce(sum(byte_count), 0)`.as('usedBytes'))
    .where('workspaceId', '=', key.workspaceId)
    .where('id', '!=', key.id)
    .executeTakeFirstOrThrow();
  const maxBytes = LIMITS.mediaBytesPerWorkspace;
  if (usedBytes + byteCount > maxBytes) {
    throw new ApiError(
      'mediaLimitReached',
      `A workspace can store at most ${maxBytes} bytes of photos`,
    );
  }
}

export async function saveMedia(
  { config, database }: MediaContext,
  accountId: string,
  key: MediaKey,
  upload: Buffer,
): Promise<void> {
  const caller = { workspaceId: key.workspaceId, accountId };
  await requireMember(database, caller);
  // The slow steps come before the workspace's lock, so that an upload delays no push.
  const { mimeType, bytes } = await normalizeImage(upload);
  await writeMediaFile(config.mediaDirectory, key, bytes, moveFile =>
    writeAsMember(database, caller, async transaction => {
      await verifyMediaLimit(transaction, key, bytes.length);
      const row = { ...key, mimeType, byteCount: bytes.length, uploadedAt: new Date() };
      await transaction
        .insertInto('media')
        .values(row)
        .onConflict(conflict => conflict.columns(['workspaceId', 'id']).doUpdateSet(row))
        .execute();
      await moveFile();
    }),
  );
}

export async function readMedia(
  { config, database }: MediaContext,
  accountId: string,
  key: MediaKey,
): Promise<Image> {
  await requireMember(database, { workspaceId: key.workspaceId, accountId });
  const createNotFoundError = () => new ApiError('mediaNotFound', `Media ${key.id} does not exist`);
  const { mimeType } = await database
    .selectFrom('media')
    .select('mimeType')
    .where('workspaceId', '=', key.workspaceId)
    .where('id', '=', key.id)
    .executeTakeFirstOrThrow(createNotFoundError);
  const bytes = await readFile(getMediaPath(config.mediaDirectory, key)).catch(error => {
    throw error.code === 'ENOENT' ? createNotFoundError() : error;
  });
  return { mimeType, bytes };
}

/** Matches a `media` row whose photo record is purged, or has not arrived in the retention period. */
export function buildUnusedMediaCondition(): RawBuilder<boolean> {
  return sql<boolean>`coalesce(
    (select is_purged from records where key = media.workspace_id || '/' || media.id and type = 'photo'),
    uploaded_at < ${subDays(new Date(), LIMITS.deletedRetentionDays)}
  )`;
}

/** The rows' deletion commits after the files', so that the next purge repeats an interrupted one. */
export function deleteUnusedMedia(
  { config, database }: MediaContext,
  workspaceId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockWorkspace(transaction, workspaceId);
    const keys = await transaction
      .deleteFrom('media')
      .where('workspaceId', '=', workspaceId)
      .where(buildUnusedMediaCondition())
      .returning(['workspaceId', 'id'])
      .execute();
    for (const key of keys) await rm(getMediaPath(config.mediaDirectory, key), { force: true });
  });
}
