import { createRoute } from '@hono/zod-openapi';
import { requireMember } from '../../../http/authentication.ts';
import { IdempotencyHeadersSchema, runIdempotently } from '../../../http/idempotency.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../../http/openApi.ts';
import { createPageSchema, PageQuerySchema } from '../../../http/pagination.ts';
import { createRouter } from '../../../http/router.ts';
import { checkOut } from './checkout.ts';
import { getMemberOrder, listMemberOrders } from './orders.ts';
import { CheckoutSchema, ShopOrderSchema } from './schemas.ts';

export const orderRouter = createRouter();

orderRouter.openapi(
  createRoute({
    method: 'post',
    path: '/shop-orders',
    summary: 'Check out: reserve the basket’s stock and freeze its prices',
    ...requireMember(),
    request: { headers: IdempotencyHeadersSchema, body: defineJsonBody(CheckoutSchema) },
    responses: {
      201: defineJsonResponse(ShopOrderSchema, 'The order, to be paid with `POST /payments`.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    const checkout = { ...c.req.valid('json'), userId: member.id, language };
    const order = await runIdempotently(c, (transaction) =>
      checkOut(dependencies, transaction, checkout),
    );
    return c.json(order, 201);
  },
);

orderRouter.openapi(
  createRoute({
    method: 'get',
    path: '/shop-orders',
    summary: 'List the member’s orders',
    ...requireMember(),
    request: { query: PageQuerySchema },
    responses: {
      200: defineJsonResponse(createPageSchema(ShopOrderSchema), 'Newest first.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    const page = await listMemberOrders(dependencies, member.id, c.req.valid('query'), language);
    return c.json(page, 200);
  },
);

orderRouter.openapi(
  createRoute({
    method: 'get',
    path: '/shop-orders/{id}',
    summary: 'Get an order',
    ...requireMember(),
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(ShopOrderSchema, 'The order.'), ...problemResponses },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    const { id } = c.req.valid('param');
    return c.json(await getMemberOrder(dependencies, member.id, id, language), 200);
  },
);
