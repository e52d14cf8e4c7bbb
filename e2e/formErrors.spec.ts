import { choosePlace } from './support/fees';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('an unticked checkbox scrolls into view', async ({ app, page }) => {
  await app.openAsGuest({ path: 'register' });
  const textByLabel = {
    Password: 'correct horse battery',
    'Repeat password': 'correct horse battery',
    Phone: '0532 123 45 67',
    'E-mail': 'ayse@example.com',
    'Full name': 'Ayşe Yılmaz',
  };
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('Accept the terms to create an account.')).toBeInViewport();
});

test('an empty picker scrolls into view', async ({ app, page }) => {
  await app.openAsGuest({ path: 'fees' });
  await page.getByRole('textbox', { name: 'Weight' }).fill('2');
  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByText('Choose the route').scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: 'Calculate fee' }).click();

  await expect(page.getByText('From', { exact: true })).toBeInViewport();
});

test('the weight gets focus before the dimensions', async ({ app, page }) => {
  await app.openAsGuest({ path: 'fees' });
  await choosePlace(page, 'From', 'Çankaya');
  await choosePlace(page, 'To', 'Kadıköy');

  await page.getByRole('button', { name: 'Calculate fee' }).click();

  await expect(page.getByRole('textbox', { name: 'Weight' })).toBeFocused();
});
