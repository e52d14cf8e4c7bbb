import type { Context } from 'hono';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { AppEnv } from '../http/router.ts';
import { createTranslator, type LocalizedText } from '../i18n/language.ts';
import { renderMessagePage } from './messagePage.ts';

const texts = {
  notFoundTitle: { en: 'Page not found', tr: 'Sayfa bulunamadı' },
  notFoundMessage: {
    en: 'The link may be incomplete, or the page may no longer exist.',
    tr: 'Bağlantı eksik olabilir ya da sayfa kaldırılmış olabilir.',
  },
  errorTitle: { en: 'This page didn’t load', tr: 'Sayfa yüklenemedi' },
  retry: { en: 'Try again', tr: 'Tekrar dene' },
} satisfies Record<string, LocalizedText>;

/** `detail` is the problem's translated text. */
export function renderErrorPage(c: Context<AppEnv>, status: ContentfulStatusCode, detail: string) {
  const t = createTranslator(texts, c.var.language);
  if (status === 404) {
    return renderMessagePage(c, {
      status,
      illustration: 'notFound',
      title: t('notFoundTitle'),
      message: t('notFoundMessage'),
    });
  }
  const canRetry = c.req.method === 'GET' && (status === 429 || status >= 500);
  return renderMessagePage(c, {
    status,
    illustration: 'error',
    title: t('errorTitle'),
    message: detail,
    // An empty `href` is the page's own URL.
    action: canRetry ? html`<a class="button" href="">${t('retry')}</a>` : undefined,
  });
}
