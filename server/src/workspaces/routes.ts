import { z } from 'zod';
import { defineRoute } from '../http/route';
import { deleteWorkspaceFiles } from '../media/mediaFiles';
import { MEMBER_ERRORS, OWNER_ERRORS, requireMember, writeAsOwner } from './access';
import { createInvite, joinWorkspace } from './invites';
import { leaveWorkspace, listMembers, removeMember } from './members';
import {
  idSchema,
  inviteSchema,
  memberSchema,
  workspaceNameSchema,
  workspaceSchema,
} from './schemas';
import {
  createWorkspace,
  deleteWorkspaceRows,
  listWorkspaces,
  renameWorkspace,
} from './workspaces';

const paramsSchema = z.object({ id: idSchema });

export const workspaceRoutes = [
  defineRoute({
    operationId: 'listWorkspaces',
    summary: 'List the workspaces that the caller is a member of',
    method: 'get',
    path: '/workspaces',
    access: 'signedIn',
    response: z.object({ workspaces: z.array(workspaceSchema) }),
    handle: async ({ context, session }) => ({
      workspaces: await listWorkspaces(context.database, session.accountId),
    }),
  }),
  defineRoute({
    operationId: 'createWorkspace',
    summary: 'Create a workspace; idempotent for its owner',
    method: 'post',
    path: '/workspaces',
    access: 'pro',
    body: z.object({ id: idSchema, name: workspaceNameSchema }),
    response: workspaceSchema,
    errors: ['workspaceIdTaken', 'workspaceLimitReached'],
    handle: ({ context, session: { accountId }, body }) =>
      createWorkspace(context.database, { workspaceId: body.id, accountId }, body.name),
  }),
  defineRoute({
    operationId: 'joinWorkspace',
    summary: 'Join a workspace with an invite code',
    method: 'post',
    path: '/workspaces/join',
    access: 'pro',
    rateLimit: 'codeRedemption',
    body: z.object({ code: z.string().max(100) }),
    response: workspaceSchema,
    errors: ['invalidInviteCode', 'workspaceLimitReached', 'memberLimitReached'],
    handle: ({ context, session, body }) =>
      joinWorkspace(context.database, session.accountId, body.code),
  }),
  defineRoute({
    operationId: 'renameWorkspace',
    summary: 'Rename a workspace, as its owner',
    method: 'patch',
    path: '/workspaces/:id',
    access: 'signedIn',
    params: paramsSchema,
    body: z.object({ name: workspaceNameSchema }),
    response: workspaceSchema,
    errors: OWNER_ERRORS,
    handle: ({ context, session: { accountId }, params, body }) =>
      renameWorkspace(context.database, { workspaceId: params.id, accountId }, body.name),
  }),
  defineRoute({
    operationId: 'deleteWorkspace',
    summary: 'Delete a workspace with its records and photos, as its owner',
    method: 'delete',
    path: '/workspaces/:id',
    access: 'signedIn',
    params: paramsSchema,
    errors: OWNER_ERRORS,
    async handle({ context, session: { accountId }, params: { id: workspaceId } }) {
      await writeAsOwner(context.database, { workspaceId, accountId }, transaction =>
        deleteWorkspaceRows(transaction, workspaceId),
      );
      await deleteWorkspaceFiles(context.config.mediaDirectory, workspaceId);
    },
  }),
  defineRoute({
    operationId: 'createInvite',
    summary: 'Create a single-use invite code, as the owner',
    method: 'post',
    path: '/workspaces/:id/invites',
    access: 'pro',
    rateLimit: 'invites',
    params: paramsSchema,
    response: inviteSchema,
    errors: [...OWNER_ERRORS, 'memberLimitReached'],
    handle: ({ context, session: { accountId }, params }) =>
      createInvite(context.database, { workspaceId: params.id, accountId }),
  }),
  defineRoute({
    operationId: 'listMembers',
    summary: "List a workspace's members",
    method: 'get',
    path: '/workspaces/:id/members',
    access: 'signedIn',
    params: paramsSchema,
    response: z.object({ members: z.array(memberSchema) }),
    errors: MEMBER_ERRORS,
    async handle({ context, session: { accountId }, params: { id: workspaceId } }) {
      await requireMember(context.database, { workspaceId, accountId });
      return { members: await listMembers(context.database, workspaceId) };
    },
  }),
  defineRoute({
    operationId: 'removeMember',
    summary: 'Remove a member and revoke unused invite codes, as the owner',
    method: 'delete',
    path: '/workspaces/:id/members/:accountId',
    access: 'signedIn',
    params: paramsSchema.extend({ accountId: idSchema }),
    errors: [...OWNER_ERRORS, 'ownerCannotLeave'],
    handle: ({ context, session: { accountId }, params }) =>
      removeMember(context.database, { workspaceId: params.id, accountId }, params.accountId),
  }),
  defineRoute({
    operationId: 'leaveWorkspace',
    summary: "Leave another account's workspace",
    method: 'post',
    path: '/workspaces/:id/leave',
    access: 'signedIn',
    params: paramsSchema,
    errors: [...MEMBER_ERRORS, 'ownerCannotLeave'],
    handle: ({ context, session: { accountId }, params }) =>
      leaveWorkspace(context.database, { workspaceId: params.id, accountId }),
  }),
];
