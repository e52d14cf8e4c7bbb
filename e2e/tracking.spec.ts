import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  createAcceptedShipment,
  reportEvent,
  scanBarcode,
  seededNumbers,
} from './support/shipments';

const getCard = (page: Page, trackingNo: string) =>
  page.getByRole('button', { name: new RegExp(trackingNo) });

async function trackNumbers(page: Page, lines: string[]) {
  await page.getByLabel('Tracking numbers').fill(lines.join('\n'));
  await page.getByRole('button', { name: 'Track', exact: true }).click();
}

test('3. Batch tracking, as a guest', async ({ app, page }) => {
  await app.openAsGuest({ path: 'track' });

  await trackNumbers(page, [seededNumbers.outForDelivery, seededNumbers.delivered, 'KP000']);

  await expect(getCard(page, seededNumbers.outForDelivery)).toContainText('Out for delivery');
  await expect(getCard(page, seededNumbers.delivered)).toContainText('Delivered');
  await expect(page.getByText('Not found')).toHaveCount(1);
});

test('4. Scanner fallback', async ({ app, page }) => {
  await app.openAsGuest({ storage: { 'preview.cameraPermission': 'denied' } });

  await page.getByRole('button', { name: 'Scan' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Type instead' }).click();

  await expect(page.getByLabel('Tracking numbers')).toBeEditable();
});

test('a message pasted on Home leads to the timeline', async ({ app, page }) => {
  await app.openAsGuest();

  await page.getByLabel('Tracking number').fill(`Gönderiniz ${seededNumbers.delivered} yolda.`);
  await page.keyboard.press('Enter');
  await getCard(page, seededNumbers.delivered).click();

  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await expect(page.getByText(/Konak, İzmir/)).toBeVisible();
});

test('scans from two visits to the scanner add up', async ({ app, page }) => {
  await app.openAsGuest({ path: 'track' });

  await page.getByRole('button', { name: 'Scan' }).click();
  await scanBarcode(page, seededNumbers.delivered);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Scan' }).click();
  await scanBarcode(page, `https://example.com/track?q=${seededNumbers.inTransit}`);
  await page.getByRole('button', { name: 'Track 2 shipments' }).click();

  await expect(getCard(page, seededNumbers.delivered)).toBeVisible();
  await expect(getCard(page, seededNumbers.inTransit)).toBeVisible();
});

test('an open shipment updates when the operator reports an event', async ({
  app,
  operator,
  page,
}) => {
  const trackingNo = await createAcceptedShipment(operator);
  await app.openAsGuest({ path: `shipment/${trackingNo}` });
  await expect(page.getByRole('heading', { name: 'Accepted' })).toBeVisible();

  await reportEvent(operator, trackingNo, 'EDG');

  await expect(page.getByRole('heading', { name: 'Out for delivery' })).toBeVisible();
});

test('an event missed while offline appears after reconnecting', async ({
  app,
  network,
  operator,
  page,
}) => {
  const trackingNo = await createAcceptedShipment(operator);
  await app.openAsGuest({ path: `shipment/${trackingNo}` });
  await expect(page.getByRole('heading', { name: 'Accepted' })).toBeVisible();

  await network.goOffline();
  await reportEvent(operator, trackingNo, 'EMI');
  await network.goOnline();

  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
});

test('a shared link opens a page that leads into the app', async ({ app, page }) => {
  await app.openAsGuest({ path: `shipment/${seededNumbers.delivered}` });
  await page.getByRole('button', { name: 'Share' }).click();
  const sharedText = await app.readStorage('preview.sharedText');

  await page.goto(sharedText!.match(/http\S+/)![0]);

  await expect(page.locator(`a[href="turna://shipment/${seededNumbers.delivered}"]`)).toBeVisible();
});
