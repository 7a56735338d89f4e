import { z } from 'zod';

export const entitlementSchema = z
  .object({
    isPro: z.boolean(),
    expiresAt: z.iso.datetime().nullable().describe('In the past after a lapse; null if never Pro'),
  })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;

export function describeEntitlement(proExpiresAt: Date | null): Entitlement {
  return {
    isPro: proExpiresAt !== null && proExpiresAt > new Date(),
    expiresAt: proExpiresAt?.toISOString() ?? null,
  };
}
