import { createHash } from 'node:crypto';
import type { Context } from 'hono';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { AppEnv } from '../http/router.ts';
import { privacyNotice } from '../modules/legal/documents/privacyNotice.ts';
import { termsOfUse } from '../modules/legal/documents/termsOfUse.ts';
import { LOGO_SVG } from './logo.ts';
import { PAGE_STYLES } from './styles.ts';

export type Html = ReturnType<typeof html>;

export interface Page {
  title: string;
  /** Holds the `h1`. Built with the `html` tag of hono/html, which escapes interpolated values. */
  content: Html;
  /** The page's one button, pinned to the bottom of the screen. */
  action?: Html;
  status?: ContentfulStatusCode;
  /** Constant JavaScript, never built from a request's or a user's values. */
  script?: string;
  /** CSP sources to which the page's forms may post, and to which that post may redirect. */
  formAction?: string;
}

const LANGUAGE_NAMES = { en: 'English', tr: 'Türkçe' };
const ICON_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

function toHashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

const STYLE_SOURCE = toHashSource(PAGE_STYLES);

function buildSecurityPolicy({ script, formAction = "'self'" }: Page): string {
  return [
    "default-src 'none'",
    "font-src 'self'",
    'img-src data:',
    `style-src ${STYLE_SOURCE}`,
    `script-src ${script ? toHashSource(script) : "'none'"}`,
    `form-action ${formAction}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** A link cannot repeat a POST, so the answer to one has no language link. */
function renderLanguageLink(c: Context<AppEnv>) {
  if (c.req.method !== 'GET') return '';
  const lang = c.var.language === 'en' ? 'tr' : 'en';
  const query = new URLSearchParams({ ...c.req.query(), lang }).toString();
  return html`<a class="language" href="?${query}" lang="${lang}">${LANGUAGE_NAMES[lang]}</a>`;
}

function renderFooter({ language }: AppEnv['Variables']) {
  return html`<footer class="caption">
    <a href="/legal/terms?lang=${language}">${termsOfUse.title[language]}</a>
    <a href="/legal/privacy?lang=${language}">${privacyNotice.title[language]}</a>
  </footer>`;
}

/** Responds with `page` in the app's style and the request's language. */
export function renderPage(c: Context<AppEnv>, page: Page) {
  const { title, content, action, status = 200, script } = page;
  const document = html`<!doctype html>
    <html lang="${c.var.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Turna</title>
        <link rel="icon" href="${ICON_URL}" />
        ${raw(`<style>${PAGE_STYLES}</style>`)}
      </head>
      <body>
        <header>
          <span class="brand">${raw(LOGO_SVG)} Turna</span>
          ${renderLanguageLink(c)}
        </header>
        <main>${content} ${action && html`<div class="pinned">${action}</div>`}</main>
        ${renderFooter(c.var)} ${script && raw(`<script>${script}</script>`)}
      </body>
    </html>`;
  return c.html(document, status, {
    'Content-Security-Policy': buildSecurityPolicy(page),
    'Cache-Control': 'no-store',
  });
}
