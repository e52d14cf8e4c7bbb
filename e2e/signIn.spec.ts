import { getButton, getField, readResetLink, submitSignIn } from './support/accounts';
import { generateEmail } from './support/api';
import { expect, test } from './support/fixtures';

test('1. Guest access', async ({ app, page }) => {
  await app.openFreshInstall();
  await getButton(page, 'Continue as guest').click();

  for (const tile of [
    'Track',
    'Fee calculator',
    'Send parcel',
    'Lockers',
    'Shop',
    'Telegram',
    'Nearest point',
    'Postal codes',
  ]) {
    await expect(getButton(page, tile)).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('2. Register', async ({ app, page }) => {
  await app.openFreshInstall();
  await getButton(page, 'Register').click();
  await getField(page, 'Full name').fill('İlker Şahin');
  await getField(page, 'E-mail').fill(generateEmail());
  await getField(page, 'Phone').fill('0532 123 45 67');
  await getField(page, 'Password').fill('correct horse');
  await getField(page, 'Repeat password').fill('correct horse');
  await page.getByRole('checkbox', { name: /I accept the terms/ }).click();
  await getButton(page, 'Create account').click();

  await expect(page.getByRole('heading', { name: 'Hello, İlker' })).toBeVisible();
  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(page.getByRole('heading', { name: 'No saved shipments' })).toBeVisible();
});

test('3. Batch tracking', async ({ app, page }) => {
  await app.openAsMember();
  await getButton(page, 'Track').click();
  await getField(page, 'Tracking numbers').fill('KP04821937465\nRR473124829TR\nKP00000000000');
  await getButton(page, 'Track').click();

  await expect(page.getByRole('button', { name: /KP04821937465/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /RR473124829TR/ })).toBeVisible();
  await expect(page.getByText(/KP00000000000\s*Not found|^Not found$/)).toHaveCount(1);
});

test('the choice to continue as a guest outlasts a restart', async ({ app, page }) => {
  await app.openFreshInstall();
  await getButton(page, 'Continue as guest').click();
  await app.restart();

  await expect(page.getByRole('heading', { name: 'Hello' })).toBeVisible();
});

test('a guest who signs in at a member tab continues to it', async ({ app, page, api, t }) => {
  await app.openAsGuest({ path: 'archive' });
  await submitSignIn(page, t, await api.registerMember());

  await expect(page.getByRole('heading', { name: 'No saved shipments' })).toBeVisible();
});

test('a link to a member route continues after signing in', async ({ app, page, api, t }) => {
  await app.openFreshInstall({ path: 'account/profile' });
  await submitSignIn(page, t, await api.registerMember());

  await expect(getField(page, 'Full name')).toHaveValue('Ayşe Yılmaz');
});

test('Sign-in returns to the screen that opened it', async ({ app, page, api, t }) => {
  await app.openAsGuest({ path: 'account' });
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, t, await api.registerMember());

  await expect(page.getByRole('button', { name: /Ayşe Yılmaz/ })).toBeVisible();
});

test('the mailed link resets the password', async ({ app, page, api, t }) => {
  const { email } = await api.registerMember();
  await app.openFreshInstall();
  await getButton(page, 'Forgot password').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send reset link').click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();

  await page.goto(await readResetLink(api, email));
  await getField(page, 'New password').fill('a new password');
  await getField(page, 'Repeat new password').fill('a new password');
  await getButton(page, 'Save password').click();
  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();

  await app.restart();
  await submitSignIn(page, t, { email, password: 'a new password' });
  await expect(page.getByRole('heading', { name: 'Hello, Ayşe' })).toBeVisible();
});

test('a legacy account signs in without registering', async ({ app, page }) => {
  await app.openFreshInstall();
  await getButton(page, 'Sign in with existing telegram/philately account').click();
  await getField(page, 'Username').fill('kemal.aydin');
  await getField(page, 'Password').fill('eski-sifre');
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: 'Hello, Kemal' })).toBeVisible();
});

test('a 401 shows Sign-in and then continues at the same tab', async ({ app, page, api, t }) => {
  const member = await app.openAsMember({ path: 'archive' });
  await expect(page.getByRole('heading', { name: 'No saved shipments' })).toBeVisible();

  await api.withToken(member.token).post('/auth/logout');

  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
  await expect.poll(() => app.readStorage('preview.secure.authToken')).toBeNull();
  await submitSignIn(page, t, member);
  await expect(page.getByRole('heading', { name: 'No saved shipments' })).toBeVisible();
});

test('a guest reaches Home after a 401 on a member route', async ({ app, page, api }) => {
  const member = await api.registerMember();
  await api.withToken(member.token).post('/auth/logout');
  await app.openAsMember({ member, path: 'account/profile' });
  await getButton(page, 'Continue as guest').click();

  await expect(page.getByRole('heading', { name: 'Hello', exact: true })).toBeVisible();
});
