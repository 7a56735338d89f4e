import { sql } from 'kysely';
import { lockAccount } from '../auth/accounts';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { writeAsOwner, type WorkspaceCaller } from './access';
import { addMember } from './members';
import type { Workspace } from './schemas';

/** Lists the workspaces of an account, in the order that it joined them. */
export async function listWorkspaces(database: Database, accountId: string): Promise<Workspace[]> {
  const memberCount = sql<number>`(select count(*) from members where workspace_id = workspaces.id)`;
  const rows = await database
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['id', 'name', 'ownerId', 'createdAt', memberCount.as('memberCount')])
    .where('accountId', '=', accountId)
    .orderBy('joinedAt')
    .execute();
  return rows.map(row => ({
    ...row,
    isShared: row.memberCount > 1,
    createdAt: row.createdAt.toISOString(),
  }));
}

/** Returns undefined unless the caller is a member. */
export async function findWorkspace(
  database: Database,
  { workspaceId, accountId }: WorkspaceCaller,
): Promise<Workspace | undefined> {
  return (await listWorkspaces(database, accountId)).find(({ id }) => id === workspaceId);
}

/** Repeating the call returns the owner's workspace unchanged. */
export function createWorkspace(
  database: Database,
  caller: WorkspaceCaller,
  name: string,
): Promise<Workspace> {
  const { workspaceId, accountId } = caller;
  return database.transaction().execute(async transaction => {
    await lockAccount(transaction, accountId);
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('workspaces')
      .values({ id: workspaceId, name, ownerId: accountId })
      .onConflict(conflict => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows) {
      await addMember(transaction, caller);
      await transaction.deleteFrom('deletedWorkspaces').where('id', '=', workspaceId).execute();
    }
    const workspace = await findWorkspace(transaction, caller);
    if (workspace?.ownerId !== accountId) {
      throw new ApiError('workspaceIdTaken', `Workspace ${workspaceId} belongs to another account`);
    }
    return workspace;
  });
}

export function renameWorkspace(
  database: Database,
  caller: WorkspaceCaller,
  name: string,
): Promise<Workspace> {
  return writeAsOwner(database, caller, async transaction => {
    await transaction
      .updateTable('workspaces')
      .set({ name })
      .where('id', '=', caller.workspaceId)
      .execute();
    return (await findWorkspace(transaction, caller)) as Workspace;
  });
}

/** Deletes the workspace's rows. The caller holds its lock, and deletes its files after the commit. */
export async function deleteWorkspaceRows(
  transaction: Database,
  workspaceId: string,
): Promise<void> {
  await transaction.deleteFrom('workspaces').where('id', '=', workspaceId).execute();
  await transaction.insertInto('deletedWorkspaces').values({ id: workspaceId }).execute();
}

/** Makes every device push all that it holds, and pull from the start. Returns the workspace count. */
export async function rotateEpochs(database: Database): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('workspaces')
    .set({ epoch: sql`gen_random_uuid()` })
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
