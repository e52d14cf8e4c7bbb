import type { Context } from 'hono';
import { html } from 'hono/html';
import { createRouter, type AppEnv } from '../../http/router.ts';
import { translate, type LocalizedText } from '../../i18n/language.ts';
import { renderPage } from '../../pages/layout.ts';
import { formatDate } from '../../values/dates.ts';
import { distanceSalesTerms } from './documents/distanceSalesTerms.ts';
import { privacyNotice } from './documents/privacyNotice.ts';
import { termsOfUse } from './documents/termsOfUse.ts';
import type { LegalDocument } from './legalDocument.ts';
import { LEGAL_DOCUMENT_NAMES, LEGAL_VERSIONS, type LegalDocumentName } from './versions.ts';

const documentsByName: Record<LegalDocumentName, LegalDocument> = {
  terms: termsOfUse,
  privacy: privacyNotice,
  'distance-sales': distanceSalesTerms,
};

const NO_BREAK_SPACE = '\u00A0';

const versionText = { en: 'Last updated {date}', tr: 'Son güncelleme: {date}' };

function renderDocument(c: Context<AppEnv>, name: LegalDocumentName) {
  const { dependencies, language } = c.var;
  const { title, sections } = documentsByName[name];
  const date = formatDate(LEGAL_VERSIONS[name], language);
  const { operator } = dependencies.config;
  const phone = operator.phone.replaceAll(' ', NO_BREAK_SPACE);
  const t = (text: LocalizedText) => translate(text, language, { ...operator, phone, date });
  const clauses = sections.map(
    ({ heading, body }, index) =>
      html`<section>
        <h2><span>${index + 1}</span> ${t(heading)}</h2>
        <p>${t(body)}</p>
      </section>`,
  );
  return renderPage(c, {
    title: t(title),
    content: html`<hgroup>
        <h1>${t(title)}</h1>
        <p class="secondary small">${t(versionText)}</p>
      </hgroup>
      <article class="card clauses">${clauses}</article>`,
  });
}

export const legalRouter = createRouter();

for (const name of LEGAL_DOCUMENT_NAMES) {
  legalRouter.get(`/legal/${name}`, (c) => renderDocument(c, name));
}
