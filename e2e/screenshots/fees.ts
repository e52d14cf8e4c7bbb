import { getSelectField } from '../support/address';
import { choosePlace, fillDomesticParcel } from '../support/fees';
import { expect, test } from '../support/screenshots';

test('fee calculator', async ({ app, page, t, capture }) => {
  await app.openAsGuest({ path: 'fees' });
  await expect(page.getByText(t('fees.prompt'))).toBeVisible();
  await capture('empty');

  await page.getByRole('button', { name: t('fees.calculate') }).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await capture('invalid');

  await fillDomesticParcel(page, t);
  await expect(page.getByText(t('fees.estimatedFee'))).toBeVisible();
  await capture('domestic');

  await page.getByRole('radio', { name: t('fees.scopes.international') }).click();
  await choosePlace(page, t('fees.from'), 'Gaziosmanpaşa');
  await choosePlace(page, t('fees.to'), 'Kenya');
  await page.getByRole('radio', { name: t('fees.presets.small') }).click();
  await expect(page.getByText(t('fees.estimatedFee'))).toBeVisible();
  await capture('international', { fullHeight: 1000 });

  await getSelectField(page, t('fees.from')).click();
  await expect(page.getByRole('radio', { name: 'Aladağ' })).toBeVisible();
  await capture('district-picker');
});

test('fee calculator without an estimate', async ({ app, network, page, t, capture }) => {
  const weightField = page.getByRole('textbox', { name: t('fees.weight') });
  network.fail('POST /fees/estimate');
  await app.openAsGuest({ path: 'fees' });
  await fillDomesticParcel(page, t);
  await expect(page.getByText(t('common.serverError'))).toBeVisible();
  await capture('error');

  await network.goOffline();
  await weightField.fill('3');
  await expect(page.getByText(t('fees.offline'))).toBeVisible();
  await capture('offline');

  network.stall('POST /fees/estimate');
  await network.goOnline();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('loading');
});
