import { chooseRegion } from '../support/address';
import { expect, test } from '../support/screenshots';

test('postal codes', async ({ app, page, t, capture }) => {
  const searchField = page.getByRole('textbox');
  await app.openAsGuest({ path: 'postal-codes' });
  await expect(page.getByText(t('postalCodes.promptTitle'))).toBeVisible();
  await capture('start');

  await searchField.fill('yenikoy');
  await expect(page.getByRole('button', { name: /^Yeniköy/ }).first()).toBeVisible();
  await capture('search');

  await searchField.clear();
  await chooseRegion(page, t, 'İstanbul', 'Kadıköy');
  await expect(page.getByRole('button', { name: /^Caferağa/ })).toBeVisible();
  await capture('district');

  await searchField.fill('Alsancak');
  await expect(page.getByText(t('common.noMatchTitle'))).toBeVisible();
  await capture('no-match');
});

test('postal codes without data', async ({ app, network, page, t, capture }) => {
  const clearButton = page.getByRole('button', { name: t('common.clear') });
  network.stall('GET /postal-codes');
  await app.openAsGuest({ path: 'postal-codes' });
  await chooseRegion(page, t, 'Kahramanmaraş', 'Onikişubat');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');

  await clearButton.click();
  network.fail('GET /postal-codes');
  await chooseRegion(page, t, 'Ankara', 'Çankaya');
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('error');

  await clearButton.click();
  await network.goOffline();
  await chooseRegion(page, t, 'İzmir', 'Konak');
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await capture('offline');
});
