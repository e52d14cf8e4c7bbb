import { expect, test } from './support/fixtures';
import {
  getPointRow,
  LOCATION_DENIED,
  LOCATION_GRANTED,
  MODA_ADDRESS,
} from './support/servicePoints';

test('a guest finds the nearest locker, sees the route and shares it', async ({ app, page }) => {
  await app.openAsGuest();
  await page.getByRole('button', { name: 'Nearest point' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('checkbox', { name: 'Locker' }).click();
  await page.getByRole('button', { name: 'Moda, Locker' }).click();

  const panel = page.getByRole('region', { name: 'Moda' });
  await expect(panel).toContainText(MODA_ADDRESS);
  await expect(panel).toContainText('Open 24 hours');

  await panel.getByRole('button', { name: 'Route' }).click();
  await expect(page.getByTestId('route')).toBeVisible();
  await expect(panel).toContainText('590 m · about 8 min on foot');

  await panel.getByRole('button', { name: 'Share' }).click();
  expect(await app.readStorage('preview.sharedText')).toContain(MODA_ADDRESS);
});

test('the map with location denied', async ({ app, page }) => {
  await app.openAsGuest({ path: 'nearby', storage: LOCATION_DENIED });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('izmir');
  await page.getByRole('radio', { name: 'İzmir' }).click();
  await expect(page.getByRole('button', { name: 'Central İzmir' })).toBeVisible();

  await app.restart('nearby');
  await getPointRow(page, ', İzmir').first().click();
  await page.getByRole('button', { name: 'Route' }).click();
  await expect(page.getByRole('dialog', { name: 'Choose a start point' })).toBeVisible();
  await page.getByRole('button', { name: 'Choose on the map' }).click();
  await page.getByTestId('map').click({ position: { x: 80, y: 160 } });

  await expect(page.getByTestId('route')).toBeVisible();
  await expect(page.getByText('straight line from your pin')).toBeVisible();
});

test('search finds a point in another province', async ({ app, page }) => {
  await app.openAsGuest({ path: 'nearby', storage: LOCATION_GRANTED });

  await page.getByRole('textbox', { name: 'Name or address' }).fill('kizilay meydani');
  await getPointRow(page, 'Atatürk Bul. 98').click();

  await expect(page.getByRole('img', { name: 'Kızılay Meydanı, Locker' })).toBeInViewport();
});

test('the whole country shows as a few clusters that zoom in', async ({ app, page }) => {
  await app.openAsGuest({ path: 'nearby' });
  const largeClusters = page.getByRole('button', { name: /^\d{4} service points/ });
  await page.getByTestId('map').hover({ position: { x: 195, y: 300 } });

  await page.mouse.wheel(0, 1700);

  await expect(largeClusters.first()).toBeVisible();
  expect(await page.getByTestId('marker').count()).toBeLessThanOrEqual(100);
  const label = await largeClusters.first().getAttribute('aria-label');
  await largeClusters.first().dispatchEvent('click');
  await expect(page.getByRole('button', { name: label ?? '' })).toBeHidden();
});

test('a link opens the route to one point', async ({ app, page }) => {
  await app.openAsGuest({ path: 'service-points/L-MODA' });

  await expect(page.getByTestId('route')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open in Maps' })).toBeVisible();
});

test('a route leaves half of a small phone’s map uncovered', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openAsGuest({ path: 'nearby', storage: LOCATION_GRANTED });
  await getPointRow(page, 'Damga Sok. 3').dispatchEvent('click');

  await page.getByRole('button', { name: 'Route' }).click();

  await expect(page.getByRole('button', { name: 'Open in Maps' })).toBeVisible();
  const mapBox = await page.getByTestId('map').boundingBox();
  const panelBox = await page.getByRole('region', { name: 'Anadolu Yakası' }).boundingBox();
  expect(panelBox!.height).toBeLessThan(mapBox!.height / 2);
});
