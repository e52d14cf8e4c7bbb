import type { Context } from 'hono';
import { html } from 'hono/html';
import type { AppEnv } from '../../http/router.ts';
import { createTranslator, type LocalizedText } from '../../i18n/language.ts';
import { renderAppButton, renderMessagePage } from '../../pages/messagePage.ts';
import type { HostedForm } from './gateway/paymentGateway.ts';

/** A fixed deep link, so that no request can choose where the browser goes. */
const APP_RETURN_PATH = 'payment-return';

const texts = {
  bankTitle: { en: 'Taking you to the bank', tr: 'Bankaya yönlendiriliyorsunuz' },
  bankMessage: {
    en: 'You enter your card details on the bank’s 3-D Secure page. Turna never sees them.',
    tr: 'Kart bilgilerinizi bankanın 3D Secure sayfasında girersiniz. Turna bu bilgileri görmez.',
  },
  continueToBank: { en: 'Continue to the bank', tr: 'Banka sayfasına geç' },
  returnTitle: { en: 'Return to Turna', tr: 'Turna’ya dönün' },
  returnMessage: {
    en: 'The result of your payment is waiting in the app.',
    tr: 'Ödemenizin sonucunu uygulamada görebilirsiniz.',
  },
  closedTitle: { en: 'This payment link has closed', tr: 'Ödeme bağlantısı artık geçerli değil' },
  closedMessage: {
    en: 'Return to the app to see the result or to pay again.',
    tr: 'Sonucu görmek veya yeniden ödemek için uygulamaya dönün.',
  },
} satisfies Record<string, LocalizedText>;

export function renderBankFormPage(c: Context<AppEnv>, { actionUrl, fields }: HostedForm) {
  const t = createTranslator(texts, c.var.language);
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return renderMessagePage(c, {
    illustration: 'card',
    title: t('bankTitle'),
    message: t('bankMessage'),
    action: html`<form method="post" action="${actionUrl}">
      ${inputs}<button class="button">${t('continueToBank')}</button>
    </form>`,
    script: 'document.forms[0].submit();',
    // Browsers apply this to redirects too, and a bank may redirect to another of its hosts.
    formAction: `${new URL(actionUrl).origin} https:`,
  });
}

/** A page and not a redirect, because a browser may refuse to open an app without a tap. */
export function renderReturnPage(c: Context<AppEnv>) {
  const t = createTranslator(texts, c.var.language);
  return renderMessagePage(c, {
    illustration: 'phone',
    title: t('returnTitle'),
    message: t('returnMessage'),
    action: renderAppButton(c.var.language, APP_RETURN_PATH),
    script: `location.replace('turna://${APP_RETURN_PATH}');`,
  });
}

export function renderClosedPage(c: Context<AppEnv>) {
  const t = createTranslator(texts, c.var.language);
  return renderMessagePage(c, {
    status: 404,
    illustration: 'expired',
    title: t('closedTitle'),
    message: t('closedMessage'),
    action: renderAppButton(c.var.language, APP_RETURN_PATH),
  });
}
