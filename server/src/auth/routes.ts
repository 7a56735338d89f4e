import { z } from 'zod';
import { ApiError } from '../http/errors';
import { defineRoute } from '../http/route';
import { deleteAccount } from './deleteAccount';
import { accountSchema, emailSchema, signInResultSchema } from './schemas';
import { deleteSession } from './sessions';
import { sendSignInCode, signIn } from './signIn';
import { consumeSignInCode } from './signInCodes';
import { MAIL_LANGUAGES } from './signInMail';

export const authRoutes = [
  defineRoute({
    operationId: 'requestSignInCode',
    summary: 'Mail a six-digit sign-in code, in Chinese unless another language is given',
    method: 'post',
    path: '/auth/request',
    access: 'public',
    rateLimit: 'signInByAddress',
    body: z.object({ email: emailSchema, language: z.enum(MAIL_LANGUAGES).optional() }),
    errors: ['emailRejected', 'mailUnavailable'],
    handle: ({ context, body }) => sendSignInCode(context, body.email, body.language ?? 'zh'),
  }),
  defineRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: z.object({ email: emailSchema, code: z.string().max(100) }),
    response: signInResultSchema,
    errors: ['invalidSignInCode'],
    async handle({ context: { database }, body: { email, code } }) {
      if (!(await consumeSignInCode(database, email, code))) {
        throw new ApiError('invalidSignInCode', 'code is wrong, used, expired or out of attempts');
      }
      return signIn(database, email);
    },
  }),
  defineRoute({
    operationId: 'signOut',
    summary: "Revoke the caller's session token",
    method: 'post',
    path: '/auth/sign-out',
    access: 'signedIn',
    handle: ({ context, session }) => deleteSession(context.database, session.tokenHash),
  }),
  defineRoute({
    operationId: 'getAccount',
    summary: "Get the caller's account",
    method: 'get',
    path: '/account',
    access: 'signedIn',
    response: accountSchema,
    handle: async ({ session }) => ({ id: session.accountId, email: session.email }),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Delete the caller's account, and hand each shared workspace to another member",
    method: 'delete',
    path: '/account',
    access: 'signedIn',
    handle: ({ context, session }) => deleteAccount(context, session.accountId),
  }),
];
