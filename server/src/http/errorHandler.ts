import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectionError } from '../db/database';
import { ApiError, ERROR_STATUSES } from './errors';

/** What Express and its body parsers throw for a malformed request. */
interface HttpError {
  status?: number;
  type?: string;
  limit?: number;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { status = 500, type = 'malformed', limit } = error as HttpError;
  if (status === 413) {
    return new ApiError('payloadTooLarge', `The request body must be at most ${limit} bytes`);
  }
  if (status < 500) return new ApiError('invalidRequest', `The request is unreadable: ${type}`);
  if (isConnectionError(error)) {
    return new ApiError('databaseUnavailable', 'The database is unavailable; retry later');
  }
  return new ApiError('internalError', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { code, message, headers } = convertToApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) logger.error({ error }, 'Request failed');
    response.status(status).set(headers).json({ code, message });
  };
}
