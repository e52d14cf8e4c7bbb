import { randomUUID } from 'node:crypto';
import { hash as hashWithBcrypt } from '@node-rs/bcrypt';
import { legacyAccounts } from '../../src/modules/auth/tables.ts';
import type { TestServer } from '../support/testServer.ts';

export const PASSWORD = 'correct horse';
export const NEW_PASSWORD = 'battery staple';
export const LEGACY_PASSWORD = 'eski';

export const generateEmail = () => `${randomUUID()}@example.com`;

export function createRegistration(overrides: object = {}) {
  return {
    name: 'İlker Şahin',
    email: generateEmail(),
    phone: '0532 123 45 67',
    password: PASSWORD,
    termsAccepted: true,
    ...overrides,
  };
}

export async function registerMember(server: TestServer, language = 'en') {
  const { body } = await server.post('/auth/register', { body: createRegistration(), language });
  return { id: String(body.user.id), email: String(body.user.email), token: String(body.token) };
}

export function signIn(server: TestServer, email: string, password = PASSWORD) {
  return server.post('/auth/login', { body: { email, password } });
}

/** Imports a legacy account and returns the body that signs in to it. */
export async function createLegacyAccount(
  { database }: TestServer,
  {
    email = generateEmail(),
    legacySource = 'telegram' as 'telegram' | 'philately',
    password = LEGACY_PASSWORD,
  } = {},
) {
  const username = randomUUID();
  const passwordHash = await hashWithBcrypt(password, 4);
  await database.insert(legacyAccounts).values({
    source: legacySource,
    username,
    email,
    name: 'Kemal Aydın',
    phone: '',
    passwordHash,
  });
  return { legacySource, username, password };
}

export async function receiveVerificationCode(server: TestServer) {
  await server.runDueJobs();
  return String(server.sentMail.findLast((mail) => mail.code)?.code);
}

export async function requestResetLink(server: TestServer, email: string) {
  await server.post('/auth/password-reset', { body: { email } });
  await server.runDueJobs();
  return String(server.sentMail.findLast((mail) => mail.action)?.action?.url);
}

export function submitResetForm(link: string, password = NEW_PASSWORD, confirmation = password) {
  return fetch(link, { method: 'POST', body: new URLSearchParams({ password, confirmation }) });
}

export function repeatConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export function listStatuses(responses: { status: number }[]) {
  return responses.map(({ status }) => status).sort();
}
