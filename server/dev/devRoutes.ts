import { z } from 'zod';
import { PLAN_IDS } from '../../common/plans';
import { emailSchema, signInResultSchema } from '../src/auth/schemas';
import { signIn } from '../src/auth/signIn';
import { createActivationCodes } from '../src/entitlements/activationCodes';
import { entitlementSchema } from '../src/entitlements/entitlement';
import { defineRoute, type Route } from '../src/http/route';
import type { FakeMailer, ReceivedMail } from './FakeMailer';
import { setPro } from './testAccounts';

export function createDevRoutes(mailer: FakeMailer): Route[] {
  return [
    defineRoute({
      operationId: 'getLastMail',
      summary: 'Get the last mail to an address, or to anyone',
      method: 'get',
      path: '/dev/mail',
      access: 'public',
      query: z.object({ email: emailSchema.optional() }),
      response: z.object({ mail: z.custom<ReceivedMail>().nullable() }),
      handle: async ({ query }) => ({ mail: mailer.findLastMail(query.email) ?? null }),
    }),
    defineRoute({
      operationId: 'setPro',
      summary: 'Grant or lapse Pro',
      method: 'post',
      path: '/dev/pro',
      access: 'public',
      body: z.object({ email: emailSchema, isPro: z.boolean() }),
      response: entitlementSchema,
      handle: ({ context, body }) => setPro(context.database, body.email, body.isPro),
    }),
    defineRoute({
      operationId: 'createTestSession',
      summary: 'Sign in without a code',
      method: 'post',
      path: '/dev/sessions',
      access: 'public',
      body: z.object({ email: emailSchema, isPro: z.boolean().optional() }),
      response: signInResultSchema,
      async handle({ context, body }) {
        if (body.isPro) await setPro(context.database, body.email, true);
        return signIn(context.database, body.email);
      },
    }),
    defineRoute({
      operationId: 'createTestActivationCode',
      summary: 'Issue an activation code',
      method: 'post',
      path: '/dev/activation-codes',
      access: 'public',
      body: z.object({ planId: z.enum(PLAN_IDS) }),
      response: z.object({ code: z.string() }),
      async handle({ context, body }) {
        const [code] = await createActivationCodes(context.database, body.planId, 1);
        return { code };
      },
    }),
  ];
}
