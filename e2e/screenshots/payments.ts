import type { Payment } from '@/lib/payments/outcome';

import { fillAddress } from '../support/address';
import { startTelegramPayment, storeAttempt } from '../support/paymentAttempts';
import { declineWithTestCard, payWithTestCard } from '../support/payments';
import { expect, test } from '../support/screenshots';
import { findProduct, registerBuyer } from '../support/shop';
import { composeTelegram, pressButton } from '../support/telegrams';

test('sheet', async ({ app, page, network, language, t, capture }) => {
  await app.openAsGuest({ path: 'telegram/new' });
  await composeTelegram(page, t);
  const amount = language === 'tr' ? '₺145,00' : '₺145.00';
  await pressButton(page, t('payments.payAmount', { fee: amount }));
  await expect(page.getByText(t('payments.securityNote'))).toBeVisible();
  await capture('sheet');

  network.fail('POST /payments');
  await pressButton(page, t('payments.payByCard', { amount }));
  await expect(page.getByText(t('common.serverError'))).toBeVisible();
  await capture('sheet-error');
});

test('paid', async ({ api, app, page, t, capture }) => {
  const { attempt } = await startTelegramPayment(api);
  await app.openAsGuest({ storage: storeAttempt(attempt) });
  await expect(page.getByText(t('payments.outcomes.abandoned.title'))).toBeVisible();
  await capture('abandoned');

  await payWithTestCard(page);
  await expect(page.getByText(t('payments.kinds.telegram.paidTitle'))).toBeVisible();
  await capture('paid-telegram');
});

test('paid shop order', async ({ api, app, page, t, capture }) => {
  const productId = (await findProduct(api, 'Rize tea card')).id;
  const member = await registerBuyer(api, [{ productId, qty: 1 }]);
  await app.openAsMember({ member, path: 'checkout' });
  await fillAddress(page, t);
  await page.getByRole('checkbox', { name: t('shop.acceptTerms') }).click();
  await pressButton(page, t('shop.continueToPayment'));
  await expect(page.getByText(t('payments.securityNote'))).toBeVisible();
  await capture('sheet-shop-order');

  await payWithTestCard(page);
  await expect(page.getByText(t('payments.kinds.shop_order.paidTitle'))).toBeVisible();
  await capture('paid-shop-order');
});

test('result without an answer', async ({ api, app, network, page, t, capture }) => {
  const { attempt } = await startTelegramPayment(api);
  network.stall('GET /payments/{id}');
  await app.openAsGuest({ storage: storeAttempt(attempt) });
  await expect(page.getByText(t('payments.outcomes.checking.title'))).toBeVisible();
  await capture('checking');

  network.fail('GET /payments/{id}');
  await app.restart();
  await expect(page.getByText(t('payments.outcomes.unknown.title'))).toBeVisible();
  await capture('result-error');

  await network.goOffline();
  await app.restart();
  await expect(page.getByText(t('payments.outcomes.unknown.title'))).toBeVisible();
  await capture('result-offline');
});

test('no payment', async ({ app, page, t, capture }) => {
  await app.openAsGuest({ path: 'payment-return' });
  await expect(page.getByText(t('payments.noPaymentTitle'))).toBeVisible();
  await capture('no-payment');
});

test('declined', async ({ api, app, page, t, capture }) => {
  const { attempt } = await startTelegramPayment(api);
  await app.openAsGuest({ storage: storeAttempt(attempt) });
  await declineWithTestCard(page);
  await expect(page.getByText(t('payments.outcomes.declined.title'))).toBeVisible();
  await capture('declined');
});

// The fake bank's faults are shared by all tests, so these states replace the server's answer.
const slowResults = [
  { status: 'pending' },
  { status: 'timed_out' },
  { status: 'reversed', refund: { reference: 'RF7K4MQX9ACD3H', status: 'pending' } },
] as const satisfies Partial<Payment>[];

for (const result of slowResults) {
  test(result.status, async ({ api, app, page, t, capture }) => {
    const { attempt } = await startTelegramPayment(api);
    await page.route(`**/payments/${attempt.id}`, async (route) => {
      const response = await route.fetch();
      const payment = (await response.json()) as Payment;
      await route.fulfill({ response, json: { ...payment, canRetry: false, ...result } });
    });
    await app.openAsGuest({ storage: storeAttempt(attempt) });
    await expect(page.getByText(t(`payments.outcomes.${result.status}.title`))).toBeVisible();
    await capture(result.status.replace('_', '-'));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

test('bank page', async ({ api, page, theme, capture }) => {
  const { pageUrl } = await startTelegramPayment(api);
  await page.emulateMedia({ colorScheme: theme === 'dark' ? 'dark' : 'light' });
  await page.goto(pageUrl);
  await expect(page.getByText('3-D Secure', { exact: true })).toBeVisible();
  await capture('bank-page');
});
