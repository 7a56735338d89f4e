import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import type { Database } from '../src/db/database';
import { describeEntitlement, type Entitlement } from '../src/entitlements/entitlement';

/** Grants a year of Pro, or makes it lapse. The account is created if `email` has none. */
export async function setPro(
  database: Database,
  email: string,
  isPro: boolean,
): Promise<Entitlement> {
  const proExpiresAt = isPro ? addYears(new Date(), 1) : subDays(new Date(), 1);
  await database
    .insertInto('accounts')
    .values({ email, proExpiresAt })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ proExpiresAt }))
    .execute();
  return describeEntitlement(proExpiresAt);
}
