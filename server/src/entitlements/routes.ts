import { z } from 'zod';
import { PLAN_IDS } from '../../../common/plans';
import { defineRoute } from '../http/route';
import { redeemActivationCode } from './activationCodes';
import { entitlementSchema } from './entitlement';

export const entitlementRoutes = [
  defineRoute({
    operationId: 'getEntitlement',
    summary: "Get the caller's Pro entitlement",
    method: 'get',
    path: '/entitlement',
    access: 'signedIn',
    response: entitlementSchema,
    handle: async ({ session }) => session.entitlement,
  }),
  defineRoute({
    operationId: 'redeemActivationCode',
    summary: 'Redeem a single-use activation code, which starts or extends Pro',
    method: 'post',
    path: '/entitlement/redeem',
    access: 'signedIn',
    rateLimit: 'codeRedemption',
    body: z.object({ planId: z.enum(PLAN_IDS), code: z.string().max(100) }),
    response: entitlementSchema,
    errors: ['invalidActivationCode', 'activationCodeUsed', 'planMismatch'],
    handle: ({ context, session, body }) =>
      redeemActivationCode(context.database, session.accountId, body.planId, body.code),
  }),
];
