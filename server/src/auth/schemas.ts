import { z } from 'zod';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH } from '../../../common/signIn';
import { entitlementSchema } from '../entitlements/entitlement';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(EMAIL_PATTERN, 'must be an email address');

export const accountSchema = z.object({ id: z.uuid(), email: z.string() }).meta({ id: 'Account' });

export const signInResultSchema = z
  .object({ token: z.string(), account: accountSchema, entitlement: entitlementSchema })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.infer<typeof signInResultSchema>;
