import type { z } from 'zod';
import type { Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { ErrorCode } from './errors';
import type { RateLimitName } from './rateLimits';

export type Access = 'public' | 'signedIn' | 'pro';

export interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  context: ServerContext;
  session: RouteAccess extends 'public' ? undefined : Session;
  params: Params;
  query: Query;
  body: Body;
}

export interface BinaryContent {
  mimeType: string;
  bytes: Buffer;
}

/** One API operation. Both its Express handler and its OpenAPI entry are built from this. */
export interface Route<
  RouteAccess extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/workspaces/:id`. */
  path: string;
  access: RouteAccess;
  rateLimit?: RateLimitName;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The default is 100 kB. */
  maxBodyBytes?: number;
  /** Makes the request body raw bytes of one of these types, instead of JSON. */
  bodyMimeTypes?: readonly string[];
  /** The body of the 200 response. A route without one answers 204. */
  response?: z.ZodType<Result>;
  /** Makes the response the `BinaryContent` that the handler returns, instead of JSON. */
  responseMimeTypes?: readonly string[];
  /** The codes that the handler throws. Access, validation and rate-limit errors are implied. */
  errors?: readonly ErrorCode[];
  handle(input: RouteInput<RouteAccess, Params, Query, Body>): Promise<NoInfer<Result>>;
}

/** Infers the handler's input and result types from the route's schemas. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result = void>(
  route: Route<RouteAccess, Params, Query, Body, Result>,
): Route {
  return route as Route;
}
