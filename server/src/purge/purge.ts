import { readdir } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { buildUnusedMediaCondition, deleteUnusedMedia, type MediaContext } from '../media/media';
import { deleteTemporaryFiles, deleteWorkspaceFiles } from '../media/mediaFiles';
import { purgeRecords } from './purgeRecords';

const PURGE_INTERVAL_MS = 3_600_000;

async function purgeMedia(context: MediaContext): Promise<void> {
  const { config, database } = context;
  const workspaces = await database
    .selectFrom('media')
    .select('workspaceId')
    .distinct()
    .where(buildUnusedMediaCondition())
    .execute();
  for (const { workspaceId } of workspaces) await deleteUnusedMedia(context, workspaceId);

  // Finishes the workspace deletions that a killed server left incomplete.
  const directoryNames = await readdir(config.mediaDirectory);
  const deletedWorkspaces = await database
    .selectFrom('deletedWorkspaces')
    .select('id')
    .where(sql<boolean>`id::text = any(${directoryNames})`)
    .execute();
  for (const { id } of deletedWorkspaces) await deleteWorkspaceFiles(config.mediaDirectory, id);

  await deleteTemporaryFiles(config.mediaDirectory, subDays(new Date(), 1));
}

async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of ['signInCodes', 'sessions', 'invites'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<', new Date()).execute();
  }
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}

/** Erases all that has expired, and returns the record count. Several servers may run it at once. */
export async function purgeExpiredData(context: MediaContext): Promise<number> {
  const recordCount = await purgeRecords(context.database);
  await purgeMedia(context);
  await deleteExpiredRows(context.database);
  return recordCount;
}

/** Purges now and then every hour. Resolves when `signal` aborts and the current run has ended. */
export async function purgePeriodically(
  context: MediaContext,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      logger.info({ recordCount: await purgeExpiredData(context) }, 'Purge completed');
    } catch (error) {
      logger.error({ error }, 'Purge failed');
    }
    // The delay rejects when `signal` aborts, which the loop's condition handles.
    await delay(PURGE_INTERVAL_MS, undefined, { signal }).catch(() => {});
  }
}
