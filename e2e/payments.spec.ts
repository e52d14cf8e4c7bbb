import { expect, test } from './support/fixtures';
import {
  ATTEMPT_STORAGE_ITEM,
  startTelegramPayment,
  storeAttempt,
} from './support/paymentAttempts';
import { declineWithTestCard, openBankPage, payWithTestCard, submitCard } from './support/payments';

const PAID_TITLE = 'Your telegram is booked';
const ABANDONED_TITLE = 'Payment not finished';

test('a payment approved while the app is killed shows on the next start', async ({
  api,
  app,
  page,
}) => {
  const { attempt } = await startTelegramPayment(api);
  await app.openAsGuest({ storage: storeAttempt(attempt) });
  const bankPage = await openBankPage(page);

  await page.goto('about:blank');
  await submitCard(bankPage);
  await app.restart();

  await expect(page.getByRole('heading', { name: PAID_TITLE })).toBeVisible();
  await expect(page.getByText(attempt.purchase.reference)).toBeVisible();
  expect(await app.readStorage(ATTEMPT_STORAGE_ITEM)).toBeNull();
});

test("closing the bank's page allows another attempt", async ({ api, app, page }) => {
  const { attempt } = await startTelegramPayment(api);
  await app.openAsGuest({ storage: storeAttempt(attempt) });
  await (await openBankPage(page)).close();
  await expect(page.getByRole('heading', { name: ABANDONED_TITLE })).toBeVisible();

  await payWithTestCard(page);

  await expect(page.getByRole('heading', { name: PAID_TITLE })).toBeVisible();
});

test('a declined card shows the decline', async ({ api, app, page }) => {
  const { attempt } = await startTelegramPayment(api);
  await app.openAsGuest({ storage: storeAttempt(attempt) });

  await declineWithTestCard(page);

  await expect(page.getByRole('heading', { name: 'Payment declined' })).toBeVisible();
});

test('the return link opens the result from a cold start', async ({ api, app, page }) => {
  const { attempt } = await startTelegramPayment(api);

  await app.openAsGuest({ path: 'payment-return', storage: storeAttempt(attempt) });

  await expect(page.getByRole('heading', { name: ABANDONED_TITLE })).toBeVisible();
});
