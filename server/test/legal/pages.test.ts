import { expect, it } from 'vitest';
import { LANGUAGES } from '../../src/i18n/language.ts';
import { LEGAL_DOCUMENT_NAMES, LEGAL_VERSIONS } from '../../src/modules/legal/versions.ts';
import { formatDate } from '../../src/values/dates.ts';
import { startTestServer } from '../support/testServer.ts';

const operator = {
  name: 'Posta <A.Ş.>',
  address: 'Ankara',
  email: 'posta@example.com',
  phone: '444',
};
const server = await startTestServer({ config: { operator } });

const cases = LEGAL_DOCUMENT_NAMES.flatMap((name) =>
  LANGUAGES.map((language) => ({ name, language })),
);

it.each(cases)('serves $name in $language with its version', async ({ name, language }) => {
  const { body } = await server.get(`/legal/${name}?lang=${language}`);

  expect(body).toContain(formatDate(LEGAL_VERSIONS[name], language));
});

it.each(cases)(
  'fills in the operator’s details as text in $name ($language)',
  async ({ name, language }) => {
    const { body } = await server.get(`/legal/${name}?lang=${language}`);

    expect(body).toContain('Posta &lt;A.Ş.&gt;');
    expect(body).not.toMatch(/\{\w+\}/);
  },
);

it('answers an unknown document with a 404', async () => {
  expect((await server.get('/legal/constructor')).status).toBe(404);
});
