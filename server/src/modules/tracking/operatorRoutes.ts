import { createRoute } from '@hono/zod-openapi';
import { requireOperator } from '../../http/authentication.ts';
import { defineJsonBody, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { ingestBatch } from './batches.ts';
import {
  IngestionRequestSchema,
  IngestionResponseSchema,
  ShipmentReportSchema,
} from './operatorSchemas.ts';

export const trackingOperatorRouter = createRouter();

trackingOperatorRouter.openAPIRegistry.register('ShipmentReport', ShipmentReportSchema);

trackingOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/shipments',
    summary: 'Report shipments and their events',
    description: 'Idempotent; events may arrive in any order.',
    ...requireOperator('tracking'),
    request: { body: defineJsonBody(IngestionRequestSchema) },
    responses: {
      200: defineJsonResponse(IngestionResponseSchema, 'One result per item, in request order.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, language } = c.var;
    const { shipments } = c.req.valid('json');
    return c.json({ results: await ingestBatch(dependencies, shipments, language) }, 200);
  },
);
