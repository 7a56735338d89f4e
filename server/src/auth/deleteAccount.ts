import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { deleteWorkspaceFiles } from '../media/mediaFiles';
import { listMembers } from '../workspaces/members';
import { deleteWorkspaceRows } from '../workspaces/workspaces';
import { lockAccount } from './accounts';

/** Hands each owned workspace to its earliest other member. Deletes the rest and returns their ids. */
async function releaseWorkspaces(transaction: Database, accountId: string): Promise<string[]> {
  // Joined workspaces are locked too, because their owner may be handing one to this account.
  const workspaces = await transaction
    .selectFrom('workspaces')
    .innerJoin('members', 'members.workspaceId', 'workspaces.id')
    .select(['id', 'ownerId'])
    .where('accountId', '=', accountId)
    .orderBy('id')
    .forUpdate('workspaces')
    .execute();

  const deletedIds: string[] = [];
  for (const { id } of workspaces.filter(({ ownerId }) => ownerId === accountId)) {
    const nextOwner = (await listMembers(transaction, id)).find(member => !member.isOwner);
    if (nextOwner) {
      await transaction.deleteFrom('invites').where('workspaceId', '=', id).execute();
      await transaction
        .updateTable('workspaces')
        .set({ ownerId: nextOwner.accountId })
        .where('id', '=', id)
        .execute();
    } else {
      await deleteWorkspaceRows(transaction, id);
      deletedIds.push(id);
    }
  }
  return deletedIds;
}

export async function deleteAccount(
  { config, database }: ServerContext,
  accountId: string,
): Promise<void> {
  const deletedWorkspaceIds = await database.transaction().execute(async transaction => {
    const { email } = await lockAccount(transaction, accountId);
    const workspaceIds = await releaseWorkspaces(transaction, accountId);
    await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
    await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
    return workspaceIds;
  });
  for (const workspaceId of deletedWorkspaceIds) {
    await deleteWorkspaceFiles(config.mediaDirectory, workspaceId);
  }
}
