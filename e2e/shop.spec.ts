import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Schemas } from '@/lib/api/types';

import { fillAddress } from './support/address';
import { generateTrackingNo } from './support/api';
import { expect, test as baseTest } from './support/fixtures';
import { declineWithTestCard, payWithTestCard } from './support/payments';
import { findProduct, registerBuyer } from './support/shop';

const test = baseTest.extend<{ product: Schemas['OperatorProduct'] }>({
  /** A product of ₺100 with 4 units that no other test buys. It leaves the shop after the test. */
  product: async ({ operator }, use) => {
    const { categoryId } = await findProduct(operator, 'Rize tea card');
    const title = { en: 'Test card', tr: 'Deneme kartı' };
    const fields = { categoryId, title, description: title, price: '100.00', isListed: true };
    const product = await operator.post<Schemas['OperatorProduct']>('/operator/products', {
      ...fields,
      stock: 4,
    });
    await use(product);
    await operator.send('PUT', `/operator/products/${product.id}`, { ...fields, isListed: false });
  },
});

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openPaymentSheet(page: Page, t: TFunction) {
  await getButton(page, 'Checkout · ₺259.90').click();
  await fillAddress(page, t);
  await page.getByRole('checkbox', { name: t('shop.acceptTerms') }).click();
  await getButton(page, 'Continue to payment').click();
}

test('10. Basket stock', async ({ app, page, api }) => {
  const product = await findProduct(api, 'Gediz flamingo');
  await app.openAsMember({ path: `products/${product.id}` });
  await getButton(page, 'Add to basket').click();
  await getButton(page, 'Basket, 1 item').click();
  const increaseButton = getButton(page, 'Increase quantity');

  for (let qty = 1; qty < product.stock; qty += 1) await increaseButton.click();

  await expect(increaseButton).toBeDisabled();
  await increaseButton.click({ force: true });
  await expect(page.getByRole('status', { name: `Quantity: ${product.stock}` })).toBeVisible();
  await expect(getButton(page, 'Checkout · ₺419.90')).toBeEnabled();
});

test('a guest browses by category, sorts and searches', async ({ app, page }) => {
  await app.openAsGuest({ path: 'shop' });
  const productCards = page.getByRole('button', { name: /₺/ });

  await page.getByRole('checkbox', { name: 'Stamps' }).click();
  await page.getByRole('checkbox', { name: 'Birds' }).click();
  await getButton(page, 'Newest').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(productCards).toHaveText([/Manyas heron/, /Gediz flamingo/, /Barn owl/]);

  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('agri dagi');
  await expect(productCards).toHaveText([/Mount Ararat card/]);
});

test('the grid loads the next page on scrolling', async ({ app, page }) => {
  await app.openAsGuest({ path: 'shop' });
  await page.getByRole('button', { name: /₺/ }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^Young collector’s album/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test.describe('the full-size image', () => {
  const getImageBox = (page: Page) => page.getByRole('img', { name: 'Image 1 of 3' }).boundingBox();

  async function dragLeft(page: Page) {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 8 });
    await page.mouse.up();
  }

  test.beforeEach(async ({ app, page, api }) => {
    await app.openAsGuest({ path: `products/${(await findProduct(api, 'Galata Tower')).id}` });
    await getButton(page, 'Enlarge image 1').click();
    await getButton(page, 'Zoom in').waitFor();
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 400);

    await expect.poll(async () => (await getImageBox(page))?.width).toBeCloseTo(390 * 2.5);
  });

  test('pans while zoomed', async ({ page }) => {
    await getButton(page, 'Zoom in').click();
    await expect.poll(async () => (await getImageBox(page))?.x).toBeCloseTo(-292.5);

    await dragLeft(page);

    await expect.poll(async () => (await getImageBox(page))?.x).toBeLessThan(-400);
  });

  test('gives way to the next one on a swipe', async ({ page }) => {
    await dragLeft(page);

    await expect(page.getByRole('img', { name: 'Image 2 of 3' })).toBeVisible();
  });
});

test('a guest’s Add to basket completes after sign-in', async ({ app, page, api }) => {
  const { email, password } = await api.registerMember();
  const product = await findProduct(api, 'Galata Tower');
  await app.openAsGuest({ path: `products/${product.id}` });
  await getButton(page, 'Increase quantity').click();
  await getButton(page, 'Add to basket').click();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();

  await expect(getButton(page, 'Basket, 2 items')).toBeVisible();
});

test('a member buys, gets a receipt and follows the order', async ({
  app,
  page,
  api,
  operator,
  product,
  t,
}) => {
  const member = await registerBuyer(api, [{ productId: product.id, qty: 2 }]);
  await app.openAsMember({ member, path: 'basket' });

  await openPaymentSheet(page, t);
  await payWithTestCard(page);
  await getButton(page, 'View order').click();

  await expect(page.getByRole('heading', { name: 'Being prepared' })).toBeVisible();
  expect((await api.waitForMail(member.email, /receipt/)).text).toContain('₺259.90');
  expect(await api.get(`/products/${product.id}`)).toMatchObject({ stock: 2 });

  const { items } = await api
    .withToken(member.token)
    .get<{ items: Schemas['ShopOrder'][] }>('/shop-orders');
  const trackingNo = generateTrackingNo();
  await operator.post(`/operator/shop-orders/${items[0].id}/ship`, { trackingNo });
  await app.restart('orders');
  await getButton(page, /Shipped/).click();
  await expect(page.getByText(trackingNo)).toBeVisible();
});

test('a decline keeps the basket, and the next attempt succeeds', async ({
  app,
  page,
  api,
  product,
  t,
}) => {
  const member = await registerBuyer(api, [{ productId: product.id, qty: 2 }]);
  const memberApi = api.withToken(member.token);
  await app.openAsMember({ member, path: 'basket' });

  await openPaymentSheet(page, t);
  await declineWithTestCard(page);

  await expect(page.getByRole('heading', { name: 'Payment declined' })).toBeVisible();
  expect(await memberApi.get('/basket')).toMatchObject({ itemCount: 2 });

  await getButton(page, 'Review and try again').click();
  await getButton(page, 'Continue to payment').click();
  await payWithTestCard(page);

  await expect(page.getByRole('heading', { name: 'Your order is confirmed' })).toBeVisible();
  expect(await memberApi.get('/shop-orders')).toMatchObject({
    items: [{ status: 'paid' }, { status: 'failed' }],
  });
});
