import { expect, test } from './support/fixtures';

const SHIPMENT_PATH = 'shipment/ZZ00000000000';

test('the offline banner follows the connection', async ({ app, network, page }) => {
  const banner = page.getByText('You’re offline');
  await app.openAsGuest();

  await network.goOffline();
  await expect(banner).toBeVisible();

  await network.goOnline();
  await expect(banner).toBeHidden();
});

test('a screen opened offline loads once the connection is back', async ({
  app,
  network,
  page,
}) => {
  await app.openAsGuest();
  await network.goOffline();
  await app.restart(SHIPMENT_PATH);
  await expect(page.getByText('No connection')).toBeVisible();

  await network.goOnline();

  await expect(page.getByText('Not found')).toBeVisible();
});

test('a screen that failed to load can be retried', async ({ app, network, page }) => {
  // A socket that connects also refetches, which would take the button's place.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  network.fail('POST /tracking');
  await app.openAsGuest({ path: SHIPMENT_PATH });
  await expect(page.getByText('This didn’t load')).toBeVisible();

  network.clearFaults();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Not found')).toBeVisible();
});
