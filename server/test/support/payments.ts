import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { payOnBankPage } from '../../dev/fakeBank/payer.ts';
import type { CardOutcome } from '../../dev/fakeBank/testCards.ts';
import {
  reconcilePaymentsJob,
  sendDueRefundsJob,
  timeOutUnpaidPurchasesJob,
} from '../../src/modules/payments/jobs.ts';
import type { PaymentRequest } from '../../src/modules/payments/schemas.ts';
import type { TestServer } from './testServer.ts';

/** The body of `POST /payments`, and the bearer token if a member pays. */
type PayablePurchase = PaymentRequest & { token?: string };

interface PaymentSession {
  id: string;
  token: string;
  pageUrl: string;
}

export function requestPayment(
  server: TestServer,
  { token, purchaseKind, purchaseId, guestProof }: PayablePurchase,
  idempotencyKey = randomUUID(),
) {
  const body = { purchaseKind, purchaseId, guestProof };
  return server.post('/payments', { token, body, idempotencyKey });
}

export async function startPayment(server: TestServer, purchase: PayablePurchase) {
  const response = await requestPayment(server, purchase);
  expect(response).toMatchObject({ status: 201, body: { pageUrl: expect.any(String) } });
  return response.body as PaymentSession;
}

export async function getPayment(server: TestServer, { id, token }: PaymentSession) {
  return (await server.get(`/payments/${id}`, { headers: { 'X-Payment-Token': token } })).body;
}

async function completePayment(server: TestServer, purchase: PayablePurchase, card: CardOutcome) {
  const session = await startPayment(server, purchase);
  await payOnBankPage(session.pageUrl, card);
  return getPayment(server, session);
}

/** Pays through the fake bank's card page, and returns the payment. */
export function payPurchase(server: TestServer, purchase: PayablePurchase) {
  return completePayment(server, purchase, 'approved');
}

export function declinePurchase(server: TestServer, purchase: PayablePurchase) {
  return completePayment(server, purchase, 'declined');
}

/** Runs reconciliation, timeouts and refunds at the test clock's time. */
export async function runPaymentSweeps({ dependencies }: TestServer): Promise<void> {
  await reconcilePaymentsJob.run(dependencies);
  await timeOutUnpaidPurchasesJob.run(dependencies);
  await sendDueRefundsJob.run(dependencies);
}
