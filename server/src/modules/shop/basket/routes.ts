import { createRoute } from '@hono/zod-openapi';
import { requireMember } from '../../../http/authentication.ts';
import { defineJsonBody, defineJsonResponse, problemResponses } from '../../../http/openApi.ts';
import { createRouter } from '../../../http/router.ts';
import { addToBasket, getBasket, removeFromBasket, setBasketQty } from './basket.ts';
import {
  BasketLineParamsSchema,
  BasketSchema,
  LineInputSchema,
  QtyInputSchema,
} from './schemas.ts';

const basketResponse = defineJsonResponse(BasketSchema, 'The basket at current prices and stock.');

export const basketRouter = createRouter();

basketRouter.openapi(
  createRoute({
    method: 'get',
    path: '/basket',
    summary: 'Get the basket',
    ...requireMember(),
    responses: { 200: basketResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    return c.json(await getBasket(dependencies, member.id, language), 200);
  },
);

basketRouter.openapi(
  createRoute({
    method: 'post',
    path: '/basket/lines',
    summary: 'Add units of a product to the basket',
    ...requireMember(),
    request: { body: defineJsonBody(LineInputSchema) },
    responses: { 200: basketResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    await addToBasket(dependencies, member.id, c.req.valid('json'));
    return c.json(await getBasket(dependencies, member.id, language), 200);
  },
);

basketRouter.openapi(
  createRoute({
    method: 'put',
    path: '/basket/lines/{productId}',
    summary: 'Set the quantity of a product in the basket',
    ...requireMember(),
    request: { params: BasketLineParamsSchema, body: defineJsonBody(QtyInputSchema) },
    responses: { 200: basketResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    await setBasketQty(dependencies, member.id, {
      ...c.req.valid('param'),
      ...c.req.valid('json'),
    });
    return c.json(await getBasket(dependencies, member.id, language), 200);
  },
);

basketRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/basket/lines/{productId}',
    summary: 'Remove a product from the basket',
    ...requireMember(),
    request: { params: BasketLineParamsSchema },
    responses: { 200: basketResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, member, language } = c.var;
    await removeFromBasket(dependencies, member.id, c.req.valid('param').productId);
    return c.json(await getBasket(dependencies, member.id, language), 200);
  },
);
