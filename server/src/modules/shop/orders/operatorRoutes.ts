import { createRoute } from '@hono/zod-openapi';
import { requireOperator } from '../../../http/authentication.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../../http/openApi.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { createRouter } from '../../../http/router.ts';
import { cancelOrder, deliverOrder, shipOrder } from './fulfilment.ts';
import { getOperatorOrder, listOperatorOrders } from './orders.ts';
import {
  CancellationSchema,
  OrderQueueQuerySchema,
  ShippingReportSchema,
  ShopOrderSchema,
} from './schemas.ts';

const orderResponse = defineJsonResponse(ShopOrderSchema, 'The order.');

export const orderOperatorRouter = createRouter();

orderOperatorRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/shop-orders',
    summary: 'List orders by status; by default the paid orders that wait to be shipped',
    ...requireOperator('shop'),
    request: { query: OrderQueueQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(ShopOrderSchema), 'Oldest first.'),
      ...problemResponses,
    },
  }),
  async (c) =>
    c.json(await listOperatorOrders(c.var.dependencies, c.req.valid('query'), c.var.language), 200),
);

orderOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/shop-orders/{id}/ship',
    summary: 'Report that a paid order has been shipped',
    ...requireOperator('shop'),
    request: { params: IdParamsSchema, body: defineJsonBody(ShippingReportSchema) },
    responses: { 200: orderResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, language } = c.var;
    const { id } = c.req.valid('param');
    await shipOrder(dependencies, id, c.req.valid('json').trackingNo);
    return c.json(await getOperatorOrder(dependencies, id, language), 200);
  },
);

orderOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/shop-orders/{id}/deliver',
    summary: 'Report that a shipped order has been delivered',
    ...requireOperator('shop'),
    request: { params: IdParamsSchema },
    responses: { 200: orderResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, language } = c.var;
    const { id } = c.req.valid('param');
    await deliverOrder(dependencies, id);
    return c.json(await getOperatorOrder(dependencies, id, language), 200);
  },
);

orderOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/shop-orders/{id}/cancel',
    summary: 'Cancel an order and refund it in full',
    ...requireOperator('shop'),
    request: { params: IdParamsSchema, body: defineJsonBody(CancellationSchema) },
    responses: { 200: orderResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, language } = c.var;
    const { id } = c.req.valid('param');
    await cancelOrder(dependencies, id, c.req.valid('json'));
    return c.json(await getOperatorOrder(dependencies, id, language), 200);
  },
);
