import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Router } from 'express';
import type { z } from 'zod';
import { authenticate, type Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError } from './errors';
import { getClientNetwork } from './rateLimiter';
import type { BinaryContent, Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 100 * 1024;

function parseInput(name: string, schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError('invalidRequest', `${[name, ...path].join('.')}: ${message}`);
}

async function authorize(
  route: Route,
  context: ServerContext,
  request: Request,
): Promise<Session | undefined> {
  if (route.access === 'public') return undefined;
  const session = await authenticate(context.database, request.get('Authorization'));
  if (route.access === 'pro' && !session.entitlement.isPro) {
    throw new ApiError('proRequired', `${route.operationId} requires an active Pro entitlement`);
  }
  return session;
}

function createHandler(route: Route, context: ServerContext): RequestHandler {
  const limit = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
  const readBody = promisify(
    route.bodyMimeTypes ? express.raw({ limit, type: () => true }) : express.json({ limit }),
  );

  return async (request, response) => {
    // The body is read last, so that a caller without access cannot make the server buffer one.
    const session = await authorize(route, context, request);
    if (route.rateLimit) {
      const isPerAccount = context.config.rateLimits[route.rateLimit].scope === 'account';
      const subject = isPerAccount && session ? session.accountId : getClientNetwork(request.ip);
      await context.rateLimiter.consume(route.rateLimit, subject);
    }
    const params = parseInput('params', route.params, request.params);
    const query = parseInput('query', route.query, request.query);
    if (route.body) await readBody(request, response);
    const body = parseInput('body', route.body, request.body);

    const result = await route.handle({ context, session, params, query, body });

    response.set('Cache-Control', 'no-store');
    if (route.responseMimeTypes) {
      const { mimeType, bytes } = result as BinaryContent;
      response.type(mimeType).send(bytes);
    } else if (route.response) {
      response.json(result);
    } else {
      response.status(204).end();
    }
  };
}

export function createRouter(routes: readonly Route[], context: ServerContext): Router {
  const router = express.Router();
  for (const route of routes) router[route.method](route.path, createHandler(route, context));
  return router;
}
