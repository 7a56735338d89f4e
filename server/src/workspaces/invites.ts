import { addDays } from 'date-fns/addDays';
import { lockAccount } from '../auth/accounts';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { generateCode, hashCode } from '../secrets';
import { lockWorkspace, writeAsOwner, type WorkspaceCaller } from './access';
import { addMember, verifyMemberLimit } from './members';
import type { Invite, Workspace } from './schemas';
import { findWorkspace } from './workspaces';

const CODE_GROUP_COUNT = 3;
const INVITE_LIFETIME_DAYS = 7;

export function createInvite(database: Database, caller: WorkspaceCaller): Promise<Invite> {
  const { workspaceId } = caller;
  return writeAsOwner(database, caller, async transaction => {
    await verifyMemberLimit(transaction, workspaceId);
    const code = generateCode(CODE_GROUP_COUNT);
    const expiresAt = addDays(new Date(), INVITE_LIFETIME_DAYS);
    await transaction
      .insertInto('invites')
      .values({ codeHash: hashCode(code), workspaceId, expiresAt })
      .execute();
    return { code, expiresAt: expiresAt.toISOString() };
  });
}

const createInvalidCodeError = () =>
  new ApiError('invalidInviteCode', 'code is unknown, used or expired');

/** Consumes the invite, unless the account is already a member or cannot join. */
export function joinWorkspace(
  database: Database,
  accountId: string,
  code: string,
): Promise<Workspace> {
  const codeHash = hashCode(code);
  return database.transaction().execute(async transaction => {
    await lockAccount(transaction, accountId);
    const { workspaceId } = await transaction
      .selectFrom('invites')
      .select('workspaceId')
      .where('codeHash', '=', codeHash)
      .where('expiresAt', '>', new Date())
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await lockWorkspace(transaction, workspaceId);

    const caller = { workspaceId, accountId };
    const currentWorkspace = await findWorkspace(transaction, caller);
    if (currentWorkspace) return currentWorkspace;

    // Another account may have used the code while this one waited for the lock.
    await transaction
      .deleteFrom('invites')
      .where('codeHash', '=', codeHash)
      .returning('codeHash')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await addMember(transaction, caller);
    return (await findWorkspace(transaction, caller)) as Workspace;
  });
}
