import { MAIN_MEMBER } from '../support/accounts';
import { depositParcel, registerVerifiedMember } from '../support/lockers';
import { expect, test } from '../support/screenshots';

test('locker parcels', async ({ api, app, capture, page, t }) => {
  const member = await api.signIn(MAIN_MEMBER);
  await app.openAsMember({ member, path: 'lockers' });
  await expect(page.getByText(t('lockers.shortStatus.ready'), { exact: true })).toBeVisible();
  await capture('lockers');

  for (const status of ['on_way', 'collected', 'expired_returned'] as const) {
    await page.getByRole('button', { name: t(`lockers.shortStatus.${status}`) }).click();
    await expect(page.getByText(t(`lockers.explanation.${status}`))).toBeVisible();
    await capture(`parcel-${status}`);
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});

test('pickup code', async ({ api, app, capture, network, page, t }) => {
  const { member, path, shownCode } = await depositParcel(api);
  await app.openAsMember({ member, path });
  await expect(page.getByText(shownCode)).toBeVisible();
  await capture('parcel-ready', { fullHeight: 1000 });

  await network.goOffline();
  await capture('parcel-offline');

  await expect.poll(() => app.readStorage('queryCache')).toContain('lockerParcels');
  await app.restart('lockers');
  await expect(page.getByRole('button', { name: t('lockers.shortStatus.ready') })).toBeVisible();
  await capture('lockers-offline');
});

test('no locker parcels', async ({ api, app, capture, network, page, t }) => {
  await app.openAsMember({ path: 'lockers' });
  await expect(page.getByText(t('lockers.verifyTitle'))).toBeVisible();
  await capture('lockers-unverified');

  network.stall('GET /locker-parcels');
  await app.openAsMember({ member: await registerVerifiedMember(api), path: 'lockers' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('lockers-loading');

  network.fail('GET /locker-parcels');
  await app.restart('lockers');
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('lockers-error');

  network.clearFaults();
  await app.restart('lockers');
  await expect(page.getByText(t('lockers.emptyTitle'))).toBeVisible();
  await capture('lockers-empty');

  await app.restart('lockers/KP00000000000');
  await expect(page.getByText(t('tracking.notFound'))).toBeVisible();
  await capture('parcel-not-found');
});

test('lockers as a guest', async ({ app, capture, page, t }) => {
  await app.openAsGuest({ path: 'lockers' });
  await expect(page.getByRole('textbox', { name: t('auth.email') })).toBeVisible();
  await capture('lockers-guest');
});
