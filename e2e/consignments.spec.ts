import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { getButton, getField } from './support/accounts';
import { fillAddress, fillBerlinAddress, getSelectField, KADIKOY_ADDRESS } from './support/address';
import { decodeBarcodes } from './support/barcodes';
import {
  CANKAYA_ADDRESS,
  createReturningSender,
  fillUntilReview,
  listConsignments,
  orderPickup,
} from './support/consignments';
import { fillDomesticParcel } from './support/fees';
import { expect, test } from './support/fixtures';
import { declineWithTestCard, payWithTestCard } from './support/payments';
import { pressStepButton } from './support/steps';

const goForward = (page: Page) => pressStepButton(page, 'Continue');
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function fillSmallParcel(page: Page) {
  await getField(page, 'Weight').fill('2');
  await page.getByRole('radio', { name: 'Small' }).click();
}

test('a parcel goes from order to acceptance to tracking', async ({
  api,
  app,
  operator,
  page,
  t,
}) => {
  const member = await app.openAsMember({ path: 'send' });
  await fillAddress(page, t, CANKAYA_ADDRESS);
  await goForward(page);
  await fillAddress(page, t);
  await goForward(page);
  await fillSmallParcel(page);
  await goForward(page);
  await orderPickup(page, t);
  await payWithTestCard(page);
  await getButton(page, 'Show barcode').click();
  await expect(getHeading(page, 'Pickup booked')).toBeVisible();

  const [{ text: barcode }] = await decodeBarcodes(page.getByRole('img', { name: /^Barcode/ }));
  expect(await listConsignments(api.withToken(member.token))).toMatchObject([{ barcode }]);
  await operator.post(`/operator/consignments/${barcode}/accept`, { place: 'Çankaya, Ankara' });

  await getButton(page, 'Track').click();
  await expect(page.getByText('Çankaya, Ankara').last()).toBeVisible();
  await expect(page.getByText('Waiting to be handed in')).toBeVisible();
});

test('a returning member sends to a saved recipient in 8 taps, typing only the weight', async ({
  api,
  app,
  page,
}) => {
  const { member, memberApi } = await createReturningSender(api);
  await app.openAsMember({ member });
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await getButton(page, 'Send parcel').click();
  await goForward(page);
  await getButton(page, KADIKOY_ADDRESS.name).click();
  await goForward(page);
  await getField(page, 'Weight').click();
  await page.keyboard.type('1,5');
  await page.getByRole('radio', { name: 'Small' }).click();
  await goForward(page);
  await getButton(page, 'Get barcode').click();

  await expect(getHeading(page, 'Your barcode is ready')).toBeVisible();
  expect(tapCount).toBe(8);
  const [newest] = await listConsignments(memberApi);
  expect(newest).toMatchObject({
    sender: CANKAYA_ADDRESS,
    recipient: KADIKOY_ADDRESS,
    weightKg: 1.5,
  });
});

test('a new international barcode decodes after an offline restart, in the dark theme', async ({
  api,
  app,
  network,
  page,
  t,
}) => {
  const { member, memberApi } = await createReturningSender(api);
  await app.openAsMember({ member, path: 'send', theme: 'dark' });
  await goForward(page);
  await page.getByRole('radio', { name: 'International' }).click();
  await fillBerlinAddress(page, t);
  await goForward(page);
  await fillSmallParcel(page);
  await getField(page, 'Contents').fill('Ceramic cups');
  await getField(page, 'Declared value').fill('1.250,50');
  await page.getByRole('checkbox', { name: 'no prohibited items' }).click();
  await goForward(page);
  await getButton(page, 'Get barcode').click();
  await expect(getHeading(page, 'Your barcode is ready')).toBeVisible();
  const [{ barcode, reference }] = await listConsignments(memberApi);
  await expect.poll(() => app.readStorage('queryCache')).toContain(barcode);

  await network.goOffline();
  await app.restart('consignments');
  await page.getByRole('button', { name: reference }).click();

  await expect.poll(() => decodeBarcodes(page)).toEqual([{ format: 'Code128', text: barcode }]);
});

test('a declined order is paid later from My shipments, then cancelled and refunded', async ({
  api,
  app,
  page,
  t,
}) => {
  const { member } = await createReturningSender(api);
  await app.openAsMember({ member, path: 'send' });
  await fillUntilReview(page, t);
  await orderPickup(page, t);
  await declineWithTestCard(page);
  await expect(getHeading(page, 'Payment declined')).toBeVisible();

  await app.restart('consignments');
  await page.getByRole('button', { name: 'Unpaid' }).click();
  await getButton(page, 'Pay ₺169.50').click();
  await payWithTestCard(page);
  await getButton(page, 'Show barcode').click();
  await getButton(page, 'Cancel shipment').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(getHeading(page, 'Cancelled')).toBeVisible();
  await expect(page.getByText(/^RF\w{12}$/)).toBeVisible();
});

test('an edited unpaid order replaces the earlier one', async ({ api, app, page, t }) => {
  const { member, memberApi } = await createReturningSender(api);
  await app.openAsMember({ member, path: 'send' });
  await fillUntilReview(page, t);
  await orderPickup(page, t);
  await getButton(page, 'Close').click();

  await page.getByRole('radio', { name: 'Drop off at a branch' }).click();
  await getButton(page, 'Get barcode').click();

  await expect(getHeading(page, 'Your barcode is ready')).toBeVisible();
  await expect
    .poll(async () => (await listConsignments(memberApi)).map(({ kind }) => kind))
    .toEqual(['pre_acceptance', 'pre_acceptance']);
});

test('the fee calculator carries its values into the form', async ({ api, app, page, t }) => {
  const { member } = await createReturningSender(api);
  await app.openAsMember({ member });
  await getButton(page, 'Fee calculator').click();
  await fillDomesticParcel(page, t);
  await page.getByRole('button', { name: 'Send this parcel' }).click();
  await goForward(page);
  await expect(getSelectField(page, 'District')).toContainText('Kadıköy');
  await getButton(page, KADIKOY_ADDRESS.name).click();
  await goForward(page);
  await goForward(page);

  await expect(page.getByText('40 × 40 × 40 cm')).toBeVisible();
  await expect(getButton(page, 'Get barcode')).toBeEnabled();
});

test('the label is shared as a PDF', async ({ api, app, page }) => {
  const { member, consignment } = await createReturningSender(api);
  await app.openAsMember({ member, path: `consignments/${consignment.id}` });

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Print label').click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe(`turna-${consignment.reference}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('the nearest branch opens the map with branches only', async ({ api, app, page }) => {
  const { member, consignment } = await createReturningSender(api);
  await app.openAsMember({ member, path: `consignments/${consignment.id}` });

  await getButton(page, 'Find the nearest branch').click();

  await expect(page).toHaveURL(/nearby\?type=branch/);
});
