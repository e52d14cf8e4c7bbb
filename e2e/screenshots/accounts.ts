import { getButton, getField, MAIN_MEMBER, submitSignIn } from '../support/accounts';
import { expect, test } from '../support/screenshots';

test('sign-in', async ({ app, page, api, network, t, capture }) => {
  await app.openFreshInstall();
  await expect(getButton(page, t('auth.signIn'))).toBeVisible();
  await capture('welcome');

  const member = await api.registerMember();
  await submitSignIn(page, t, { email: member.email, password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-refused');

  network.stall('POST /auth/login');
  await submitSignIn(page, t, member);
  await expect(getButton(page, t('auth.signIn'))).toBeDisabled();
  await capture('sign-in-submitting');

  await app.openAsGuest({ path: 'archive' });
  await network.goOffline();
  await expect(getButton(page, t('auth.signIn'))).toBeDisabled();
  await capture('sign-in-tab-offline');
  await network.goOnline();

  await app.restart('sign-in');
  await expect(getButton(page, t('common.back'))).toBeVisible();
  await capture('sign-in-route');

  await api.withToken(member.token).post('/auth/logout');
  await app.openAsMember({ member });
  await expect(page.getByText(t('auth.expired.title'))).toBeVisible();
  await capture('session-expired');
});

test('registration', async ({ app, page, t, capture }) => {
  await app.openAsGuest({ path: 'register' });
  await expect(getField(page, t('common.fullName'))).toBeVisible();
  await capture('register');

  await getField(page, t('auth.email')).fill('elif@');
  await getField(page, t('auth.password')).fill('short');
  await getButton(page, t('auth.createAccount')).click();
  await expect(page.getByText(t('auth.passwordMismatch'))).toBeVisible();
  await capture('register-errors', { fullHeight: 1000 });

  await getButton(page, t('common.back')).click();
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await capture('register-discard');
});

test('legacy sign-in', async ({ app, page, t, capture }) => {
  await app.openFreshInstall();
  await getButton(page, t('auth.legacyLink')).click();
  await capture('legacy');

  await getField(page, t('auth.legacy.username')).fill('elifpul');
  await getField(page, t('auth.password')).fill('eski-sifre');
  await page.getByRole('radio', { name: t('auth.legacy.philately') }).click();
  await getButton(page, t('auth.signIn')).click();
  await expect(getField(page, t('auth.legacy.memberPassword'))).toBeVisible();
  await capture('legacy-link');
});

test('password reset', async ({ app, page, api, t, capture }) => {
  const { email } = await api.registerMember();
  await app.openFreshInstall();
  await getButton(page, t('auth.forgotPassword')).click();
  await capture('forgot-password');

  await getField(page, t('auth.email')).fill(email);
  await getButton(page, t('auth.reset.send')).click();
  await expect(page.getByText(t('auth.reset.sentTitle'))).toBeVisible();
  await capture('forgot-password-sent');
});

test('account', async ({ app, page, api, t, capture }) => {
  await app.openAsGuest({ path: 'account' });
  await expect(page.getByText(t('account.guestMessage'))).toBeVisible();
  await capture('account-guest');

  await app.restart('settings');
  await capture('settings-guest');

  await app.openAsMember({ path: 'account', member: await api.signIn(MAIN_MEMBER) });
  await expect(page.getByText(MAIN_MEMBER.email)).toBeVisible();
  await capture('account');

  await getButton(page, t('account.signOut')).click();
  await capture('sign-out');

  await app.restart('settings');
  await capture('settings', { fullHeight: 1200 });

  await app.restart('account/profile');
  await capture('edit-profile');

  await app.restart('account/password');
  await capture('change-password');
});

test('verification', async ({ app, page, api, t, capture }) => {
  const member = await api.registerMember({ name: 'Zeynep Nur Karaosmanoğlu Çetinkaya' });
  await app.openAsMember({ path: 'account', member });
  await api.waitForMail(member.email);
  await capture('account-unverified');

  await page.getByRole('button', { name: t('auth.verification.title') }).click();
  await getField(page, t('auth.verification.code')).fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('verify-email');
});

test('deletion', async ({ app, page, api, network, t, capture }) => {
  await app.openAsMember({ path: 'account/delete', member: await api.signIn(MAIN_MEMBER) });
  await expect(page.getByText(t('account.deletion.erasedTitle'))).toBeVisible();
  await capture('delete-account');

  network.stall('GET /me/deletion-warnings');
  await app.restart('account/delete');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('delete-account-loading');

  network.fail('GET /me/deletion-warnings');
  await app.restart('account/delete');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture('delete-account-error');
});

test('account offline', async ({ app, page, network, t, capture }) => {
  await app.openAsMember({ path: 'account' });
  await network.goOffline();
  await capture('account-offline');

  await page.getByRole('button', { name: t('auth.verification.title') }).click();
  await capture('verify-email-offline');

  for (const path of ['account/password', 'account/delete', 'settings']) {
    await app.restart(path);
    await expect(page.getByText(t('common.offline')).last()).toBeVisible();
    await capture(`${path.replace('/', '-')}-offline`);
  }
});

test('sign-in forms offline', async ({ app, page, network, t, capture }) => {
  const linkByName = {
    register: t('auth.register'),
    legacy: t('auth.legacyLink'),
    'forgot-password': t('auth.forgotPassword'),
  };
  await app.openFreshInstall();
  await network.goOffline();
  for (const [name, link] of Object.entries(linkByName)) {
    await getButton(page, link).click();
    await capture(`${name}-offline`);
    await getButton(page, t('common.back')).click();
  }
});
