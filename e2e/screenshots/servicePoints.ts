import { expect, test } from '../support/screenshots';
import {
  getPointRow,
  LOCATION_DENIED,
  LOCATION_GRANTED,
  MODA_ADDRESS,
} from '../support/servicePoints';

test('map and list', async ({ app, page, t, capture }) => {
  await app.openAsGuest({ path: 'nearby' });
  await expect(getPointRow(page, 'İstanbul').nth(1)).toBeVisible();
  await capture('map-province');

  // A real click would scroll the page to the button while the resized sheet is still moving.
  await page.getByRole('button', { name: t('servicePoints.useLocation') }).dispatchEvent('click');
  await expect(getPointRow(page, MODA_ADDRESS)).toBeVisible();
  await capture('map-located');

  await page.getByRole('button', { name: t('servicePoints.showList') }).dispatchEvent('click');
  await expect(page.getByRole('button', { name: t('servicePoints.showMap') })).toBeVisible();
  await capture('list');

  await page.getByRole('textbox', { name: t('servicePoints.search') }).fill('atlantis');
  await expect(page.getByText(t('servicePoints.emptyTitle'))).toBeVisible();
  await capture('list-empty');
});

test('point and route', async ({ app, page, t, capture, network }) => {
  await app.openAsGuest({ path: 'nearby', storage: LOCATION_GRANTED });
  await page
    .getByRole('button', { name: `Anadolu Yakası, ${t('servicePoints.types.office')}` })
    .dispatchEvent('click');
  await capture('point');

  await page.getByRole('button', { name: t('servicePoints.route') }).click();
  await expect(page.getByTestId('route')).toBeVisible();
  await capture('point-route');

  await app.restart('service-points/L-MODA');
  await expect(page.getByTestId('route')).toBeVisible();
  await capture('route');

  await network.goOffline();
  await capture('route-offline');
});

test('location denied', async ({ app, page, t, capture }) => {
  await app.openAsGuest({ path: 'service-points/B-BAHARIYE', storage: LOCATION_DENIED });
  await expect(page.getByText(t('servicePoints.start.title'))).toBeVisible();
  await capture('start-options');

  await page.getByRole('button', { name: t('servicePoints.start.chooseOnMap') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('start-on-map');

  await page.getByTestId('map').click({ position: { x: 80, y: 160 } });
  await capture('route-from-pin');
});

test('location denied on the map', async ({ app, page, t, capture }) => {
  await app.openAsGuest({ path: 'nearby', storage: LOCATION_DENIED });
  await page.getByRole('button', { name: t('servicePoints.showLocation') }).click();
  await expect(page.getByRole('radio', { name: 'Adana' })).toBeVisible();
  await capture('location-denied');
});

test('loading, error and offline', async ({ app, page, t, capture, network }) => {
  await network.stall('GET /service-points');
  await app.openAsGuest({ path: 'nearby' });
  await capture('loading');

  await network.clearFaults();
  await network.fail('GET /service-points');
  await app.restart('nearby');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('error');

  await network.goOffline();
  await app.restart('nearby');
  await expect(page.getByText(t('servicePoints.listOffline'))).toBeVisible();
  await capture('offline');
});

test('without a map', async ({ app, page, t, capture }) => {
  await app.openAsGuest({
    path: 'nearby',
    storage: { ...LOCATION_GRANTED, 'preview.map': 'unavailable' },
  });
  await expect(getPointRow(page, MODA_ADDRESS)).toBeVisible();
  await capture('list-only');

  await getPointRow(page, MODA_ADDRESS).click();
  await capture('list-only-point');

  await app.restart('service-points/B-BAHARIYE');
  await expect(page.getByRole('button', { name: t('servicePoints.openInMaps') })).toBeVisible();
  await capture('list-only-route');
});
