import { createRoute, z } from '@hono/zod-openapi';
import { html } from 'hono/html';
import { problemResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { translate, type LocalizedText } from '../../i18n/language.ts';
import { renderPage } from '../../pages/layout.ts';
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

const versionText = { en: 'Version {version}', tr: 'Sürüm {version}' };

export const legalRouter = createRouter();

legalRouter.openapi(
  createRoute({
    method: 'get',
    path: '/legal/{name}',
    hide: true,
    request: { params: z.object({ name: z.enum(LEGAL_DOCUMENT_NAMES) }) },
    responses: { 200: { description: 'An HTML page.' }, ...problemResponses },
  }),
  (c) => {
    const { name } = c.req.valid('param');
    const { title, sections } = documentsByName[name];
    const parameters = { ...c.var.dependencies.config.operator, version: LEGAL_VERSIONS[name] };
    const t = (text: LocalizedText) => translate(text, c.var.language, parameters);
    return renderPage(c, {
      title: t(title),
      content: html`<p class="secondary">${t(versionText)}</p>
        ${sections.map(
          ({ heading, body }, index) =>
            html`<h2>${index + 1}. ${t(heading)}</h2>
              <p>${t(body)}</p>`,
        )}`,
    });
  },
);
