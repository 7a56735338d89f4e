import { AppError } from '../AppError';
import type { LocalWorkspace, ServerWorkspace, WorkspaceRegistry } from './types';

export function createLocalWorkspace(id: string): LocalWorkspace {
  return { id, name: null, accountId: null, isOwner: true, memberCount: 1, isReadOnly: false };
}

/** Whether the workspace has never belonged to an account, so that any account may start to sync it. */
export function isUploadable(workspace: LocalWorkspace): boolean {
  return workspace.accountId === null && !workspace.hasFormerAccount;
}

/** Throws an AppError if the workspace is read-only or no longer on this phone. */
export function requireWritableWorkspace(
  registry: WorkspaceRegistry,
  workspaceId: string,
): LocalWorkspace {
  const workspace = registry.workspaces.find(({ id }) => id === workspaceId);
  if (!workspace || workspace.isReadOnly) {
    throw new AppError('readOnlyWorkspace', `Workspace ${workspaceId} is read-only or removed`);
  }
  return workspace;
}

export function changeWorkspace(
  registry: WorkspaceRegistry,
  workspaceId: string,
  changes: Partial<LocalWorkspace>,
): WorkspaceRegistry {
  const workspaces = registry.workspaces.map(workspace =>
    workspace.id === workspaceId ? { ...workspace, ...changes } : workspace,
  );
  return { ...registry, workspaces };
}

/** Adds or updates one of the account's workspaces. A copy that another account left stays as it is. */
export function addServerWorkspace(
  registry: WorkspaceRegistry,
  accountId: string,
  { id, name, ownerId, memberCount }: ServerWorkspace,
): WorkspaceRegistry {
  const workspace = {
    id,
    name,
    accountId,
    memberCount,
    isOwner: ownerId === accountId,
    isReadOnly: false,
  };
  const current = registry.workspaces.find(candidate => candidate.id === id);
  if (!current) return { ...registry, workspaces: [...registry.workspaces, workspace] };
  const isClaimable = current.accountId === accountId || isUploadable(current);
  return isClaimable ? changeWorkspace(registry, id, workspace) : registry;
}

/** If it was the active one, another takes over: a new local one, with `newId`, if none is writable. */
export function removeWorkspace(
  registry: WorkspaceRegistry,
  workspaceId: string,
  newId: string,
): WorkspaceRegistry {
  const workspaces = registry.workspaces.filter(({ id }) => id !== workspaceId);
  if (registry.activeWorkspaceId !== workspaceId) return { ...registry, workspaces };
  // The newest comes first, so that an account's workspace is preferred to the phone's first, empty one.
  const successor = [...workspaces].reverse().find(workspace => !workspace.isReadOnly);
  return successor
    ? { activeWorkspaceId: successor.id, workspaces }
    : { activeWorkspaceId: newId, workspaces: [...workspaces, createLocalWorkspace(newId)] };
}
