import { expect, it } from 'vitest';
import { LEGAL_DOCUMENT_NAMES, LEGAL_VERSIONS } from '../../src/modules/legal/versions.ts';
import { startTestServer } from '../support/testServer.ts';

const operator = {
  name: 'Posta <A.Ş.>',
  address: 'Ankara',
  email: 'posta@example.com',
  phone: '444',
};
const server = await startTestServer({ config: { operator } });

const cases = LEGAL_DOCUMENT_NAMES.flatMap((name) => [
  { name, language: 'en', versionLabel: 'Version' },
  { name, language: 'tr', versionLabel: 'Sürüm' },
]);

it.each(cases)(
  'serves $name in $language with its version',
  async ({ name, language, versionLabel }) => {
    const { body } = await server.get(`/legal/${name}?lang=${language}`);

    expect(body).toContain(`${versionLabel} ${LEGAL_VERSIONS[name]}`);
  },
);

it.each(cases)(
  'fills in the operator’s details as text in $name ($language)',
  async ({ name, language }) => {
    const { body } = await server.get(`/legal/${name}?lang=${language}`);

    expect(body).toContain('Posta &lt;A.Ş.&gt;');
    expect(body).not.toMatch(/\{\w+\}/);
  },
);

it('refuses an unknown document', async () => {
  expect((await server.get('/legal/constructor')).status).toBe(400);
});
