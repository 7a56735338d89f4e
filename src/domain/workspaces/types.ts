export interface LocalWorkspace {
  id: string;
  /** Null until the user names it. */
  name: string | null;
  /** The only account that may sync it. Null while the workspace exists only on this phone. */
  accountId: string | null;
  isOwner: boolean;
  memberCount: number;
  /** The account has lost access, because it was removed or the workspace was deleted. */
  isReadOnly: boolean;
  /** The user answered "Not now" to the first sync. */
  isSyncDeclined?: boolean;
  /** Kept from a deleted account. No other account may upload it. */
  hasFormerAccount?: boolean;
}

/** The workspaces on this phone. There is always at least one. */
export interface WorkspaceRegistry {
  activeWorkspaceId: string;
  workspaces: readonly LocalWorkspace[];
}

export interface ServerWorkspace {
  id: string;
  name: string;
  ownerId: string;
  memberCount: number;
}
