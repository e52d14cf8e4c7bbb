import { html, raw } from 'hono/html';
import type { Language } from '../../src/i18n/language.ts';
import type { Html } from '../../src/pages/layout.ts';
import { formatMoney, parseMoney } from '../../src/values/money.ts';
import type { MerchantForm } from './hostedPage.ts';
import { PAGE_STYLES } from './pageStyles.ts';
import { PAGE_TEXTS } from './pageTexts.ts';
import { TEST_CARDS, type CardOutcome } from './testCards.ts';

const CARD_OUTCOMES: CardOutcome[] = ['approved', 'declined', 'authenticationFailed'];

function renderDocument(language: Language, content: Html) {
  const texts = PAGE_TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${texts.title} · ${texts.bankName}</title>
        <style>
          ${raw(PAGE_STYLES)}
        </style>
      </head>
      <body>
        <header>${texts.bankName} <small>3-D Secure</small></header>
        <main>${content}</main>
      </body>
    </html>`;
}

function renderHiddenFields(fields: Record<string, string>) {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

export function renderCardPage(form: MerchantForm) {
  const texts = PAGE_TEXTS[form.lang];
  const amount = formatMoney(parseMoney(form.amount), form.lang);

  return renderDocument(
    form.lang,
    html`<p class="notice">${texts.notice}</p>
      <form class="panel" method="post" action="charge">
        ${renderHiddenFields(form)}
        <div>
          <p class="muted">${texts.merchant}</p>
          <h1>${amount}</h1>
        </div>
        <label>
          ${texts.cardNumber}
          <input id="pan" name="pan" inputmode="numeric" value="${TEST_CARDS.approved}" required />
        </label>
        <div class="columns">
          <label>${texts.expiry}<input value="12/35" required /></label>
          <label>${texts.securityCode}<input inputmode="numeric" value="123" required /></label>
        </div>
        <button type="submit">${texts.pay}</button>
      </form>
      <section class="panel">
        <h2>${texts.testCards}</h2>
        ${CARD_OUTCOMES.map(
          (outcome) =>
            html`<button type="button" data-card="${TEST_CARDS[outcome]}">
              ${texts[outcome]} <span class="muted">•••• ${TEST_CARDS[outcome].slice(-4)}</span>
            </button>`,
        )}
      </section>
      <script>
        for (const button of document.querySelectorAll('[data-card]')) {
          button.onclick = () => (document.getElementById('pan').value = button.dataset.card);
        }
      </script>`,
  );
}

export function renderRedirectPage(
  language: Language,
  returnUrl: string,
  result: Record<string, string>,
) {
  return renderDocument(
    language,
    html`<form class="panel" method="post" action="${returnUrl}">
        ${renderHiddenFields(result)}
        <p>${PAGE_TEXTS[language].returning}</p>
      </form>
      <script>
        document.forms[0].submit();
      </script>`,
  );
}
