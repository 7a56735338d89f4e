import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/errors';

/**
 * Serializes the transactions that change one account's entitlement or memberships. To avoid
 * deadlocks, take this lock before any workspace's. It does not block foreign keys to the account.
 */
export async function lockAccount(
  transaction: Database,
  accountId: string,
): Promise<Selectable<Tables['accounts']>> {
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'The account has been deleted'));
}
