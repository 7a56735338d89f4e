import { sql } from 'kysely';
import type { Database } from '../db/database';
import { ApiError, type ErrorCode } from '../http/errors';

export const MEMBER_ERRORS: ErrorCode[] = ['workspaceNotFound', 'workspaceDeleted', 'notMember'];
export const OWNER_ERRORS: ErrorCode[] = [...MEMBER_ERRORS, 'notOwner'];

export interface WorkspaceCaller {
  workspaceId: string;
  accountId: string;
}

export interface WorkspaceRow {
  ownerId: string;
  epoch: string;
  revision: number;
  listingCount: number;
}

/** Tells a deleted workspace from one that a database restore lost, which its owner creates again. */
async function createNotFoundError(database: Database, workspaceId: string): Promise<ApiError> {
  const deletedWorkspace = await database
    .selectFrom('deletedWorkspaces')
    .select('id')
    .where('id', '=', workspaceId)
    .executeTakeFirst();
  return deletedWorkspace
    ? new ApiError('workspaceDeleted', `Workspace ${workspaceId} has been deleted`)
    : new ApiError('workspaceNotFound', `Workspace ${workspaceId} does not exist`);
}

/** Serializes the writes to one workspace, until the transaction ends. */
export async function lockWorkspace(transaction: Database, workspaceId: string): Promise<void> {
  await transaction
    .selectFrom('workspaces')
    .select('id')
    .where('id', '=', workspaceId)
    .forUpdate()
    .execute();
}

/** Returns the workspace, or throws one of `MEMBER_ERRORS`. */
export async function requireMember(
  database: Database,
  { workspaceId, accountId }: WorkspaceCaller,
): Promise<WorkspaceRow> {
  const row = await database
    .selectFrom('workspaces')
    .leftJoin('members', join =>
      join.onRef('members.workspaceId', '=', 'workspaces.id').on('accountId', '=', accountId),
    )
    .select(['ownerId', 'revision', 'listingCount', 'accountId'])
    // Loading a dump gives the table a new OID, which changes the epoch without the operator's help.
    .select(sql<string>`epoch || '.' || workspaces.tableoid`.as('epoch'))
    .where('workspaces.id', '=', workspaceId)
    .executeTakeFirst();
  if (!row) throw await createNotFoundError(database, workspaceId);
  if (!row.accountId) {
    throw new ApiError('notMember', `The caller is not a member of workspace ${workspaceId}`);
  }
  return row;
}

type WorkspaceWriter<Result> = (transaction: Database, workspace: WorkspaceRow) => Promise<Result>;

/** Runs `write` in a transaction that holds the workspace's lock, if the caller is a member. */
export function writeAsMember<Result>(
  database: Database,
  caller: WorkspaceCaller,
  write: WorkspaceWriter<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    // Membership is read after the lock, so that a member who was just removed cannot write.
    await lockWorkspace(transaction, caller.workspaceId);
    return write(transaction, await requireMember(transaction, caller));
  });
}

export function writeAsOwner<Result>(
  database: Database,
  caller: WorkspaceCaller,
  write: WorkspaceWriter<Result>,
): Promise<Result> {
  return writeAsMember(database, caller, (transaction, workspace) => {
    if (workspace.ownerId !== caller.accountId) {
      throw new ApiError('notOwner', `The caller does not own workspace ${caller.workspaceId}`);
    }
    return write(transaction, workspace);
  });
}
