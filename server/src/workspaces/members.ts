import { LIMITS } from '../../../common/limits';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { writeAsMember, writeAsOwner, type WorkspaceCaller, type WorkspaceRow } from './access';
import type { Member } from './schemas';

/** Lists the members in the order that they joined. */
export async function listMembers(database: Database, workspaceId: string): Promise<Member[]> {
  const rows = await database
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.id', 'members.accountId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['accountId', 'email', 'joinedAt', 'ownerId'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('joinedAt')
    .execute();
  return rows.map(({ accountId, email, joinedAt, ownerId }) => ({
    accountId,
    email,
    isOwner: accountId === ownerId,
    joinedAt: joinedAt.toISOString(),
  }));
}

async function countMemberships(
  database: Database,
  column: 'workspaceId' | 'accountId',
  id: string,
): Promise<number> {
  const { count } = await database
    .selectFrom('members')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(column, '=', id)
    .executeTakeFirstOrThrow();
  return count;
}

export async function verifyMemberLimit(database: Database, workspaceId: string): Promise<void> {
  const maxCount = LIMITS.membersPerWorkspace;
  if ((await countMemberships(database, 'workspaceId', workspaceId)) >= maxCount) {
    throw new ApiError('memberLimitReached', `A workspace can have at most ${maxCount} members`);
  }
}

/** The caller holds the locks of both the account and the workspace. */
export async function addMember(transaction: Database, member: WorkspaceCaller): Promise<void> {
  const maxCount = LIMITS.workspacesPerAccount;
  if ((await countMemberships(transaction, 'accountId', member.accountId)) >= maxCount) {
    throw new ApiError(
      'workspaceLimitReached',
      `An account can have at most ${maxCount} workspaces`,
    );
  }
  await verifyMemberLimit(transaction, member.workspaceId);
  await transaction.insertInto('members').values(member).execute();
}

async function deleteMember(
  transaction: Database,
  workspace: WorkspaceRow,
  { workspaceId, accountId }: WorkspaceCaller,
): Promise<void> {
  if (accountId === workspace.ownerId) {
    throw new ApiError('ownerCannotLeave', 'The owner cannot leave; delete the workspace instead');
  }
  await transaction
    .deleteFrom('members')
    .where('workspaceId', '=', workspaceId)
    .where('accountId', '=', accountId)
    .execute();
}

export function leaveWorkspace(database: Database, caller: WorkspaceCaller): Promise<void> {
  return writeAsMember(database, caller, (transaction, workspace) =>
    deleteMember(transaction, workspace, caller),
  );
}

export function removeMember(
  database: Database,
  caller: WorkspaceCaller,
  accountId: string,
): Promise<void> {
  const { workspaceId } = caller;
  return writeAsOwner(database, caller, async (transaction, workspace) => {
    await deleteMember(transaction, workspace, { workspaceId, accountId });
    // The removed member may hold an unused code.
    await transaction.deleteFrom('invites').where('workspaceId', '=', workspaceId).execute();
  });
}
