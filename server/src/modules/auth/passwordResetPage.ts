import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { html } from 'hono/html';
import { createRouter, type AppEnv } from '../../http/router.ts';
import { createTranslator, type LocalizedText } from '../../i18n/language.ts';
import { renderPage } from '../../pages/layout.ts';
import { findMemberByResetToken, RESET_PAGE_PATH, resetPassword } from './passwordReset.ts';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPasswordSchema } from './schemas.ts';

const APP_URL = 'turna://';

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
    tr: 'Şifre {min} ile {max} karakter arasında olmalı.',
  },
  mismatch: { en: 'The passwords do not match.', tr: 'Şifreler eşleşmiyor.' },
  doneTitle: { en: 'Password changed', tr: 'Şifreniz değişti' },
  doneMessage: {
    en: 'You can now sign in with your new password.',
    tr: 'Artık yeni şifrenizle giriş yapabilirsiniz.',
  },
  expiredTitle: { en: 'This link has expired', tr: 'Bağlantının süresi dolmuş' },
  expiredMessage: {
    en: 'A reset link works once, for an hour. Choose “Forgot password” in the app to get a new one.',
    tr: 'Sıfırlama bağlantısı tek kullanımlıktır ve bir saat geçerlidir. Yenisi için uygulamada “Şifremi unuttum”u seçin.',
  },
  openApp: { en: 'Open Turna', tr: 'Turna’yı aç' },
} satisfies Record<string, LocalizedText>;

type TextKey = keyof typeof texts;

const textParameters = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

/** The form has no `action`, so it posts to the link's own URL with its token and language. */
function renderForm(c: Context<AppEnv>, email: string, errorKey?: TextKey) {
  const t = createTranslator(texts, c.var.language, textParameters);
  const renderPasswordField = (name: 'password' | 'confirmation') =>
    html`<label for="${name}">${t(name)}</label>
      <input
        id="${name}"
        name="${name}"
        type="password"
        autocomplete="new-password"
        minlength="${MIN_PASSWORD_LENGTH}"
        required
      />`;
  return renderPage(c, {
    title: t('formTitle'),
    status: errorKey ? 400 : 200,
    content: html`<p class="secondary">${t('formIntro')} ${t('passwordHint')}</p>
      ${errorKey && html`<p class="error" role="alert">${t(errorKey)}</p>`}
      <form method="post">
        <label for="email">${t('email')}</label>
        <input id="email" type="email" autocomplete="username" value="${email}" readonly />
        ${renderPasswordField('password')} ${renderPasswordField('confirmation')}
        <button>${t('submit')}</button>
      </form>`,
  });
}

function renderOutcome(c: Context<AppEnv>, outcome: 'done' | 'expired') {
  const t = createTranslator(texts, c.var.language, textParameters);
  return renderPage(c, {
    title: t(`${outcome}Title`),
    status: outcome === 'done' ? 200 : 410,
    content: html`<p>${t(`${outcome}Message`)}</p>
      <a class="button" href="${APP_URL}">${t('openApp')}</a>`,
  });
}

const pageRoute = {
  path: RESET_PAGE_PATH,
  hide: true,
  responses: { 200: { description: 'An HTML page.' } },
};
const QuerySchema = z.object({ token: z.string().default('') });
const FormSchema = z.object({ password: z.string(), confirmation: z.string() });

export const passwordResetPageRouter = createRouter();

// Opening the link does not use it up, because mail scanners open links too.
passwordResetPageRouter.openapi(
  createRoute({ ...pageRoute, method: 'get', request: { query: QuerySchema } }),
  async (c) => {
    const { database, clock } = c.var.dependencies;
    const member = await findMemberByResetToken(database, c.req.valid('query').token, clock.now());
    return member ? renderForm(c, member.email) : renderOutcome(c, 'expired');
  },
);

passwordResetPageRouter.openapi(
  createRoute({
    ...pageRoute,
    method: 'post',
    request: {
      query: QuerySchema,
      body: {
        required: true,
        content: { 'application/x-www-form-urlencoded': { schema: FormSchema } },
      },
    },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const { token } = c.req.valid('query');
    const { password, confirmation } = c.req.valid('form');
    const member = await findMemberByResetToken(
      dependencies.database,
      token,
      dependencies.clock.now(),
    );
    if (!member) return renderOutcome(c, 'expired');
    if (!NewPasswordSchema.safeParse(password).success)
      return renderForm(c, member.email, 'invalidLength');
    if (password !== confirmation) return renderForm(c, member.email, 'mismatch');
    const isReset = await resetPassword(dependencies, member, { token, password });
    return renderOutcome(c, isReset ? 'done' : 'expired');
  },
);
