import { getButton, MAIN_MEMBER } from '../support/accounts';
import { fillAddress } from '../support/address';
import { expect, test } from '../support/screenshots';
import { findProduct, registerBuyer } from '../support/shop';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

test('catalogue', async ({ app, page, t, capture }) => {
  await app.openAsGuest({ path: 'shop' });
  const firstCard = page.getByRole('button', { name: /₺/ }).first();
  await expect(firstCard).toBeVisible();
  await capture('grid', { fullHeight: 1600 });

  await page.getByRole('checkbox', { name: /^(Stamps|Pullar)$/ }).click();
  await expect(firstCard).toBeVisible();
  await capture('category');

  await getButton(page, t('shop.sort.newest')).click();
  await capture('sort');
  await page.getByRole('radio', { name: t('shop.sort.price_asc') }).click();

  await page.getByRole('button', { name: t('common.search'), exact: true }).click();
  await page.getByRole('textbox').fill('zeppelin');
  await expect(page.getByText(t('common.noMatchTitle'), { exact: true })).toBeVisible();
  await capture('no-match');
});

test('catalogue without data', async ({ app, page, t, capture, network }) => {
  await network.fail('GET /products');
  await app.openAsGuest({ path: 'shop' });
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('grid-error');

  await network.stall('GET /products');
  await app.restart('shop');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('grid-loading');
});

test('empty catalogue', async ({ api, app, page, t, capture }) => {
  await page.route(`${api.url}/products?*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await app.openAsGuest({ path: 'shop' });
  await expect(page.getByText(t('shop.emptyTitle'))).toBeVisible();
  await capture('grid-empty');
});

test('product in the basket', async ({ app, page, api, t, capture }) => {
  await app.openAsMember({ path: `products/${(await findProduct(api, '2027 year album')).id}` });
  await getButton(page, t('shop.addToBasket')).click();
  await expect(page.getByText(t('shop.inBasket', { qty: 1 }))).toBeAttached();
  await capture('product-added');
});

test('unknown links', async ({ app, page, t, capture }) => {
  await app.openAsMember({ path: `products/${UNKNOWN_ID}` });
  await expect(page.getByText(t('shop.productGoneTitle'))).toBeVisible();
  await capture('product-not-found');

  await app.restart(`orders/${UNKNOWN_ID}`);
  await expect(page.getByText(t('shop.orderNotFoundTitle'))).toBeVisible();
  await capture('order-not-found');
});

test('product', async ({ app, page, api, t, capture }) => {
  await app.openAsGuest({ path: `products/${(await findProduct(api, 'Gediz flamingo')).id}` });
  await expect(page.getByText(t('shop.related'))).toBeAttached();
  await capture('product', { fullHeight: 1200 });

  await page.getByRole('button', { name: t('shop.enlargeImage', { number: 1 }) }).click();
  await page.getByRole('button', { name: t('shop.zoomIn') }).click();
  await capture('product-zoomed');

  await app.restart(`products/${(await findProduct(api, 'Barn owl')).id}`);
  await expect(page.getByRole('button', { name: t('shop.soldOut'), exact: true })).toBeVisible();
  await capture('product-sold-out');
});

test('basket and checkout', async ({ app, page, api, network, t, capture }) => {
  const member = await registerBuyer(api, [
    { productId: (await findProduct(api, 'Gediz flamingo')).id, qty: 3 },
    { productId: (await findProduct(api, 'Bosphorus by night cover')).id, qty: 1 },
  ]);
  await app.openAsMember({ member, path: 'basket' });
  await expect(page.getByText(t('shop.subtotal'))).toBeVisible();
  await capture('basket');
  await network.goOffline();
  await capture('basket-cached-offline');
  await network.goOnline();

  await page.getByRole('button', { name: t('shop.checkOut', { total: '' }) }).click();
  await fillAddress(page, t);
  await capture('checkout', { fullHeight: 1400 });

  await app.restart('checkout');
  await expect(page.getByRole('button', { name: t('shop.changeAddress') })).toBeVisible();
  await capture('checkout-known-address');
});

test('flagged basket', async ({ app, page, api, t, capture }) => {
  const member = await registerBuyer(api, [
    { productId: (await findProduct(api, 'Van cat')).id, qty: 4 },
    { productId: (await findProduct(api, 'Heritage album')).id, qty: 1 },
  ]);
  // Lowering the real stock would change the other screenshots.
  await page.route(`${api.url}/basket`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.lines[0].maxQty = 2;
    json.lines[1].maxQty = 0;
    await route.fulfill({ response, json: { ...json, canCheckOut: false } });
  });
  await app.openAsMember({ member, path: 'basket' });
  await expect(page.getByText(t('shop.basketBlocked'))).toBeVisible();
  await capture('basket-flagged');

  await app.restart('checkout');
  await expect(page.getByText(t('shop.basketChangedTitle'))).toBeVisible();
  await capture('checkout-blocked');
});

test('empty states', async ({ app, page, t, capture }) => {
  await app.openAsMember({ path: 'basket' });
  await expect(page.getByText(t('shop.basketEmptyTitle'))).toBeVisible();
  await capture('basket-empty');

  await app.restart('orders');
  await expect(page.getByText(t('shop.ordersEmptyTitle'))).toBeVisible();
  await capture('orders-empty');
});

test('orders', async ({ app, page, api, t, capture }) => {
  const member = await api.signIn(MAIN_MEMBER);
  await app.openAsMember({ member, path: 'orders' });
  await expect(page.getByText(t('shop.status.shipped'))).toBeVisible();
  await capture('orders');

  for (const status of ['shipped', 'cancelled', 'pending_payment', 'failed'] as const) {
    await page.getByRole('button', { name: t(`shop.status.${status}`) }).click();
    await expect(page.getByText(t(`shop.statusHint.${status}`))).toBeVisible();
    await capture(`order-${status}`, { fullHeight: status === 'shipped' ? 1300 : undefined });
    await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  }
});
