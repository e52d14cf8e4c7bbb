import { getField } from './support/accounts';
import { expect, test } from './support/fixtures';
import { depositParcel } from './support/lockers';
import { countRenders, PUSH_OFF, recordRenders, takeRenderCounts } from './support/renders';
import { createAcceptedShipment, reportEvent } from './support/shipments';

test.beforeEach(({ page }) => recordRenders(page));

test('Home opens from the cache, with no skeleton, while the API stalls', async ({
  api,
  app,
  network,
  operator,
  page,
}) => {
  const member = await api.registerMember();
  const trackingNo = await createAcceptedShipment(operator);
  await api.withToken(member.token).post('/archive', { trackingNo });
  await app.openAsMember({ member, storage: PUSH_OFF });
  await expect.poll(() => app.readStorage('queryCache')).toContain(trackingNo);

  network.stall('.*');
  await app.restart();

  await expect(page.getByRole('button', { name: trackingNo })).toBeVisible();
  expect(await takeRenderCounts(page)).not.toHaveProperty('SkeletonGroup');
});

test('a pickup code opens, with no skeleton, while the API stalls', async ({
  api,
  app,
  network,
  page,
}) => {
  const { member, path, shownCode } = await depositParcel(api);
  await app.openAsMember({ member, storage: PUSH_OFF });
  await expect.poll(() => app.readStorage('queryCache')).toContain('lockerParcels');
  // Home mounts behind the link, so its archive has to be cached too.
  await expect.poll(() => app.readStorage('queryCache')).toContain('archive');

  network.stall('.*');
  await app.restart(path);

  await expect(page.getByText(shownCode)).toBeVisible();
  expect(await takeRenderCounts(page)).not.toHaveProperty('SkeletonGroup');
});

test('opening the pickup code renders no card of the archive behind it', async ({
  api,
  app,
  operator,
  page,
}) => {
  const { member, shownCode } = await depositParcel(api);
  for (let index = 0; index < 20; index++) {
    const trackingNo = await createAcceptedShipment(operator);
    await api.withToken(member.token).post('/archive', { trackingNo });
  }
  await app.openAsMember({ member, path: 'archive', storage: PUSH_OFF });
  await page.getByText('20 / 100').waitFor();
  await page.getByRole('tab', { name: 'Home' }).click();

  const counts = await countRenders(page, async () => {
    await page.getByRole('button', { name: 'Show code' }).click();
    await expect(page.getByText(shownCode)).toBeVisible();
  });

  expect(counts).not.toHaveProperty('ShipmentCard');
});

test('a keystroke in the map search re-renders the field and not the list', async ({
  app,
  page,
  t,
}) => {
  await app.openAsGuest({ path: 'nearby', storage: PUSH_OFF });
  await getField(page, t('servicePoints.search')).focus();

  const counts = await countRenders(page, () => page.keyboard.type('kizilay meydani'));

  // The list renders for the debounced search and for its result.
  expect(counts.PointList).toBeLessThan(counts.SearchField / 2);
});

test('a live update re-renders one card of the archive', async ({ api, app, operator, page }) => {
  const member = await api.registerMember();
  const numbers = await Promise.all([1, 2, 3].map(() => createAcceptedShipment(operator)));
  for (const trackingNo of numbers) {
    await api.withToken(member.token).post('/archive', { trackingNo });
  }
  await app.openAsMember({ member, path: 'archive', storage: PUSH_OFF });
  const card = page.getByRole('button', { name: numbers[1] });
  await card.waitFor();

  const counts = await countRenders(page, async () => {
    await reportEvent(operator, numbers[1], 'EDG');
    await expect(card).toContainText('Out for delivery');
  });

  expect(counts.ShipmentCard).toBe(1);
});

for (const [path, label] of [
  ['register', 'common.fullName'],
  ['fees', 'fees.weight'],
] as const) {
  test(`a keystroke in /${path} re-renders one field`, async ({ app, page, t }) => {
    await app.openAsGuest({ path, storage: PUSH_OFF });
    await getField(page, t(label)).fill('1');

    const counts = await countRenders(page, () => page.keyboard.press('2'));

    expect([counts.TextField, counts.Screen]).toEqual([1, undefined]);
  });
}
