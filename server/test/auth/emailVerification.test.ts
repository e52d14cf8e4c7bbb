import { expect, it, vi } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import {
  listStatuses,
  receiveVerificationCode,
  registerMember,
  repeatConcurrently,
} from './support.ts';

const server = await startTestServer();

const WRONG_CODE = 'xxxxxx';

const confirmCode = (token: string, code: string) =>
  server.post('/auth/email-verification/confirm', { token, body: { code } });
const resendCode = (token: string) => server.post('/auth/email-verification', { token });

it('mails a 6-digit code in the member’s language', async () => {
  const { email } = await registerMember(server, 'tr');

  await server.runDueJobs();

  expect(server.sentMail).toMatchObject([
    { to: email, subject: 'E-posta adresinizi doğrulayın', code: expect.stringMatching(/^\d{6}$/) },
  ]);
});

it('verifies the address with the mailed code', async () => {
  const { token } = await registerMember(server);

  await confirmCode(token, await receiveVerificationCode(server));

  expect((await server.get('/me', { token })).body.emailVerified).toBe(true);
});

it('names the remaining attempts after a wrong code', async () => {
  const { token } = await registerMember(server);
  await server.runDueJobs();

  expect((await confirmCode(token, WRONG_CODE)).body.detail).toContain('Attempts left: 4');
});

it('refuses the right code after 5 concurrent wrong ones', async () => {
  const { token } = await registerMember(server);
  const code = await receiveVerificationCode(server);
  await repeatConcurrently(5, () => confirmCode(token, WRONG_CODE));

  expect((await confirmCode(token, code)).body.code).toBe('verification_code_expired');
});

it('refuses a code after 24 hours', async () => {
  const { token } = await registerMember(server);
  const code = await receiveVerificationCode(server);
  server.clock.advance({ hours: 24 });

  expect((await confirmCode(token, code)).body.code).toBe('verification_code_expired');
});

it('gives a resent code new attempts', async () => {
  const { token } = await registerMember(server);
  await server.runDueJobs();
  await repeatConcurrently(5, () => confirmCode(token, WRONG_CODE));

  await resendCode(token);

  expect((await confirmCode(token, await receiveVerificationCode(server))).status).toBe(200);
});

it('limits resends to 5', async () => {
  const { token } = await registerMember(server);

  const responses = await repeatConcurrently(6, () => resendCode(token));

  expect(listStatuses(responses)).toEqual([...Array(5).fill(204), 429]);
});

it('mails a working code when the first delivery fails', async () => {
  const { token } = await registerMember(server);
  vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(new Error('SMTP timeout'));
  await expect(server.runDueJobs()).rejects.toThrow('SMTP timeout');

  expect((await confirmCode(token, await receiveVerificationCode(server))).status).toBe(200);
});
