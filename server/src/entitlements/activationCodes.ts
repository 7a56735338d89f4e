import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { PLAN_MONTH_COUNTS, type PlanId } from '../../../common/plans';
import { lockAccount } from '../auth/accounts';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { generateCode, hashCode } from '../secrets';
import { describeEntitlement, type Entitlement } from './entitlement';

const CODE_GROUP_COUNT = 4;

/** Returns the codes, which are stored only as hashes. */
export async function createActivationCodes(
  database: Database,
  planId: PlanId,
  codeCount: number,
): Promise<string[]> {
  const codes = Array.from({ length: codeCount }, () => generateCode(CODE_GROUP_COUNT));
  await database
    .insertInto('activationCodes')
    .values(codes.map(code => ({ codeHash: hashCode(code), planId })))
    .execute();
  return codes;
}

async function consumeActivationCode(
  transaction: Database,
  planId: PlanId,
  code: string,
): Promise<void> {
  const codeHash = hashCode(code);
  const row = await transaction
    .selectFrom('activationCodes')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .forUpdate()
    .executeTakeFirst();
  if (!row) throw new ApiError('invalidActivationCode', 'code is not an activation code');
  if (row.redeemedAt) throw new ApiError('activationCodeUsed', 'code has already been redeemed');
  if (row.planId !== planId) {
    throw new ApiError('planMismatch', `code is for planId ${row.planId}, received ${planId}`);
  }
  await transaction
    .updateTable('activationCodes')
    .set({ redeemedAt: new Date() })
    .where('codeHash', '=', codeHash)
    .execute();
}

/** Adds the plan's period to the time that the account has left. */
export function redeemActivationCode(
  database: Database,
  accountId: string,
  planId: PlanId,
  code: string,
): Promise<Entitlement> {
  return database.transaction().execute(async transaction => {
    const account = await lockAccount(transaction, accountId);
    await consumeActivationCode(transaction, planId, code);
    const startTime = max([new Date(), account.proExpiresAt ?? 0]);
    const proExpiresAt = addMonths(startTime, PLAN_MONTH_COUNTS[planId]);
    await transaction
      .updateTable('accounts')
      .set({ proExpiresAt })
      .where('id', '=', accountId)
      .execute();
    return describeEntitlement(proExpiresAt);
  });
}
