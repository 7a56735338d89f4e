import type { components, operations } from './schema.generated';

export type ApiSchemas = components['schemas'];

type JsonContent<Body> = { content: { 'application/json': Body } };

/** The JSON body that an operation of the OpenAPI file takes. */
export type ApiRequest<Operation extends keyof operations> =
  NonNullable<operations[Operation]['requestBody']> extends JsonContent<infer Body> ? Body : never;

/** The JSON body that an operation of the OpenAPI file answers with on success. */
export type ApiResponse<Operation extends keyof operations> =
  operations[Operation]['responses'] extends { 200: JsonContent<infer Body> } ? Body : void;
