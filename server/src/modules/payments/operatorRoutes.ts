import { createRoute } from '@hono/zod-openapi';
import { requireOperator } from '../../http/authentication.ts';
import { IdParamsSchema, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { createRouter } from '../../http/router.ts';
import {
  completeRejectedRefund,
  listRejectedRefunds,
  retryRejectedRefund,
} from './rejectedRefunds.ts';
import { RejectedRefundSchema } from './schemas.ts';

export const refundOperatorRouter = createRouter();

refundOperatorRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/rejected-refunds',
    summary: 'List the refunds that the bank rejected',
    ...requireOperator('payments'),
    request: { query: PageQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(RejectedRefundSchema), 'Oldest first.'),
      ...problemResponses,
    },
  }),
  async (c) => c.json(await listRejectedRefunds(c.var.dependencies, c.req.valid('query')), 200),
);

refundOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/rejected-refunds/{id}/retry',
    summary: 'Send a rejected refund to the bank again',
    ...requireOperator('payments'),
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'The refund is pending again.' }, ...problemResponses },
  }),
  async (c) => {
    await retryRejectedRefund(c.var.dependencies, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

refundOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/rejected-refunds/{id}/complete',
    summary: 'Record that a rejected refund was paid by other means',
    ...requireOperator('payments'),
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'The refund is completed.' }, ...problemResponses },
  }),
  async (c) => {
    await completeRejectedRefund(c.var.dependencies, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
