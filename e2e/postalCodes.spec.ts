import { chooseRegion } from './support/address';
import { expect, test } from './support/fixtures';

const AKKAPI_ROW = { name: 'Akkapı Mah., Seyhan, Adana, 01040' };

test('11. Postal codes', async ({ app, page, t }) => {
  await app.openAsGuest();
  await page.getByRole('button', { name: 'Postal codes' }).click();

  await chooseRegion(page, t, 'Adana', 'Seyhan');

  await expect(page.getByRole('button', AKKAPI_ROW)).toContainText('01040');
  await expect(page.getByRole('button', { name: /Seyhan, Adana, \d{5}$/ }).nth(5)).toBeVisible();
});

test('a province stays available after an offline restart', async ({ app, network, page, t }) => {
  await app.openAsGuest({ path: 'postal-codes' });
  await chooseRegion(page, t, 'Adana', 'Ceyhan');
  await expect(page.getByRole('button', { name: /Ceyhan, Adana/ }).first()).toBeVisible();
  await expect.poll(() => app.readStorage('queryCache')).toContain('provinces');

  await network.goOffline();
  await app.restart('postal-codes');
  await chooseRegion(page, t, 'Adana', 'Seyhan');

  await expect(page.getByText('You’re offline · updated')).toBeVisible();
  await expect(page.getByRole('button', AKKAPI_ROW)).toBeVisible();
});

test('a neighbourhood is found without Turkish letters', async ({ app, page }) => {
  await app.openAsGuest({ path: 'postal-codes' });

  await page.getByRole('textbox', { name: 'Neighbourhood or code' }).fill('akkapi');

  await expect(page.getByRole('button', AKKAPI_ROW)).toBeVisible();
});
