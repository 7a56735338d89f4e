import { addDays } from 'date-fns/addDays';
import { v4 as createUuid } from 'uuid';

import { LIMITS } from '../../common/limits';
import { ApiError } from '../../server/src/http/errors';
import type { ApiSchemas } from '../../src/services/api/types';
import {
  addMember,
  isMember,
  listWorkspaces,
  removeMember,
  requireMember,
  requireOwner,
  verifyMemberLimit,
} from './membership';
import type { OperationRoutes } from './route';
import { generateCode, normalizeCode, type Workspace } from './serverState';

const INVITE_LIFETIME_DAYS = 7;

function describeWorkspace({
  id,
  name,
  ownerId,
  createdAt,
  members,
}: Workspace): ApiSchemas['Workspace'] {
  return {
    id,
    name,
    ownerId,
    createdAt,
    memberCount: members.length,
    isShared: members.length > 1,
  };
}

function parseName(text: string): string {
  const name = text.trim();
  if (name === '' || name.length > LIMITS.workspaceNameLength) {
    throw new ApiError(
      'invalidRequest',
      `name must have 1 to ${LIMITS.workspaceNameLength} characters`,
    );
  }
  return name;
}

export const workspaceRoutes: OperationRoutes = {
  listWorkspaces: {
    method: 'get',
    path: '/workspaces',
    access: 'signedIn',
    handle: ({ state, account }) => ({
      workspaces: listWorkspaces(state, account).map(describeWorkspace),
    }),
  },
  createWorkspace: {
    method: 'post',
    path: '/workspaces',
    access: 'pro',
    handle({ state, account, body: { id, name } }) {
      const workspace: Workspace = state.workspaces.get(id) ?? {
        id,
        name: parseName(name),
        ownerId: account.id,
        createdAt: state.getTimestamp(),
        epoch: createUuid(),
        revision: 0,
        listingCount: 0,
        members: [],
        records: new Map(),
        deletionTimes: new Map(),
        media: new Map(),
      };
      if (workspace.ownerId !== account.id) {
        throw new ApiError('workspaceIdTaken', `Workspace ${id} belongs to another account`);
      }
      if (!isMember(workspace, account)) addMember({ state, account }, workspace);
      state.workspaces.set(id, workspace);
      state.deletedWorkspaceIds.delete(id);
      return describeWorkspace(workspace);
    },
  },
  joinWorkspace: {
    method: 'post',
    path: '/workspaces/join',
    access: 'pro',
    handle({ state, account, body }) {
      const code = normalizeCode(body.code);
      const invite = state.invites.get(code);
      const workspace = invite && state.workspaces.get(invite.workspaceId);
      if (!workspace || invite.expiresAt <= state.getTimestamp()) {
        throw new ApiError('invalidInviteCode', 'code is unknown, used or expired');
      }
      if (!isMember(workspace, account)) {
        addMember({ state, account }, workspace);
        state.invites.delete(code);
      }
      return describeWorkspace(workspace);
    },
  },
  renameWorkspace: {
    method: 'patch',
    path: '/workspaces/:id',
    access: 'signedIn',
    handle(request) {
      const workspace = requireOwner(request, request.params.id);
      workspace.name = parseName(request.body.name);
      return describeWorkspace(workspace);
    },
  },
  deleteWorkspace: {
    method: 'delete',
    path: '/workspaces/:id',
    access: 'signedIn',
    handle: request => request.state.deleteWorkspace(requireOwner(request, request.params.id).id),
  },
  createInvite: {
    method: 'post',
    path: '/workspaces/:id/invites',
    access: 'pro',
    handle({ state, account, params }) {
      verifyMemberLimit(requireOwner({ state, account }, params.id));
      const code = generateCode(3);
      const expiresAt = addDays(state.getTime(), INVITE_LIFETIME_DAYS).toISOString();
      state.invites.set(normalizeCode(code), { workspaceId: params.id, expiresAt });
      return { code, expiresAt };
    },
  },
  listMembers: {
    method: 'get',
    path: '/workspaces/:id/members',
    access: 'signedIn',
    handle(request) {
      const { members, ownerId } = requireMember(request, request.params.id);
      return {
        members: members.map(({ account: { id, email }, joinedAt }) => ({
          accountId: id,
          email,
          isOwner: id === ownerId,
          joinedAt,
        })),
      };
    },
  },
  removeMember: {
    method: 'delete',
    path: '/workspaces/:id/members/:accountId',
    access: 'signedIn',
    handle({ state, account, params }) {
      removeMember(requireOwner({ state, account }, params.id), params.accountId);
      for (const [code, { workspaceId }] of state.invites) {
        if (workspaceId === params.id) state.invites.delete(code);
      }
    },
  },
  leaveWorkspace: {
    method: 'post',
    path: '/workspaces/:id/leave',
    access: 'signedIn',
    handle: request => removeMember(requireMember(request, request.params.id), request.account.id),
  },
};
