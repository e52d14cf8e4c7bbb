import { createRoute } from '@hono/zod-openapi';
import { requireOperator } from '../../http/authentication.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../http/openApi.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createRouter } from '../../http/router.ts';
import { listQueuedTelegrams } from './queue.ts';
import { OperatorTelegramSchema, QueueQuerySchema, StatusReportSchema } from './schemas.ts';
import { recordStatusReport } from './transitions.ts';

export const telegramsOperatorRouter = createRouter();

telegramsOperatorRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/telegrams',
    summary: 'List the telegrams that are due or in delivery',
    ...requireOperator('telegrams'),
    request: { query: QueueQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(OperatorTelegramSchema), 'Earliest delivery first.'),
      ...problemResponses,
    },
  }),
  async (c) => c.json(await listQueuedTelegrams(c.var.dependencies, c.req.valid('query')), 200),
);

telegramsOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/telegrams/{id}/status',
    summary: 'Report that a telegram is in delivery, was delivered or failed',
    ...requireOperator('telegrams'),
    request: { params: IdParamsSchema, body: defineJsonBody(StatusReportSchema) },
    responses: {
      204: { description: 'Recorded. A failed telegram is refunded.' },
      ...problemResponses,
    },
  }),
  async (c) => {
    await recordStatusReport(c.var.dependencies, c.req.valid('param').id, c.req.valid('json'));
    return c.body(null, 204);
  },
);
