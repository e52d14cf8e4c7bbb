import { registerVerifiedMember } from '../support/lockers';
import { expect, test } from '../support/screenshots';

// The loading, error and offline states of the screens whose feature file shows only content.

const ID = '00000000-0000-4000-8000-000000000000';

const screens = [
  { name: 'product', path: `products/${ID}`, apiRoute: 'GET /products/{id}' },
  { name: 'basket', path: 'basket', apiRoute: 'GET /basket' },
  { name: 'checkout', path: 'checkout', apiRoute: 'GET /basket' },
  { name: 'orders', path: 'orders', apiRoute: 'GET /shop-orders' },
  { name: 'order', path: `orders/${ID}`, apiRoute: 'GET /shop-orders/{id}' },
  { name: 'telegram', path: `telegrams/${ID}`, apiRoute: 'GET /telegrams/{id}' },
  { name: 'saved-texts', path: 'saved-texts', apiRoute: 'GET /saved-texts' },
  { name: 'saved-recipients', path: 'saved-recipients', apiRoute: 'GET /saved-recipients' },
  { name: 'consignments', path: 'consignments', apiRoute: 'GET /consignments' },
  { name: 'consignment', path: `consignments/${ID}`, apiRoute: 'GET /consignments/{id}' },
  { name: 'locker-parcel', path: 'lockers/KP00000000000', apiRoute: 'GET /locker-parcels' },
  { name: 'route', path: 'service-points/L-MODA', apiRoute: 'GET /service-points/{id}' },
];

for (const { name, path, apiRoute } of screens) {
  test(`${name} without an answer`, async ({ api, app, capture, network, page, t }) => {
    network.stall(apiRoute);
    await app.openAsMember({ member: await registerVerifiedMember(api), path });
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture(`${name}-loading`);

    network.fail(apiRoute);
    await app.restart(path);
    await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
    await capture(`${name}-error`);

    await network.goOffline();
    await app.restart(path);
    await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
    await capture(`${name}-offline`);
  });
}

test('lists and forms offline', async ({ api, app, capture, network, page, t }) => {
  await app.openAsMember({ member: await registerVerifiedMember(api) });
  await network.goOffline();
  for (const path of ['shop', 'telegrams', 'lockers', 'send', 'account/profile']) {
    await app.restart(path);
    await expect(page.getByText(t('common.offline')).last()).toBeVisible();
    await capture(`${path.replace('/', '-')}-offline`);
  }
});
