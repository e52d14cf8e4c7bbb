import { choosePlace, fillDomesticParcel } from './support/fees';
import { expect, test } from './support/fixtures';

test('6. Fee calculator', async ({ app, page, t }) => {
  await app.openAsGuest();
  await page.getByRole('button', { name: 'Fee calculator' }).click();

  await fillDomesticParcel(page, t);

  await expect(page.getByText('Based on 21.33 kg')).toBeVisible();
  await expect(page.getByText('₺412.50', { exact: true })).toBeVisible();
  await expect(page.getByText('2–3 days')).toBeVisible();
});

test('an international parcel is priced from a size preset and a decimal comma', async ({
  app,
  page,
}) => {
  await app.openAsGuest({ path: 'fees' });
  await page.getByRole('radio', { name: 'International' }).click();
  await choosePlace(page, 'From', 'Konak');
  await choosePlace(page, 'To', 'Germany');

  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('1,5');

  await expect(page.getByText('Based on its actual weight, 1.5 kg')).toBeVisible();
  await expect(page.getByText('₺940.00', { exact: true })).toBeVisible();
});
