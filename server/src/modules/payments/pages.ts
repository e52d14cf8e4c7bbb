import type { Context } from 'hono';
import { html } from 'hono/html';
import type { AppEnv } from '../../http/router.ts';
import { renderPage } from '../../pages/layout.ts';
import type { HostedForm } from './gateway/paymentGateway.ts';

/** Fixed, so that no request can choose where the browser goes. */
const APP_RETURN_URL = 'turna://payment-return';

const texts = {
  en: {
    bankTitle: 'Taking you to the bank',
    bankMessage: 'You will enter your card details on the bank’s secure page.',
    continueToBank: 'Continue to the bank',
    returnTitle: 'Return to Turna',
    returnMessage: 'The result of your payment is waiting in the app.',
    closedTitle: 'This payment link has closed',
    closedMessage: 'Return to the app to see the result or to pay again.',
    openApp: 'Open the app',
  },
  tr: {
    bankTitle: 'Bankaya yönlendiriliyorsunuz',
    bankMessage: 'Kart bilgilerinizi bankanın güvenli sayfasında gireceksiniz.',
    continueToBank: 'Banka sayfasına geç',
    returnTitle: 'Turna’ya dönün',
    returnMessage: 'Ödemenizin sonucunu uygulamada görebilirsiniz.',
    closedTitle: 'Bu ödeme bağlantısı kapandı',
    closedMessage: 'Sonucu görmek veya yeniden ödemek için uygulamaya dönün.',
    openApp: 'Uygulamayı aç',
  },
};

export function renderBankFormPage(c: Context<AppEnv>, { actionUrl, fields }: HostedForm) {
  const { bankTitle, bankMessage, continueToBank } = texts[c.var.language];
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return renderPage(c, {
    title: bankTitle,
    content: html`<p>${bankMessage}</p>
      <form method="post" action="${actionUrl}">
        ${inputs}<button type="submit">${continueToBank}</button>
      </form>`,
    script: 'document.forms[0].submit();',
    // Browsers apply this to redirects too, and a bank may redirect to another of its hosts.
    formAction: `${new URL(actionUrl).origin} https:`,
  });
}

function renderAppLink(message: string, label: string) {
  return html`<p>${message}</p>
    <a class="button" href="${APP_RETURN_URL}">${label}</a>`;
}

/** A page and not a redirect, because a browser may refuse to open an app without a tap. */
export function renderReturnPage(c: Context<AppEnv>) {
  const { returnTitle, returnMessage, openApp } = texts[c.var.language];
  return renderPage(c, {
    title: returnTitle,
    content: renderAppLink(returnMessage, openApp),
    script: `location.replace('${APP_RETURN_URL}');`,
  });
}

export function renderClosedPage(c: Context<AppEnv>) {
  const { closedTitle, closedMessage, openApp } = texts[c.var.language];
  return renderPage(c, {
    title: closedTitle,
    content: renderAppLink(closedMessage, openApp),
    status: 404,
  });
}
