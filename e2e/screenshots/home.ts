import { MAIN_MEMBER } from '../support/accounts';
import { expect, test } from '../support/screenshots';
import { seededNumbers } from '../support/shipments';

test('home of a guest', async ({ app, capture, page, t }) => {
  await app.openAsGuest();
  await expect(page.getByText(t('home.join.title'))).toBeVisible();
  await capture('home-guest');

  await page.getByLabel(t('tracking.numberLabel')).fill(seededNumbers.inTransit);
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('tracking.shortStatus.in_transit')).last()).toBeVisible();
  await app.restart();
  await expect(page.getByText(t('home.recentlyTracked'))).toBeVisible();
  await capture('home-guest-recent');
});

test('home of a new member', async ({ app, capture, network, page, t }) => {
  network.stall('GET /archive');
  await app.openAsMember();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('home-loading');

  network.fail('GET /archive');
  await app.restart();
  await expect(page.getByText(t('common.serverError'))).toBeVisible();
  await capture('home-error');

  network.clearFaults();
  await app.restart();
  await expect(page.getByText(t('home.nothingOnTheWayTitle'))).toBeVisible();
  await capture('home-empty');
});

test('home of a member with parcels', async ({ api, app, capture, network, page }) => {
  const member = await api.signIn(MAIN_MEMBER);
  await app.openAsMember({ member });
  await expect(page.getByText(seededNumbers.outForDelivery)).toBeVisible();
  await capture('home', { fullHeight: 1300 });

  await network.goOffline();
  await capture('home-offline');
});
