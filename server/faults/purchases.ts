import { openCardPage, submitCard, submitForm } from '../dev/fakeBank/payer.ts';
import type { PaymentRequest, RefundSummary } from '../src/modules/payments/schemas.ts';
import { retryAction } from './client.ts';
import { waitUntil } from './support.ts';
import type { Actor } from './workload.ts';

/** Records a new purchase and pays for it on the bank's page. Returns whether it was seen as paid. */
export async function payPurchase({ member, journal, random }: Actor, request: PaymentRequest) {
  journal.purchases.set(request.purchaseId, 'created');
  const card = random.drawChance(85) ? 'approved' : 'declined';
  const closesApp = random.drawChance(15);

  const payment = await member.request<{ id: string; pageUrl: string }>(
    'POST',
    '/payments',
    request,
  );
  const cardForm = await retryAction(journal, () => openCardPage(payment.pageUrl));
  const returnForm = await submitCard(cardForm, card);
  if (closesApp) return false;
  // A browser does not retry the return to an instance that is down.
  await submitForm(returnForm)
    .then((response) => response.text())
    .catch(() => {});

  let status = 'pending';
  await waitUntil(async () => {
    ({ status } = await member.request<{ status: string }>('GET', `/payments/${payment.id}`));
    return status !== 'pending';
  }, Infinity);
  if (status === 'paid') journal.purchases.set(request.purchaseId, 'paid');
  return status === 'paid';
}

/** Sends the cancellation twice at once, like a double tap. */
export async function cancelPurchase(
  { journal }: Actor,
  purchaseId: string,
  sendCancellation: () => Promise<{ refund: RefundSummary }>,
) {
  const responses = await Promise.all([sendCancellation(), sendCancellation()]);
  journal.purchases.set(purchaseId, 'cancelled');
  journal.refundReferences.set(
    purchaseId,
    responses.map(({ refund }) => refund.reference),
  );
}
