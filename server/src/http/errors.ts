/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  unauthenticated: 401,
  invalidSignInCode: 401,
  proRequired: 402,
  notMember: 403,
  notOwner: 403,
  routeNotFound: 404,
  workspaceNotFound: 404,
  workspaceDeleted: 404,
  mediaNotFound: 404,
  workspaceIdTaken: 409,
  ownerCannotLeave: 409,
  workspaceLimitReached: 409,
  memberLimitReached: 409,
  mediaLimitReached: 409,
  activationCodeUsed: 409,
  payloadTooLarge: 413,
  invalidImage: 415,
  emailRejected: 422,
  invalidActivationCode: 422,
  planMismatch: 422,
  invalidInviteCode: 422,
  noRoadNearby: 422,
  noRoute: 422,
  routeTooLong: 422,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  mailUnavailable: 503,
  mapDataUnavailable: 503,
  mediaStorageFull: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** An error that is sent to the client as `{ code, message }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}
