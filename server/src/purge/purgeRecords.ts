import { subDays } from 'date-fns/subDays';
import { LIMITS } from '../../../common/limits';
import type { Database } from '../db/database';
import { writeChanges } from '../sync/push';

/** Purges up to one push's worth of a workspace's records, and returns how many it wrote. */
function purgeBatch(database: Database, workspaceId: string, deletedBefore: Date): Promise<number> {
  return database.transaction().execute(async transaction => {
    const workspace = await transaction
      .selectFrom('workspaces')
      .select(['id', 'revision', 'listingCount'])
      .where('id', '=', workspaceId)
      .forUpdate()
      .executeTakeFirst();
    if (!workspace) return 0;

    // Read under the lock: a member may have restored a record, or another server purged it.
    const keys = await transaction
      .selectFrom('records')
      .select(['type', 'id'])
      .where('workspaceId', '=', workspaceId)
      .where('deletionReceivedAt', '<', deletedBefore)
      .limit(LIMITS.pushChangeCount)
      .execute();
    const purgedAt = new Date().toISOString();
    const changes = keys.map(key => ({ ...key, updatedAt: purgedAt, fields: { purgedAt } }));
    return (await writeChanges(transaction, workspace, changes)).writtenRecords.length;
  });
}

/** Replaces the records whose retention period has ended with tombstones. Returns their count. */
export async function purgeRecords(database: Database): Promise<number> {
  const deletedBefore = subDays(new Date(), LIMITS.deletedRetentionDays);
  const workspaces = await database
    .selectFrom('records')
    .select('workspaceId')
    .distinct()
    .where('deletionReceivedAt', '<', deletedBefore)
    .execute();

  let purgedCount = 0;
  for (const { workspaceId } of workspaces) {
    let batchCount;
    do {
      batchCount = await purgeBatch(database, workspaceId, deletedBefore);
      purgedCount += batchCount;
    } while (batchCount > 0);
  }
  return purgedCount;
}
