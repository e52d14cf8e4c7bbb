import { createRoute } from '@hono/zod-openapi';
import { allowMemberOrGuest } from '../../http/authentication.ts';
import { IdempotencyHeadersSchema, runIdempotently } from '../../http/idempotency.ts';
import {
  defineJsonBody,
  defineJsonResponse,
  defineProblemResponse,
  problemResponses,
} from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { PriceChangedProblemSchema } from '../fees/schemas.ts';
import { createTelegram, quoteTelegram } from './creation.ts';
import { getDeliveryOptions } from './schedule.ts';
import {
  DeliveryChoiceSchema,
  DeliveryOptionsSchema,
  TelegramInputSchema,
  TelegramQuoteSchema,
  TelegramSchema,
} from './schemas.ts';

export const telegramSendingRouter = createRouter();

telegramSendingRouter.openapi(
  createRoute({
    method: 'get',
    path: '/telegrams/delivery-options',
    summary: 'List the dates and hours at which a telegram can be delivered',
    responses: {
      200: defineJsonResponse(DeliveryOptionsSchema, 'Dates and hours are in Istanbul time.'),
      ...problemResponses,
    },
  }),
  (c) => c.json(getDeliveryOptions(c.var.dependencies.clock.now()), 200),
);

telegramSendingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/telegrams/quote',
    summary: 'Get the fee, delivery time and cancellation deadline of a telegram',
    request: { body: defineJsonBody(DeliveryChoiceSchema) },
    responses: { 200: defineJsonResponse(TelegramQuoteSchema, 'The quote.'), ...problemResponses },
  }),
  async (c) => {
    const { database, clock } = c.var.dependencies;
    return c.json(await quoteTelegram(database, c.req.valid('json'), clock.now()), 200);
  },
);

telegramSendingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/telegrams',
    summary: 'Create a telegram',
    ...allowMemberOrGuest(),
    request: { headers: IdempotencyHeadersSchema, body: defineJsonBody(TelegramInputSchema) },
    responses: {
      201: defineJsonResponse(TelegramSchema, 'The telegram, awaiting payment.'),
      409: defineProblemResponse(PriceChangedProblemSchema, 'The fee differs from `confirmedFee`.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    const telegram = await runIdempotently(c, (transaction) =>
      createTelegram(
        transaction,
        member?.id ?? null,
        c.req.valid('json'),
        dependencies.clock.now(),
      ),
    );
    return c.json(telegram, 201);
  },
);
