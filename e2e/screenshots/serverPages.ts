import { LEGAL_DOCUMENT_NAMES } from '../../server/src/modules/legal/versions';
import { readResetLink } from '../support/accounts';
import { generateTrackingNo } from '../support/api';
import { startTelegramPayment } from '../support/paymentAttempts';
import { expect, test } from '../support/screenshots';
import { createAcceptedShipment, reportEvent, seededNumbers } from '../support/shipments';

test.use({
  colorScheme: ({ theme }, use) => use(theme === 'dark' ? 'dark' : 'light'),
  locale: ({ language }, use) => use(language),
});

test('shared shipment', async ({ page, api, operator, capture }) => {
  const waitingNumber = generateTrackingNo();
  await reportEvent(operator, waitingNumber, 'PRE_ACCEPTED');
  const returnedNumber = await createAcceptedShipment(operator);
  await reportEvent(operator, returnedNumber, 'RETURN_STARTED');
  const trackingNumbersByState = {
    'out-for-delivery': seededNumbers.outForDelivery,
    delivered: seededNumbers.delivered,
    'in-locker': seededNumbers.inLocker,
    returned: returnedNumber,
    waiting: waitingNumber,
    'not-found': generateTrackingNo(),
  };

  for (const [state, trackingNo] of Object.entries(trackingNumbersByState)) {
    await page.goto(`${api.url}/track/${trackingNo}`);
    await capture(`shipment-${state}`, { fullHeight: state === 'delivered' ? 1200 : undefined });
  }
});

test('password reset', async ({ page, api, capture }) => {
  const { email } = await api.registerMember();
  await api.post('/auth/password-reset', { email });
  const link = await readResetLink(api, email);
  async function submitPasswords(password: string, confirmation = password) {
    await page.locator('#password').fill(password);
    await page.locator('#confirmation').fill(confirmation);
    await page.getByRole('button').click();
  }

  await page.goto(link);
  await capture('reset');

  await submitPasswords('too long '.repeat(20));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('reset-too-long');

  await submitPasswords('a new password', 'another password');
  await expect(page.locator('#confirmation')).toHaveAttribute('aria-invalid', 'true');
  await capture('reset-mismatch');

  await submitPasswords('a new password');
  await expect(page.locator('form')).toBeHidden();
  await capture('reset-done');

  await page.goto(link);
  await capture('reset-expired');
});

test('legal documents', async ({ page, api, capture }) => {
  for (const name of LEGAL_DOCUMENT_NAMES) {
    await page.goto(`${api.url}/legal/${name}`);
    await capture(`legal-${name}`, { fullHeight: 2600 });
  }
});

test('payment hand-off', async ({ page, api, capture }) => {
  const { attempt, pageUrl } = await startTelegramPayment(api);
  // A 204 leaves the browser on the page that posted the form.
  await page.route('**/dev/bank/**', (route) => route.fulfill({ status: 204 }));
  await page.goto(pageUrl, { waitUntil: 'commit' });
  await expect(page.getByRole('button')).toBeVisible();
  await capture('payment-hand-off');

  await page.goto(`${api.url}/payments/${attempt.id}/page`);
  await capture('payment-closed');
});

test('payment return', async ({ page, api, capture }) => {
  await page.setContent(
    `<form method="post" action="${api.url}/payments/return/success"><button>Pay</button></form>`,
  );
  await page.getByRole('button').click({ noWaitAfter: true });
  await expect(page.getByRole('heading')).toBeVisible();
  await capture('payment-return');
});

test('errors', async ({ page, api, capture }) => {
  await page.goto(`${api.url}/legal/unknown`);
  await capture('not-found');

  const path = `/track/${generateTrackingNo()}`;
  await api.post('/dev/faults', { pathPrefix: path, statusCode: 500 });
  await page.goto(api.url + path);
  await capture('server-error');
});
