import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import mapValues from 'lodash/mapValues';

import { ApiError, ERROR_STATUSES } from '../../server/src/http/errors';
import { matchPath, type Route } from './route';
import type { Account, MediaFile, ServerState } from './serverState';

function readBody({ data }: InternalAxiosRequestConfig, maxBytes = Infinity): unknown {
  if (data == null) return undefined;
  const bytes = typeof data === 'string' ? utf8fromString(data) : new Uint8Array(data);
  if (bytes.length > maxBytes) {
    throw new ApiError('payloadTooLarge', `The body must be at most ${maxBytes} bytes`);
  }
  return typeof data === 'string' ? JSON.parse(data) : bytes;
}

function handleRequest(
  state: ServerState,
  routes: readonly Route[],
  config: InternalAxiosRequestConfig,
): unknown {
  const { method, url = '' } = config;
  const route = routes.find(candidate => candidate.method === method && matchPath(candidate, url));
  if (!route) throw new ApiError('routeNotFound', `No route matches ${method} ${url}`);

  const token = String(config.headers.Authorization).replace('Bearer ', '');
  const account = state.accountsByToken.get(token) as Account;
  if (route.access !== 'public' && !account) {
    throw new ApiError('unauthenticated', 'The token is missing, unknown or revoked');
  }
  if (route.access === 'pro' && !state.getEntitlement(account).isPro) {
    throw new ApiError('proRequired', `${url} requires an active Pro entitlement`);
  }
  return route.handle({
    state,
    account,
    token,
    params: matchPath(route, url) ?? {},
    query: mapValues(config.params, String),
    body: readBody(config, route.maxBodyBytes) as never,
  });
}

function createResponse(config: InternalAxiosRequestConfig, result: unknown): AxiosResponse {
  const response = { config, status: 200, statusText: '', headers: {} };
  if (result === undefined) return { ...response, status: 204, data: '' };
  if (config.responseType !== 'arraybuffer') return { ...response, data: JSON.stringify(result) };
  const { mimeType, bytes } = result as MediaFile;
  return { ...response, headers: { 'content-type': mimeType }, data: bytes.slice().buffer };
}

function createRejection(
  config: InternalAxiosRequestConfig,
  { code, message, headers }: ApiError,
): AxiosError {
  const text = JSON.stringify({ code, message });
  const data = config.responseType === 'arraybuffer' ? utf8fromString(text, 'arraybuffer') : text;
  const response = { config, status: ERROR_STATUSES[code], statusText: '', headers, data };
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Serves `routes` as an axios adapter. Bodies are serialized, so client and server share no object. */
export function createTransport(state: ServerState, routes: readonly Route[]): AxiosAdapter {
  return async config => {
    try {
      return createResponse(config, await handleRequest(state, routes, config));
    } catch (error) {
      throw error instanceof ApiError ? createRejection(config, error) : error;
    }
  };
}
