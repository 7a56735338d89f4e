import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { addMinutes } from 'date-fns/addMinutes';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../common/signIn';
import type { Database } from '../db/database';

const MAX_ATTEMPT_COUNT = 5;
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Uses scrypt because a fast hash of six digits could be reversed within the code's lifetime. */
async function hashSignInCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, 32)).toString('base64url');
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces any earlier code of `email`. */
export async function saveSignInCode(
  database: Database,
  email: string,
  code: string,
): Promise<void> {
  const salt = randomBytes(16).toString('base64url');
  const row = {
    email,
    salt,
    codeHash: await hashSignInCode(code, salt),
    attemptCount: 0,
    expiresAt: addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES),
  };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict(conflict => conflict.column('email').doUpdateSet(row))
    .execute();
}

/** Returns whether `code` is valid for `email`. Of concurrent calls, at most one returns true. */
export async function consumeSignInCode(
  database: Database,
  email: string,
  code: string,
): Promise<boolean> {
  // The attempt is counted before the comparison, so that parallel guesses cannot exceed the limit.
  const attempt = await database
    .updateTable('signInCodes')
    .set(expression => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', new Date())
    .returning('salt')
    .executeTakeFirst();
  if (!attempt) return false;

  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', await hashSignInCode(code, attempt.salt))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
