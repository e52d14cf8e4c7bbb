import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { users } from '../../src/modules/auth/tables.ts';
import { LEGAL_VERSIONS } from '../../src/modules/legal/versions.ts';
import { startTestServer } from '../support/testServer.ts';
import { createRegistration, listStatuses, registerMember, repeatConcurrently } from './support.ts';

const server = await startTestServer();

const register = (overrides: object, language?: string) =>
  server.post('/auth/register', { body: createRegistration(overrides), language });

it('returns a token that opens the new member', async () => {
  const { status, body } = await register({});

  expect(status).toBe(201);
  expect((await server.get('/me', { token: body.token })).body).toEqual(body.user);
});

it('normalises the e-mail address and the phone number', async () => {
  const { body } = await register({ email: ' Ilker@Example.com ' }, 'tr');

  expect(body.user).toMatchObject({ email: 'ilker@example.com', phone: '+905321234567' });
});

it('starts with the language and theme of the phone', async () => {
  const { body } = await register({ theme: 'dark' }, 'tr');

  expect(body.user).toMatchObject({ language: 'tr', theme: 'dark' });
});

it('records the version of the accepted terms', async () => {
  const { id } = await registerMember(server);

  const [member] = await server.database.select().from(users).where(eq(users.id, id));
  expect(member?.termsVersion).toBe(LEGAL_VERSIONS.terms);
});

it.each([
  ['password', 'x'.repeat(7)],
  ['password', 'x'.repeat(129)],
  ['termsAccepted', false],
  ['email', 'ilker@'],
  ['phone', '0532'],
  ['name', 'İlker\nBcc: other@example.com'],
  ['name', 'İlker\0'],
])('refuses the %s %j', async (field, value) => {
  const { status, body } = await register({ [field]: value });

  expect(status).toBe(400);
  expect(body.errors).toMatchObject([{ field }]);
});

it('reports a taken address under the e-mail field', async () => {
  const { email } = await registerMember(server);

  const { body } = await register({ email: email.toUpperCase() });

  expect(body).toMatchObject({ status: 409, code: 'email_taken', errors: [{ field: 'email' }] });
});

it('creates one member from concurrent registrations of one address', async () => {
  const responses = await repeatConcurrently(3, () => register({ email: 'twice@example.com' }));

  expect(listStatuses(responses)).toEqual([201, 409, 409]);
});

it('forbids caching the token', async () => {
  const { headers } = await register({});

  expect(headers.get('Cache-Control')).toBe('no-store');
});
