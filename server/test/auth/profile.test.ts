import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { legacyAccounts } from '../../src/modules/auth/tables.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createLegacyAccount,
  LEGACY_PASSWORD,
  NEW_PASSWORD,
  PASSWORD,
  registerMember,
  repeatConcurrently,
  signIn,
} from './support.ts';

const deleteMemberData = vi.fn(async () => {});
const server = await startTestServer({
  extraModules: [
    { deleteMemberData, countDeletionWarnings: async () => ({ readyParcelCount: 2 }) },
  ],
});

describe('PATCH /me', () => {
  it('changes the name, phone, language and theme', async () => {
    const { token } = await registerMember(server);
    const body = { name: 'Ayşe Öz', phone: '+4915123456789', language: 'tr', theme: 'dark' };

    await server.patch('/me', { token, body });

    expect((await server.get('/me', { token })).body).toMatchObject(body);
  });

  it('ignores the e-mail address and its verification', async () => {
    const { token, email } = await registerMember(server);

    const { body } = await server.patch('/me', {
      token,
      body: { email: 'other@example.com', emailVerified: true },
    });

    expect(body).toMatchObject({ email, emailVerified: false });
  });
});

describe('PUT /me/password', () => {
  const changePassword = (token: string, currentPassword = PASSWORD) =>
    server.put('/me/password', { token, body: { currentPassword, newPassword: NEW_PASSWORD } });

  it('replaces the password', async () => {
    const { token, email } = await registerMember(server);

    await changePassword(token);

    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('revokes every token but the caller’s', async () => {
    const { token, email } = await registerMember(server);
    const otherToken = (await signIn(server, email)).body.token;

    await changePassword(token);

    expect((await server.get('/me', { token })).status).toBe(200);
    expect((await server.get('/me', { token: otherToken })).status).toBe(401);
  });

  it('counts wrong passwords towards the account’s limit', async () => {
    const { token } = await registerMember(server);
    await repeatConcurrently(10, () => changePassword(token, 'wrong password'));

    expect((await changePassword(token)).status).toBe(429);
  });
});

describe('DELETE /me', () => {
  const deleteAccount = (token: string, password = PASSWORD) =>
    server.delete('/me', { token, body: { password } });

  it('collects the modules’ warnings beforehand', async () => {
    const { token } = await registerMember(server);

    expect((await server.get('/me/deletion-warnings', { token })).body).toEqual({
      readyParcelCount: 2,
      pendingRefundCount: 0,
    });
  });

  it('refuses a wrong password with a 403', async () => {
    const { token } = await registerMember(server);

    expect((await deleteAccount(token, 'wrong password')).body).toMatchObject({
      status: 403,
      errors: [{ field: 'password' }],
    });
  });

  it('ends the token and the password', async () => {
    const { token, email } = await registerMember(server);

    await deleteAccount(token);

    expect((await server.get('/me', { token })).status).toBe(401);
    expect((await signIn(server, email)).status).toBe(401);
  });

  it('erases the linked legacy rows', async () => {
    const credentials = await createLegacyAccount(server);
    const { token } = (await server.post('/auth/legacy', { body: credentials })).body;

    await deleteAccount(token, LEGACY_PASSWORD);

    expect(
      await server.database.$count(
        legacyAccounts,
        eq(legacyAccounts.username, credentials.username),
      ),
    ).toBe(0);
  });

  it('keeps the account if a module fails to erase its data', async () => {
    const { token } = await registerMember(server);
    deleteMemberData.mockRejectedValueOnce(new Error('Connection lost'));

    await deleteAccount(token);

    expect((await server.get('/me', { token })).status).toBe(200);
  });

  it('drops mail that was queued for the account', async () => {
    const { token } = await registerMember(server);

    await deleteAccount(token);
    await server.runDueJobs();

    expect(server.sentMail).toEqual([]);
  });
});
