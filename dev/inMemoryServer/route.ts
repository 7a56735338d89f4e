import type { operations } from '../../src/services/api/schema.generated';
import type { ApiRequest, ApiResponse } from '../../src/services/api/types';
import type { Account, ServerState } from './serverState';

export interface RouteRequest<Body> {
  state: ServerState;
  /** The caller and its token. A public route must not read them. */
  account: Account;
  token: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
}

export interface Route<Body = never, Response = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** A segment that starts with a colon is a parameter. */
  path: string;
  access: 'public' | 'signedIn' | 'pro';
  maxBodyBytes?: number;
  /** Refuses by throwing the real server's ApiError. */
  handle(request: RouteRequest<Body>): Response | Promise<Response>;
}

/** A route with the request and response types of an operation in the OpenAPI file. */
export type OperationRoute<Operation extends keyof operations> = Route<
  ApiRequest<Operation>,
  ApiResponse<Operation>
>;

export type OperationRoutes = { [Operation in keyof operations]?: OperationRoute<Operation> };

/** Returns the parameters of `path`, or undefined if it is not the route's. */
export function matchPath(route: Route, path: string): Record<string, string> | undefined {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match ? { ...match.groups } : undefined;
}
