import type { Payment } from '@/lib/payments/outcome';

import { startTelegramPayment, storeAttempt } from '../support/paymentAttempts';
import { declineWithTestCard, payWithTestCard } from '../support/payments';
import { expect, test } from '../support/screenshots';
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
