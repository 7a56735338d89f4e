import { applyChanges, type PushOutcome } from '../../../common/sync/applyChanges';
import type { Change } from '../../../common/sync/types';
import type { Database } from '../db/database';
import type { WorkspaceRow } from '../workspaces/access';
import { loadRelatedRecords, saveRecords } from './recordRows';

/**
 * Merges and stores `changes`. The caller holds the workspace's lock, so revisions become visible in
 * ascending order, and a reader's cursor never passes a record that is still uncommitted.
 */
export async function writeChanges(
  transaction: Database,
  workspace: { id: string } & Pick<WorkspaceRow, 'revision' | 'listingCount'>,
  changes: readonly Change[],
): Promise<PushOutcome> {
  const now = new Date();
  const records = await loadRelatedRecords(transaction, workspace.id, changes);
  const outcome = applyChanges({ ...workspace, records }, changes, now.toISOString());
  if (outcome.writtenRecords.length > 0) {
    await saveRecords(transaction, workspace.id, outcome.writtenRecords, now);
    await transaction
      .updateTable('workspaces')
      .set({ revision: outcome.revision, listingCount: outcome.listingCount })
      .where('id', '=', workspace.id)
      .execute();
  }
  return outcome;
}
