import type { ApiSchemas } from './types';

/** Failures in which no answer of our server arrived. The request may still have taken effect. */
const CONNECTION_ERROR_CODES = ['unreachable', 'timeout', 'invalidResponse'] as const;

export type ApiErrorCode = ApiSchemas['ErrorCode'] | (typeof CONNECTION_ERROR_CODES)[number];

/** What every call of the API client rejects with, unless the caller aborted it. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, if the answer came from our server. */
    readonly status?: number,
    /** From the Retry-After header. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): error is ApiError {
  return hasApiErrorCode(error, ...CONNECTION_ERROR_CODES);
}
