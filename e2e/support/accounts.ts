import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ApiClient } from './api';

export const MAIN_MEMBER = { email: 'elif@example.com', password: 'turna-dev-1' };

/** Screens underneath stay in the DOM, and only a role query skips them. */
export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getButton(page: Page, label: string) {
  return page.getByRole('button', { name: label, exact: true });
}

export async function submitSignIn(
  page: Page,
  t: TFunction,
  { email, password }: { email: string; password: string },
) {
  await getField(page, t('auth.email')).fill(email);
  await getField(page, t('auth.password')).fill(password);
  await getButton(page, t('auth.signIn')).click();
}

export async function readVerificationCode(api: ApiClient, email: string) {
  const { text } = await api.waitForMail(email, /verify|doğrula/i);
  return String(/^\d{6}$/m.exec(text)?.[0]);
}

export async function readResetLink(api: ApiClient, email: string) {
  const { text } = await api.waitForMail(email, /reset|sıfırla/i);
  const link = String(/http\S+/.exec(text)?.[0]);
  expect(link).toContain('/reset-password?token=');
  return link;
}
