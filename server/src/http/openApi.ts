import { z } from '@hono/zod-openapi';
import type { Router } from './router.ts';

export const FieldErrorSchema = z
  .object({
    field: z.string().describe('A dotted path, such as `recipient.phone`.'),
    message: z.string(),
  })
  .openapi('FieldError');

export const ProblemSchema = z
  .object({
    status: z.int(),
    code: z.string().describe('Stable and machine-readable.'),
    detail: z.string().describe('Translated, and suitable for showing to the user.'),
    errors: z.array(FieldErrorSchema).optional(),
    requestId: z.string(),
  })
  .openapi('Problem');

export const IdParamsSchema = z.object({ id: z.uuid() });

export function defineJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function defineJsonResponse<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { 'application/json': { schema } } };
}

export function defineProblemResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
) {
  return { description, content: { 'application/problem+json': { schema } } };
}

/** Spread into the `responses` of every route. */
export const problemResponses = {
  default: defineProblemResponse(ProblemSchema, 'The request failed; `code` gives the cause.'),
};

export function createOpenApiDocument(app: Router): object {
  app.openAPIRegistry.registerComponent('securitySchemes', 'memberToken', {
    type: 'http',
    scheme: 'bearer',
    description: 'The token that registration or sign-in returned.',
  });
  app.openAPIRegistry.registerComponent('securitySchemes', 'operatorKey', {
    type: 'http',
    scheme: 'bearer',
    description: 'An operator API key that has the listed scope.',
  });
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Turna API', version: '1.0.0' },
  });
}
