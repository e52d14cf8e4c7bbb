import { createHash } from 'node:crypto';
import type { Context } from 'hono';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { AppEnv } from '../http/router.ts';
import { PAGE_STYLES } from './styles.ts';

export type Html = ReturnType<typeof html>;

interface Page {
  title: string;
  /** Built with the `html` tag of hono/html, which escapes interpolated values. */
  content: Html;
  status?: ContentfulStatusCode;
  /** Constant JavaScript, never built from a request's or a user's values. */
  script?: string;
  /** CSP sources to which the page's forms may post, and to which that post may redirect. */
  formAction?: string;
}

const LOGO = html`<svg width="40" height="40" viewBox="0 0 100 100" aria-hidden="true">
  <rect width="100" height="100" rx="28" fill="#0670B0" />
  <path d="M50 56 22 20l36 17z" fill="#BFE5FB" />
  <path d="M40 70 60 16l8 42z" fill="#fff" />
  <path d="M14 54l36 2 14 6-22 14z" fill="#E0F2FE" />
  <path d="M42 76l22-16 12-22-2 26z" fill="#fff" />
  <path d="M76 38l13 9-14-1z" fill="#FFC933" />
</svg>`;

function toHashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

const STYLE_SOURCE = toHashSource(PAGE_STYLES);

/** Responds with `page` in the app's style and the request's language. */
export function renderPage<Env extends AppEnv>(c: Context<Env>, page: Page) {
  const { title, content, status = 200, script, formAction = "'self'" } = page;
  const policy = [
    "default-src 'none'",
    `style-src ${STYLE_SOURCE}`,
    `script-src ${script ? toHashSource(script) : "'none'"}`,
    `form-action ${formAction}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  const document = html`<!doctype html>
    <html lang="${c.get('language')}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Turna</title>
        ${raw(`<style>${PAGE_STYLES}</style>`)}
      </head>
      <body>
        <header>${LOGO} Turna</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        ${script && raw(`<script>${script}</script>`)}
      </body>
    </html>`;
  return c.html(document, status, {
    'Content-Security-Policy': policy.join('; '),
    'Cache-Control': 'no-store',
  });
}
