import { getButton, getField, readVerificationCode, submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';

test('12. Settings', async ({ app, page }) => {
  await app.openAsGuest({ path: 'settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();

  await app.restart('settings');

  await expect(page.getByRole('radio', { name: 'Türkçe' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Koyu' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toHaveCSS(
    'color',
    'rgb(238, 244, 250)',
  );
});

test('settings changed offline follow the member to a new phone', async ({
  app,
  page,
  api,
  network,
  t,
}) => {
  const member = await app.openAsMember({ path: 'settings' });
  await network.goOffline();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await network.goOnline();
  await expect
    .poll(() => api.withToken(member.token).get('/me'))
    .toMatchObject({ language: 'tr', theme: 'dark' });

  await app.openFreshInstall();
  await submitSignIn(page, t, member);

  await expect(page.getByRole('heading', { name: 'Merhaba, Ayşe' })).toBeVisible();
});

test('the mailed code verifies the address', async ({ app, page, api }) => {
  const { email } = await app.openAsMember({ path: 'account' });
  const verificationRow = page.getByRole('button', { name: /Verify your e-mail/ });
  await verificationRow.click();
  await getField(page, 'Verification code').fill(await readVerificationCode(api, email));

  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await expect(verificationRow).toBeHidden();
});

test('an edited profile shows on the Account tab', async ({ app, page }) => {
  await app.openAsMember({ path: 'account' });
  await page.getByRole('button', { name: /Ayşe Yılmaz/ }).click();
  await getField(page, 'Full name').fill('Ayşe Demir');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Ayşe Demir/ })).toBeVisible();
});

test('changing the password keeps this phone signed in', async ({ app, page, api }) => {
  const { email, password } = await app.openAsMember({ path: 'account/password' });
  await getField(page, 'Current password').fill(password);
  await getField(page, 'New password').fill('a new password');
  await getField(page, 'Repeat new password').fill('a new password');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await api.signIn({ email, password: 'a new password' });
  await app.restart();
  await expect(page.getByRole('heading', { name: 'Hello, Ayşe' })).toBeVisible();
});

test('signing out revokes the token and leaves no account data', async ({ app, page, api }) => {
  const { token, user } = await app.openAsMember();
  await expect.poll(() => app.readStorage('queryCache')).toContain(user.id);
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Welcome to Turna' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${user.id}|${token}`));
  await expect(() => expect(api.withToken(token).get('/me')).rejects.toThrow('401')).toPass();
});

test('deleting the account returns to Welcome', async ({ app, page, api }) => {
  const { email, password } = await app.openAsMember({ path: 'settings' });
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('heading', { name: 'Welcome to Turna' })).toBeVisible();
  await expect(api.signIn({ email, password })).rejects.toThrow('401');
});
