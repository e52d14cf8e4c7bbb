import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/modules/auth/tables.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createLegacyAccount,
  generateEmail,
  LEGACY_PASSWORD,
  listStatuses,
  NEW_PASSWORD,
  PASSWORD,
  registerMember,
  repeatConcurrently,
  requestResetLink,
  signIn,
  submitResetForm,
} from './support.ts';

const server = await startTestServer();

const signInWithLegacy = (body: object) => server.post('/auth/legacy', { body });

async function createLinkedAccount() {
  const credentials = await createLegacyAccount(server);
  const { token, user } = (await signInWithLegacy(credentials)).body;
  return { credentials, token, user };
}

it('creates an unverified member on the first sign-in', async () => {
  const { user } = await createLinkedAccount();

  expect(user).toMatchObject({
    name: 'Kemal Aydın',
    legacySource: 'telegram',
    emailVerified: false,
  });
});

it('opens the same member on a later sign-in', async () => {
  const { credentials, user } = await createLinkedAccount();

  expect((await signInWithLegacy(credentials)).body.user.id).toBe(user.id);
});

it('opens the linked member by e-mail with the old password', async () => {
  const { user } = await createLinkedAccount();

  expect((await signIn(server, user.email, LEGACY_PASSWORD)).body.user.id).toBe(user.id);
});

it('creates one member from concurrent first sign-ins', async () => {
  const email = generateEmail();
  const credentials = await createLegacyAccount(server, { email });

  const responses = await repeatConcurrently(3, () => signInWithLegacy(credentials));

  expect(listStatuses(responses).filter((status) => status !== 200 && status !== 409)).toEqual([]);
  expect(await server.database.$count(users, eq(users.email, email))).toBe(1);
});

it.each([{ password: 'wrong' }, { username: 'unknown' }, { legacySource: 'philately' }])(
  'refuses %j with a 401',
  async (overrides) => {
    const credentials = await createLegacyAccount(server);

    const { body } = await signInWithLegacy({ ...credentials, ...overrides });

    expect(body).toMatchObject({ status: 401, code: 'invalid_legacy_credentials' });
  },
);

it('limits failures for one username', async () => {
  const credentials = await createLegacyAccount(server);
  await repeatConcurrently(10, () => signInWithLegacy({ ...credentials, password: 'wrong' }));

  expect((await signInWithLegacy(credentials)).status).toBe(429);
});

it('disables the old password after a reset', async () => {
  const { credentials, user } = await createLinkedAccount();

  await submitResetForm(await requestResetLink(server, user.email));

  expect((await signInWithLegacy(credentials)).status).toBe(401);
  expect((await signIn(server, user.email, LEGACY_PASSWORD)).status).toBe(401);
});

it('disables the old password after a change', async () => {
  const { credentials, token } = await createLinkedAccount();

  await server.put('/me/password', {
    token,
    body: { currentPassword: LEGACY_PASSWORD, newPassword: NEW_PASSWORD },
  });

  expect((await signInWithLegacy(credentials)).status).toBe(401);
});

describe('when the e-mail belongs to a member', () => {
  async function createMemberWithLegacyAccount() {
    const { id, email } = await registerMember(server);
    return { id, credentials: await createLegacyAccount(server, { email }) };
  }

  it('asks for the member’s password', async () => {
    const { credentials } = await createMemberWithLegacyAccount();

    expect((await signInWithLegacy(credentials)).body.code).toBe('member_password_required');
  });

  it('refuses a wrong member password', async () => {
    const { credentials } = await createMemberWithLegacyAccount();

    const { body } = await signInWithLegacy({ ...credentials, memberPassword: LEGACY_PASSWORD });

    expect(body).toMatchObject({ status: 403, errors: [{ field: 'memberPassword' }] });
  });

  it('links to the member, whose password is then no longer needed', async () => {
    const { id, credentials } = await createMemberWithLegacyAccount();

    await signInWithLegacy({ ...credentials, memberPassword: PASSWORD });

    expect((await signInWithLegacy(credentials)).body.user).toMatchObject({
      id,
      legacySource: 'telegram',
    });
  });

  it('links a second old account with the password of the first', async () => {
    const { user } = await createLinkedAccount();
    const credentials = await createLegacyAccount(server, {
      email: user.email,
      legacySource: 'philately',
      password: 'pul',
    });

    const { body } = await signInWithLegacy({ ...credentials, memberPassword: LEGACY_PASSWORD });

    expect(body.user.id).toBe(user.id);
  });
});
