import { createRoute } from '@hono/zod-openapi';
import { requireMember } from '../../http/authentication.ts';
import { IdempotencyHeadersSchema, runIdempotently } from '../../http/idempotency.ts';
import {
  defineJsonBody,
  defineJsonResponse,
  defineProblemResponse,
  problemResponses,
} from '../../http/openApi.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { createRouter } from '../../http/router.ts';
import { PriceChangedProblemSchema } from '../fees/schemas.ts';
import { createConsignment } from './creation.ts';
import { getPickupOptions, quoteConsignment } from './quotes.ts';
import { toConsignment, toConsignmentQuote } from './responses.ts';
import {
  ConsignmentInputSchema,
  ConsignmentQuoteSchema,
  ConsignmentSchema,
  PickupOptionsSchema,
  QuoteQuerySchema,
} from './schemas.ts';

/** A pre-acceptance is free to create and uses up a tracking number. */
export const CREATIONS_PER_MEMBER: RateLimit = {
  name: 'consignmentCreation',
  store: 'database',
  maxCount: 100,
  windowSeconds: 60 * 60,
};

export const consignmentSendingRouter = createRouter();

consignmentSendingRouter.openapi(
  createRoute({
    method: 'get',
    path: '/consignments/pickup-options',
    summary: 'Get the pickup fee and the days on which a parcel can be picked up',
    ...requireMember(),
    responses: {
      200: defineJsonResponse(PickupOptionsSchema, 'Earliest day first.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { database, clock } = c.var.dependencies;
    return c.json(await getPickupOptions(database, clock.now()), 200);
  },
);

consignmentSendingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/consignments/quote',
    summary: 'Get the total fee and the delivery dates of a consignment',
    ...requireMember(),
    request: { body: defineJsonBody(QuoteQuerySchema) },
    responses: {
      200: defineJsonResponse(ConsignmentQuoteSchema, '`fee` is the total.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { database, clock } = c.var.dependencies;
    const quote = await quoteConsignment(database, c.req.valid('json'), clock.now());
    return c.json(toConsignmentQuote(quote), 200);
  },
);

consignmentSendingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/consignments',
    summary: 'Create a pre-acceptance or an order',
    ...requireMember(),
    request: { headers: IdempotencyHeadersSchema, body: defineJsonBody(ConsignmentInputSchema) },
    responses: {
      201: defineJsonResponse(ConsignmentSchema, 'A submitted pre-acceptance, or a draft order.'),
      409: defineProblemResponse(PriceChangedProblemSchema, 'The fee differs from `confirmedFee`.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    await dependencies.rateLimiter.consume(CREATIONS_PER_MEMBER, member.id);
    const consignment = await runIdempotently(c, async (transaction) => {
      const now = dependencies.clock.now();
      const row = await createConsignment(transaction, member.id, c.req.valid('json'), now);
      return toConsignment(row, now);
    });
    return c.json(consignment, 201);
  },
);
