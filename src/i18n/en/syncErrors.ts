/** By API error code. A code that one screen handles has its text in that screen's area. */
export const syncErrors = {
  unreachable: 'Could not reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Please try again.',
  invalidResponse:
    'The answer did not come from Zhuxing. If this Wi-Fi needs a login, complete it and try again.',
  unauthenticated: 'You have been signed out. Please sign in again.',
  proRequired: 'This needs Zhuxing Pro.',
  notMember: 'You are no longer a member of this workspace.',
  notOwner: 'Only the workspace’s owner can do this.',
  workspaceNotFound:
    'The server does not have this workspace. Ask its owner to open the app and invite you again.',
  workspaceDeleted: 'This workspace has been deleted.',
  workspaceIdTaken: 'This workspace belongs to another account.',
  ownerCannotLeave: 'The owner cannot leave a workspace, only delete it.',
  workspaceLimitReached: 'An account can have up to {{limits.workspacesPerAccount}} workspaces.',
  memberLimitReached: 'A workspace can have up to {{limits.membersPerWorkspace}} members.',
  invalidInviteCode: 'This code is wrong, used or expired. Ask for a new one.',
  payloadTooLarge: 'This is too large to send.',
  rateLimited: 'Too many requests. Please try again shortly.',
  internalError: 'The server had a problem. Please try again later.',
  databaseUnavailable: 'The server is unavailable for the moment. Please try again later.',
  mediaStorageFull: 'The server has no room for photos at the moment. They stay on this phone.',
};
