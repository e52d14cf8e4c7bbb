import { MAIN_MEMBER } from '../support/accounts';
import { expect, test } from '../support/screenshots';
import { scanBarcode, seededNumbers } from '../support/shipments';

const batch = [seededNumbers.inTransit, seededNumbers.delivered, 'KP00000000000', 'abc'].join('\n');
const overlongBatch = Array.from({ length: 21 }, (_, index) => `KP000000000${index}`).join('\n');

test('track', async ({ app, capture, page, t }) => {
  await app.openAsGuest({ path: 'track' });
  const field = page.getByLabel(t('tracking.numbersLabel'));
  await expect(field).toBeVisible();
  await capture('track-empty');

  await field.fill(batch);
  await page.getByRole('button', { name: t('tracking.submit'), exact: true }).click();
  await expect(page.getByText(t('tracking.notFound')).first()).toBeVisible();
  await capture('track-results', { fullHeight: 1000 });

  await page.getByRole('button', { name: t('common.clear'), exact: true }).click();
  await capture('track-recent');

  await field.fill(overlongBatch);
  await capture('track-too-many');
});

test('track without an answer', async ({ app, capture, network, page, t }) => {
  const submitButton = page.getByRole('button', { name: t('tracking.submit'), exact: true });
  await app.openAsGuest({ path: 'track' });
  await page.getByLabel(t('tracking.numbersLabel')).fill(batch);
  network.fail('POST /tracking');
  await submitButton.click();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('track-error');

  network.stall('POST /tracking');
  await submitButton.click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('track-loading');

  await network.goOffline();
  await app.restart('track');
  await expect(page.getByText(t('common.offline')).last()).toBeVisible();
  await capture('track-offline');
});

test('scanner', async ({ app, capture, page, t }) => {
  await app.openAsGuest({ path: 'scan' });
  await scanBarcode(page, seededNumbers.delivered);
  await capture('scanner');

  await app.openAsGuest({ path: 'scan', storage: { 'preview.cameraPermission': 'denied' } });
  await expect(page.getByText(t('tracking.cameraDeniedTitle'))).toBeVisible();
  await capture('scanner-denied');
});

test('shipment', async ({ app, capture, page, t }) => {
  await app.openAsMember({ path: `shipment/${seededNumbers.outForDelivery}` });
  await expect(page.getByText(t('tracking.history'))).toBeVisible();
  await capture('shipment');

  await page.getByRole('button', { name: t('archive.add') }).click();
  await expect(page.getByText(t('archive.saved'))).toBeVisible();
  await capture('shipment-saved');

  await page.getByRole('button', { name: t('archive.addLabel') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('shipment-label');

  await app.restart('shipment/RR123456795TR');
  await expect(page.getByText(t('tracking.notFound'))).toBeVisible();
  await capture('shipment-not-found');
});

test('shipment in a locker', async ({ api, app, capture, page, t }) => {
  const member = await api.signIn(MAIN_MEMBER);
  await app.openAsMember({ member, path: `shipment/${seededNumbers.inLocker}` });
  await expect(page.getByRole('button', { name: t('lockers.showCode') })).toBeVisible();
  await capture('shipment-in-locker');
});

test('delivered shipment of a guest', async ({ app, capture, page, t }) => {
  await app.openAsGuest({ path: `shipment/${seededNumbers.delivered}` });
  await expect(page.getByText(t('tracking.history'))).toBeVisible();
  await capture('shipment-guest');
});

test('shipment without an answer', async ({ app, capture, network, page, t }) => {
  const path = `shipment/${seededNumbers.delivered}`;
  network.stall('POST /tracking');
  await app.openAsGuest({ path });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('shipment-loading');

  network.fail('POST /tracking');
  await app.restart(path);
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('shipment-error');

  await network.goOffline();
  await app.restart(path);
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await capture('shipment-offline');
});

test('crash', async ({ api, app, capture, page, t }) => {
  const trackingNo = seededNumbers.delivered;
  await page.route(`${api.url}/tracking`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { results: [{ trackingNo, shipment: { status: 'invalid' } }] },
    }),
  );
  // The `app` fixture would fail the scenario on the error that it provokes.
  await page.removeAllListeners('console', { behavior: 'ignoreErrors' });
  await app.openAsGuest({ path: `shipment/${trackingNo}` });
  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
  await capture('crash');
});
