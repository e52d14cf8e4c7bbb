import { createRoute, z } from '@hono/zod-openapi';
import { allowMemberOrGuest } from '../../http/authentication.ts';
import { IdempotencyHeadersSchema, runIdempotently } from '../../http/idempotency.ts';
import {
  IdParamsSchema,
  defineJsonBody,
  defineJsonResponse,
  problemResponses,
} from '../../http/openApi.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { createRouter } from '../../http/router.ts';
import { serializeMoney } from '../../values/money.ts';
import { createAttempt, identifyPayer, reconcilePreviousAttempt } from './attempts.ts';
import {
  PaymentRequestSchema,
  PaymentSchema,
  PaymentSessionSchema,
  PaymentTokenSchema,
} from './schemas.ts';
import { findAuthorizedPayment, getPaymentStatus } from './status.ts';

export const paymentRouter = createRouter();

paymentRouter.openapi(
  createRoute({
    method: 'post',
    path: '/payments',
    summary: 'Start a card payment for a purchase',
    ...allowMemberOrGuest(),
    request: { headers: IdempotencyHeadersSchema, body: defineJsonBody(PaymentRequestSchema) },
    responses: {
      201: defineJsonResponse(PaymentSessionSchema, 'A new attempt, which replaces a pending one.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, language, member } = c.var;
    const request = c.req.valid('json');
    const payer = await identifyPayer(dependencies, request, member?.id, c.var.clientIp);
    await reconcilePreviousAttempt(dependencies, request.purchaseId, payer);

    const session = await runIdempotently(c, async (transaction) => {
      const { payment, token } = await createAttempt(dependencies, transaction, request, payer);
      const query = new URLSearchParams({ token, lang: language });
      return {
        id: payment.id,
        token,
        pageUrl: `${dependencies.config.publicUrl}/payments/${payment.id}/page?${query}`,
        amount: serializeMoney(payment.amountKurus),
        expiresAt: payment.expiresAt.toISOString(),
      };
    });
    return c.json(session, 201);
  },
);

paymentRouter.openapi(
  createRoute({
    method: 'get',
    path: '/payments/{id}',
    summary: "Get a payment's status",
    description: "Needs the payment's own token, or the token of the member who owns it.",
    ...allowMemberOrGuest(),
    request: {
      params: IdParamsSchema,
      headers: z.object({ 'x-payment-token': PaymentTokenSchema.optional() }),
    },
    responses: {
      200: defineJsonResponse(PaymentSchema, 'A pending payment is first checked with the bank.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, member } = c.var;
    const payment = await findAuthorizedPayment(dependencies, c.req.valid('param').id, {
      token: c.req.valid('header')['x-payment-token'],
      userId: member?.id,
    });
    if (!payment) throw new ApiError(commonProblems.not_found);
    c.header('Cache-Control', 'no-store');
    return c.json(await getPaymentStatus(dependencies, payment), 200);
  },
);
