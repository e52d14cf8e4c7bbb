import type { Context } from 'hono';
import { html } from 'hono/html';
import type { AppEnv } from '../../http/router.ts';
import { createTranslator, type LocalizedText } from '../../i18n/language.ts';
import { renderPage } from '../../pages/layout.ts';
import { renderMessagePage } from '../../pages/messagePage.ts';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './schemas.ts';

const texts = {
  formTitle: { en: 'Choose a new password', tr: 'Yeni şifrenizi belirleyin' },
  formIntro: {
    en: 'Saving it signs you out of Turna on every phone.',
    tr: 'Kaydettiğinizde tüm telefonlardaki Turna oturumlarınız kapanır.',
  },
  email: { en: 'E-mail', tr: 'E-posta' },
  password: { en: 'New password', tr: 'Yeni şifre' },
  passwordHint: { en: 'At least {min} characters.', tr: 'En az {min} karakter.' },
  confirmation: { en: 'Repeat new password', tr: 'Yeni şifre (tekrar)' },
  submit: { en: 'Save password', tr: 'Şifreyi kaydet' },
  invalidLength: {
    en: 'Use {min} to {max} characters.',
    tr: 'Şifreniz {min}–{max} karakter olmalı.',
  },
  mismatch: { en: 'The passwords don’t match.', tr: 'Şifreler eşleşmiyor.' },
  doneTitle: { en: 'Password changed', tr: 'Şifreniz değişti' },
  doneMessage: {
    en: 'You can now sign in with your new password.',
    tr: 'Artık yeni şifrenizle giriş yapabilirsiniz.',
  },
  expiredTitle: { en: 'This link has expired', tr: 'Bağlantının süresi dolmuş' },
  expiredMessage: {
    en: 'A reset link works once, for an hour. Choose “Forgot password” in the app to get a new one.',
    tr: 'Sıfırlama bağlantısı tek kullanımlıktır ve bir saat geçerlidir. Uygulamadaki “Şifremi unuttum” adımından yeni bir bağlantı isteyin.',
  },
} satisfies Record<string, LocalizedText>;

type FormError = 'invalidLength' | 'mismatch';

interface PasswordField {
  name: 'password' | 'confirmation';
  label: string;
  hint?: string;
  error?: string;
}

function renderPasswordField({ name, label, hint, error }: PasswordField) {
  const note = error
    ? html`<p id="${name}-note" class="small error" role="alert">${error}</p>`
    : html`<p id="${name}-note" class="small secondary">${hint}</p>`;
  return html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="password"
      autocomplete="new-password"
      minlength="${MIN_PASSWORD_LENGTH}"
      aria-describedby="${name}-note"
      aria-invalid="${error ? 'true' : 'false'}"
      required
    />
    ${note}`;
}

/** The form has no `action`, so it posts to the link's own URL with its token and language. */
export function renderResetForm(c: Context<AppEnv>, email: string, error?: FormError) {
  const lengths = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };
  const t = createTranslator(texts, c.var.language, lengths);
  const passwordField = renderPasswordField({
    name: 'password',
    label: t('password'),
    hint: t('passwordHint'),
    error: error === 'invalidLength' ? t(error) : undefined,
  });
  const confirmationField = renderPasswordField({
    name: 'confirmation',
    label: t('confirmation'),
    error: error === 'mismatch' ? t(error) : undefined,
  });
  return renderPage(c, {
    title: t('formTitle'),
    status: error ? 400 : 200,
    content: html`<hgroup>
        <h1>${t('formTitle')}</h1>
        <p class="secondary small">${t('formIntro')}</p>
      </hgroup>
      <form class="card" method="post">
        <label for="email">${t('email')}</label>
        <input id="email" type="email" autocomplete="username" value="${email}" readonly />
        ${passwordField} ${confirmationField}
        <button class="button">${t('submit')}</button>
      </form>`,
  });
}

export function renderResetOutcome(c: Context<AppEnv>, outcome: 'done' | 'expired') {
  const t = createTranslator(texts, c.var.language);
  return renderMessagePage(c, {
    status: outcome === 'done' ? 200 : 410,
    illustration: outcome === 'done' ? 'success' : 'expired',
    title: t(`${outcome}Title`),
    message: t(`${outcome}Message`),
  });
}
