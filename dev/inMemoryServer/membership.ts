import { LIMITS } from '../../common/limits';
import { ApiError } from '../../server/src/http/errors';
import type { RouteRequest } from './route';
import type { Account, ServerState, Workspace } from './serverState';

type Caller = Pick<RouteRequest<unknown>, 'state' | 'account'>;

export function isMember(workspace: Workspace, account: Account): boolean {
  return workspace.members.some(member => member.account.id === account.id);
}

export function listWorkspaces(state: ServerState, account: Account): Workspace[] {
  return [...state.workspaces.values()].filter(workspace => isMember(workspace, account));
}

export function requireMember({ state, account }: Caller, workspaceId: string): Workspace {
  const workspace = state.workspaces.get(workspaceId);
  if (!workspace) {
    const code = state.deletedWorkspaceIds.has(workspaceId)
      ? 'workspaceDeleted'
      : 'workspaceNotFound';
    throw new ApiError(code, `Workspace ${workspaceId} does not exist`);
  }
  if (!isMember(workspace, account)) {
    throw new ApiError('notMember', `The caller is not a member of workspace ${workspaceId}`);
  }
  return workspace;
}

export function requireOwner(caller: Caller, workspaceId: string): Workspace {
  const workspace = requireMember(caller, workspaceId);
  if (workspace.ownerId !== caller.account.id) {
    throw new ApiError('notOwner', `The caller does not own workspace ${workspaceId}`);
  }
  return workspace;
}

export function verifyMemberLimit({ members }: Workspace): void {
  if (members.length >= LIMITS.membersPerWorkspace) {
    throw new ApiError(
      'memberLimitReached',
      `A workspace can have at most ${members.length} members`,
    );
  }
}

export function addMember({ state, account }: Caller, workspace: Workspace): void {
  const maxCount = LIMITS.workspacesPerAccount;
  if (listWorkspaces(state, account).length >= maxCount) {
    throw new ApiError(
      'workspaceLimitReached',
      `An account can have at most ${maxCount} workspaces`,
    );
  }
  verifyMemberLimit(workspace);
  workspace.members.push({ account, joinedAt: state.getTimestamp() });
}

export function removeMember(workspace: Workspace, accountId: string): void {
  if (accountId === workspace.ownerId) {
    throw new ApiError('ownerCannotLeave', 'The owner cannot leave');
  }
  workspace.members = workspace.members.filter(member => member.account.id !== accountId);
}
