import { z } from 'zod';
import { LIMITS } from '../../../common/limits';

export const idSchema = z.uuid().toLowerCase();

export const workspaceNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(LIMITS.workspaceNameLength)
  .refine(name => !/[\p{Control}\p{Surrogate}]/u.test(name), 'must not contain control characters');

export const workspaceSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    ownerId: z.uuid(),
    isShared: z.boolean(),
    memberCount: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Workspace' });

export const memberSchema = z
  .object({
    accountId: z.uuid(),
    email: z.string(),
    isOwner: z.boolean(),
    joinedAt: z.iso.datetime(),
  })
  .meta({ id: 'Member' });

export const inviteSchema = z
  .object({ code: z.string(), expiresAt: z.iso.datetime() })
  .meta({ id: 'Invite' });

export type Workspace = z.infer<typeof workspaceSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Invite = z.infer<typeof inviteSchema>;
