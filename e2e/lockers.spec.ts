import { decodeBarcodes } from './support/barcodes';
import { expect, test } from './support/fixtures';
import { depositParcel } from './support/lockers';

const BARCODE_NAME = /QR code and barcode/;

test('7. Locker pickup', async ({ api, app, page }) => {
  const { member, path, shownCode, redeem } = await depositParcel(api);
  await app.openAsMember({ member, path });
  await expect(page.getByText(shownCode)).toBeVisible();
  await expect(page.getByRole('img', { name: BARCODE_NAME })).toBeVisible();

  await redeem();

  await expect(page.getByRole('heading', { name: 'Collected' })).toBeVisible();
  await expect(page.getByText(shownCode)).toBeHidden();
  await expect(page.getByRole('img', { name: BARCODE_NAME })).toBeHidden();
});

test('the code opens with one tap after an offline restart', async ({
  api,
  app,
  network,
  page,
}) => {
  const { member, shownCode } = await depositParcel(api);
  await app.openAsMember({ member });
  await expect.poll(() => app.readStorage('queryCache')).toContain('Moda');

  await network.goOffline();
  await app.restart();
  await page.getByRole('button', { name: 'Show code' }).click();

  await expect(page.getByText(shownCode)).toBeVisible();
});

for (const theme of ['light', 'dark'] as const) {
  test(`a decoder reads both barcodes in the ${theme} theme`, async ({ api, app, page }) => {
    const { member, path, pickupBarcode } = await depositParcel(api);

    await app.openAsMember({ member, path, theme });

    await expect
      .poll(() => decodeBarcodes(page))
      .toEqual(
        expect.arrayContaining([
          { format: 'QRCode', text: pickupBarcode },
          { format: 'Code128', text: pickupBarcode },
        ]),
      );
  });
}
