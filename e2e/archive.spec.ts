import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import { createAcceptedShipment, reportEvent, seededNumbers } from './support/shipments';

const trackingNo = seededNumbers.outForDelivery;
const cardName = new RegExp(trackingNo);

test('5. Archive', async ({ app, network, page }) => {
  await app.openAsMember({ path: `shipment/${trackingNo}` });
  await page.getByRole('button', { name: 'Add to archive' }).click();
  await expect.poll(() => app.readStorage('queryCache')).toContain(trackingNo);

  await network.goOffline();
  await app.restart('archive');

  await expect(page.getByRole('button', { name: cardName })).toContainText('Out for delivery');
  await expect(page.getByText(/You’re offline · updated \d\d:\d\d/)).toBeVisible();
});

test('a swiped entry is removed, and Undo brings it back', async ({ api, app, page }) => {
  const member = await api.registerMember();
  await api.withToken(member.token).post('/archive', { trackingNo, label: 'Winter boots' });
  await app.openAsMember({ member, path: 'archive' });
  const card = page.getByRole('button', { name: cardName });

  await swipeLeft(card);
  await expect(page.getByText('No saved shipments')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(card).toContainText('Winter boots');
});

test('saving a number twice says "Already saved"', async ({ api, app, page }) => {
  const member = await api.registerMember();
  await api.withToken(member.token).post('/archive', { trackingNo });
  await app.openAsMember({ member, path: 'archive' });

  await page.getByRole('button', { name: 'Save a shipment' }).click();
  await page.getByRole('dialog').getByLabel('Tracking number').fill(trackingNo.toLowerCase());
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Already saved')).toBeVisible();
});

test('Home follows a saved shipment live', async ({ api, app, operator, page }) => {
  const member = await api.registerMember();
  const ownTrackingNo = await createAcceptedShipment(operator);
  await api.withToken(member.token).post('/archive', { trackingNo: ownTrackingNo });
  await app.openAsMember({ member });
  const card = page.getByRole('button', { name: new RegExp(ownTrackingNo) });
  await expect(card).toContainText('Accepted');

  await reportEvent(operator, ownTrackingNo, 'EDG');

  await expect(card).toContainText('Out for delivery');
});
