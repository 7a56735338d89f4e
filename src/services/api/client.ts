import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import axios, { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import attempt from 'lodash/attempt';
import isPlainObject from 'lodash/isPlainObject';

import type { ApiConnection } from '../../device/types';
import { ApiError } from './errors';
import type { ApiSchemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
export const MEDIA_TIMEOUT_MS = 120_000;

/** How the client reads the current session, and reports what the server says about it. */
export interface SessionHooks {
  getToken(): string | undefined;
  onUnauthenticated(): void;
  onProRequired(): void;
}

/** Headers that bind a request to one session, whichever is current when it is sent. */
export function getAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function createInvalidResponseError({ config, status }: AxiosResponse): ApiError {
  return new ApiError(
    'invalidResponse',
    `${config.url} answered ${status} with an unexpected body`,
  );
}

/** A Wi-Fi login page or a proxy answers with HTML, and often with status 200. */
function verifyResponse(response: AxiosResponse): AxiosResponse {
  const isValid =
    response.config.responseType === 'arraybuffer'
      ? String(response.headers['content-type']).startsWith('image/')
      : response.status === 204 || isPlainObject(response.data);
  if (!isValid) throw createInvalidResponseError(response);
  return response;
}

function readErrorBody({ config, data }: AxiosResponse): ApiSchemas['Error'] | undefined {
  const body =
    config.responseType === 'arraybuffer'
      ? attempt(() => JSON.parse(utf8toStringLoose(new Uint8Array(data))))
      : data;
  return isPlainObject(body) && typeof body.code === 'string' ? body : undefined;
}

function convertError({ code, message, response }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable', message);
  }
  const body = readErrorBody(response);
  if (!body) return createInvalidResponseError(response);
  const retryAfterMs = Number(response.headers['retry-after']) * 1000 || undefined;
  return new ApiError(body.code, body.message, response.status, retryAfterMs);
}

/** The app's only HTTP client. It adds the token, and rejects with an ApiError. */
export function createApiClient(connection: ApiConnection, session: SessionHooks): AxiosInstance {
  const client = axios.create({
    baseURL: connection.baseUrl,
    adapter: connection.transport,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const getCurrentAuthorization = () => {
    const token = session.getToken();
    return token && getAuthorizationHeaders(token).Authorization;
  };

  client.interceptors.request.use(config => {
    config.headers.Authorization ??= getCurrentAuthorization();
    return config;
  });

  client.interceptors.response.use(verifyResponse, (error: unknown) => {
    if (!(error instanceof AxiosError) || axios.isCancel(error)) throw error;
    const apiError = convertError(error);
    // The answer to an earlier session's request says nothing about the current session.
    const authorization = (error as AxiosError).config?.headers.Authorization;
    if (authorization && authorization === getCurrentAuthorization()) {
      if (apiError.code === 'unauthenticated') session.onUnauthenticated();
      if (apiError.code === 'proRequired') session.onProRequired();
    }
    throw apiError;
  });
  return client;
}
