import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import type { Database } from '../db/database';
import { describeEntitlement, type Entitlement } from '../entitlements/entitlement';
import { ApiError } from '../http/errors';
import { hashText } from '../secrets';

export interface Session {
  tokenHash: string;
  accountId: string;
  email: string;
  entitlement: Entitlement;
}

/** A session expires this long after its last use. */
const SESSION_LIFETIME_DAYS = 90;

/** Returns the token, which is stored only as a hash. */
export async function createSession(database: Database, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS);
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashText(token), accountId, expiresAt })
    .execute();
  return token;
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Writes at most once a day for each session. */
async function extendSession(
  database: Database,
  tokenHash: string,
  expiresAt: Date,
): Promise<void> {
  const newExpiry = addDays(new Date(), SESSION_LIFETIME_DAYS);
  if (addDays(expiresAt, 1) > newExpiry) return;
  await database
    .updateTable('sessions')
    .set({ expiresAt: newExpiry })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function authenticate(database: Database, authorization = ''): Promise<Session> {
  const [, token = ''] = authorization.match(/^Bearer (\S+)$/i) ?? [];
  const tokenHash = hashText(token);
  const row = await database
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select(['accountId', 'email', 'proExpiresAt', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
  if (!row) {
    throw new ApiError('unauthenticated', 'The Bearer token is missing, expired or revoked', {
      'WWW-Authenticate': 'Bearer',
    });
  }
  await extendSession(database, tokenHash, row.expiresAt);
  const entitlement = describeEntitlement(row.proExpiresAt);
  return { tokenHash, accountId: row.accountId, email: row.email, entitlement };
}
