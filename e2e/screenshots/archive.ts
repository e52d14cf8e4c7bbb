import { expect, test } from '../support/screenshots';
import { seededNumbers } from '../support/shipments';

test('archive', async ({ api, app, capture, network, page, t }) => {
  const member = await app.openAsMember({ path: 'archive' });
  await expect(page.getByText(t('archive.empty.all.title'))).toBeVisible();
  await capture('archive-empty');

  for (const trackingNo of Object.values(seededNumbers).reverse()) {
    const isLabelled = trackingNo === seededNumbers.outForDelivery;
    const label = isLabelled ? t('archive.labelPlaceholder') : null;
    await api.withToken(member.token).post('/archive', { trackingNo, label });
  }
  await app.openAsMember({ member, path: 'archive' });
  await expect(page.getByText(seededNumbers.delivered)).toBeVisible();
  await capture('archive');

  await page.getByRole('button', { name: t('archive.addByNumber') }).click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('archive-add');

  await network.goOffline();
  await app.restart('archive');
  await expect(page.getByText(seededNumbers.delivered)).toBeVisible();
  await capture('archive-offline');

  await page.getByLabel(t('archive.search')).fill('zzz');
  await capture('archive-no-match');
});

test('archive with an empty filter', async ({ api, app, capture, page, t }) => {
  const member = await api.registerMember();
  await api.withToken(member.token).post('/archive', { trackingNo: seededNumbers.inTransit });
  await app.openAsMember({ member, path: 'archive' });
  await page.getByRole('checkbox', { name: t('archive.filters.completed') }).click();
  await expect(page.getByText(t('archive.empty.completed.title'))).toBeVisible();
  await capture('archive-empty-filter');
});

test('archive without an answer', async ({ app, capture, network, page, t }) => {
  network.stall('GET /archive');
  await app.openAsMember({ path: 'archive' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('archive-loading');

  network.fail('GET /archive');
  await app.restart('archive');
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('archive-error');
});
