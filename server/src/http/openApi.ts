import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { ERROR_STATUSES, type ErrorCode } from './errors';
import type { Route } from './route';

const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'Error' });

function describeContent(
  schema: z.ZodType,
  mimeTypes?: readonly string[],
): ZodOpenApiContentObject {
  if (!mimeTypes) return { 'application/json': { schema } };
  return Object.fromEntries(
    mimeTypes.map(mimeType => [mimeType, { schema: { type: 'string', format: 'binary' } }]),
  );
}

function listErrorCodes(route: Route): ErrorCode[] {
  const codes = [...(route.errors ?? [])];
  if (route.params || route.query || route.body) codes.push('invalidRequest');
  if (route.body) codes.push('payloadTooLarge');
  if (route.access !== 'public') codes.push('unauthenticated');
  if (route.access === 'pro') codes.push('proRequired');
  if (route.rateLimit) codes.push('rateLimited');
  return [...codes, 'databaseUnavailable'];
}

function describeResponses(route: Route): ZodOpenApiResponsesObject {
  const responses: Record<number, ZodOpenApiResponseObject> = route.response
    ? {
        200: {
          description: 'OK',
          content: describeContent(route.response, route.responseMimeTypes),
        },
      }
    : { 204: { description: 'No content' } };
  const codes = listErrorCodes(route);
  for (const status of new Set(codes.map(code => ERROR_STATUSES[code]))) {
    const description = codes.filter(code => ERROR_STATUSES[code] === status).join(', ');
    responses[status] = { description, content: describeContent(errorSchema) };
  }
  return responses;
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params as z.ZodObject }),
      ...(route.query && { query: route.query as z.ZodObject }),
    },
    requestBody: route.body && {
      required: true,
      content: describeContent(route.body, route.bodyMimeTypes),
    },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: readonly Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Zhuxing API', version: '1.0.0' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
