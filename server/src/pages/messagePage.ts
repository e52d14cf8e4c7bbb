import type { Context } from 'hono';
import { html } from 'hono/html';
import type { AppEnv } from '../http/router.ts';
import type { Language } from '../i18n/language.ts';
import { renderIllustration, type IllustrationName } from './illustrations.ts';
import { renderPage, type Page } from './layout.ts';

interface MessagePage extends Omit<Page, 'content'> {
  illustration: IllustrationName;
  message: string;
}

const OPEN_APP_LABEL = { en: 'Open Turna', tr: 'Turna’yı aç' };

/** The button that opens the app at the deep link `path`. */
export function renderAppButton(language: Language, path = '') {
  return html`<a class="button" href="turna://${path}">${OPEN_APP_LABEL[language]}</a>`;
}

/** Responds with an outcome or an error. Its `action` opens the app by default. */
export function renderMessagePage(c: Context<AppEnv>, page: MessagePage) {
  const { illustration, title, message, action = renderAppButton(c.var.language) } = page;
  return renderPage(c, {
    ...page,
    action,
    content: html`<div class="message">
      ${renderIllustration(illustration)}
      <h1>${title}</h1>
      <p class="secondary">${message}</p>
    </div>`,
  });
}
