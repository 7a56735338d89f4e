import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { describeEntitlement } from '../entitlements/entitlement';
import { ApiError } from '../http/errors';
import { isRecipientRejected } from './mailer';
import type { SignInResult } from './schemas';
import { createSession } from './sessions';
import { generateSignInCode, saveSignInCode } from './signInCodes';
import { composeSignInMail, type MailLanguage } from './signInMail';

/** Never reads the accounts table, so neither the answer nor its timing reveals an account. */
export async function sendSignInCode(
  { database, logger, mailer, rateLimiter }: ServerContext,
  email: string,
  language: MailLanguage,
): Promise<void> {
  await rateLimiter.consume('signInByEmail', email);
  const code = generateSignInCode();
  try {
    await mailer.send(composeSignInMail(email, code, language));
  } catch (error) {
    logger.error({ error }, 'Sending a sign-in code failed');
    if (isRecipientRejected(error)) {
      throw new ApiError('emailRejected', 'The mail server refused the address in email');
    }
    await rateLimiter.refund('signInByEmail', email);
    throw new ApiError('mailUnavailable', 'The mail server is unavailable; retry later');
  }
  // Saved after sending, so that a failed resend leaves the earlier code valid.
  await saveSignInCode(database, email, code);
}

/** Starts a session for a verified `email`, and creates its account on the first sign-in. */
export async function signIn(database: Database, email: string): Promise<SignInResult> {
  const { id, proExpiresAt } = await database
    .insertInto('accounts')
    .values({ email })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'proExpiresAt'])
    .executeTakeFirstOrThrow();
  const token = await createSession(database, id);
  return { token, account: { id, email }, entitlement: describeEntitlement(proExpiresAt) };
}
