import { z } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { createRouter, type AppEnv } from '../../http/router.ts';
import { renderBankFormPage, renderClosedPage, renderReturnPage } from './pages.ts';
import { findAuthorizedPayment, reconcileReportedPayment } from './status.ts';
import { isFinalStatus } from './transitions.ts';

/** The routes that the payer's browser and the bank call. They are not part of the JSON API. */
export const bankRouter = createRouter();

/**
 * Anyone can post a result, and the payer can replay our own signed form as one. So only its order
 * id is read, and the status query that this triggers decides the outcome.
 */
async function handleResult(c: Context<AppEnv>, options?: { hasReturnedFailure: boolean }) {
  const orderId = z.uuid().safeParse(new URLSearchParams(await c.req.text()).get('oid')).data;
  return orderId ? reconcileReportedPayment(c.var.dependencies, orderId, options) : undefined;
}

bankRouter.get('/payments/:id/page', async (c) => {
  const { dependencies, language } = c.var;
  const id = z.uuid().safeParse(c.req.param('id')).data;
  const token = c.req.query('token');
  const payment = id ? await findAuthorizedPayment(dependencies, id, { token }) : undefined;
  if (payment?.status !== 'pending' || payment.expiresAt <= dependencies.clock.now()) {
    return renderClosedPage(c);
  }

  const baseUrl = `${dependencies.config.publicUrl}/payments`;
  const form = dependencies.paymentGateway.createHostedForm({
    orderId: payment.id,
    amountKurus: payment.amountKurus,
    language,
    successUrl: `${baseUrl}/return/success?lang=${language}`,
    failureUrl: `${baseUrl}/return/failure?lang=${language}`,
    callbackUrl: `${baseUrl}/callback`,
  });
  return renderBankFormPage(c, form);
});

bankRouter.post('/payments/return/success', async (c) => {
  await handleResult(c);
  return renderReturnPage(c);
});

bankRouter.post('/payments/return/failure', async (c) => {
  await handleResult(c, { hasReturnedFailure: true });
  return renderReturnPage(c);
});

bankRouter.post('/payments/callback', async (c) => {
  const result = await handleResult(c);
  if (result && !result.bankOrder && !isFinalStatus(result.payment.status)) {
    // The bank repeats a callback that is not acknowledged.
    throw new ApiError(commonProblems.service_unavailable);
  }
  // The protocol's acknowledgement of receipt, whatever the outcome.
  return c.text('Approved');
});
