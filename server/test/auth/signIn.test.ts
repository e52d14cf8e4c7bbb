import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { findMemberByPassword, lockVerifiedMember } from '../../src/modules/auth/credentials.ts';
import { purgeExpiredTokensJob } from '../../src/modules/auth/jobs.ts';
import { authProblems } from '../../src/modules/auth/problems.ts';
import { SIGN_IN_FAILURES_PER_IP } from '../../src/modules/auth/rateLimits.ts';
import { authTokens } from '../../src/modules/auth/tables.ts';
import { countQueries } from '../support/queries.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createRegistration,
  generateEmail,
  listStatuses,
  PASSWORD,
  registerMember,
  repeatConcurrently,
  requestResetLink,
  signIn,
  submitResetForm,
} from './support.ts';

const server = await startTestServer();

it('signs in with the registered password', async () => {
  const { id, email } = await registerMember(server);

  const { body } = await signIn(server, ` ${email.toUpperCase()} `);

  expect((await server.get('/me', { token: body.token })).body.id).toBe(id);
});

it('accepts a password whose letters are composed differently', async () => {
  const body = createRegistration({ password: 'çağdaş şifre'.normalize('NFC') });
  await server.post('/auth/register', { body });

  expect((await signIn(server, body.email, 'çağdaş şifre'.normalize('NFD'))).status).toBe(200);
});

it('answers a wrong password and an unknown address alike', async () => {
  const { email } = await registerMember(server);

  const known = await signIn(server, email, 'wrong password');
  const unknown = await signIn(server, generateEmail());

  expect(known.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
  expect(unknown.body).toEqual({ ...known.body, requestId: expect.any(String) });
});

it('runs as many queries for an unknown address as for a wrong password', async () => {
  const { email } = await registerMember(server);

  const knownCount = await countQueries(() => signIn(server, email, 'wrong password'));

  expect(await countQueries(() => signIn(server, generateEmail()))).toBe(knownCount);
});

it('checks at most 10 concurrent guesses for one account', async () => {
  const { email } = await registerMember(server);

  const responses = await repeatConcurrently(12, (index) =>
    signIn(server, email, `guess ${index}`),
  );

  expect(listStatuses(responses)).toEqual([...Array(10).fill(401), 429, 429]);
});

it('forgets earlier failures after a successful sign-in', async () => {
  const { email } = await registerMember(server);
  await repeatConcurrently(9, () => signIn(server, email, 'wrong password'));
  await signIn(server, email);

  expect((await signIn(server, email)).status).toBe(200);
});

it('counts only failures towards the limit of an IP address', async () => {
  const { email } = await registerMember(server);
  const { rateLimiter } = server.dependencies;
  await repeatConcurrently(SIGN_IN_FAILURES_PER_IP.maxCount - 1, () =>
    rateLimiter.consume(SIGN_IN_FAILURES_PER_IP, '127.0.0.1'),
  );

  expect((await signIn(server, email)).status).toBe(200);
  expect((await signIn(server, generateEmail())).status).toBe(401);
  expect((await signIn(server, generateEmail())).status).toBe(429);
});

it('refuses a sign-in whose password is reset after its verification', async () => {
  const { email } = await registerMember(server);
  const member = await findMemberByPassword(server.dependencies, email, PASSWORD);
  await submitResetForm(await requestResetLink(server, email));

  const lock = server.database.transaction((transaction) =>
    lockVerifiedMember(transaction, member!, authProblems.invalid_credentials),
  );

  await expect(lock).rejects.toThrow('invalid_credentials');
});

it('revokes only the token that signs out', async () => {
  const { email, token } = await registerMember(server);
  const otherToken = (await signIn(server, email)).body.token;

  await server.post('/auth/logout', { token });

  expect((await server.get('/me', { token })).status).toBe(401);
  expect((await server.get('/me', { token: otherToken })).status).toBe(200);
});

it('disconnects the socket of the token that signs out', async () => {
  const { token } = await registerMember(server);
  const { socket } = await connectSocket(server, token);

  await server.post('/auth/logout', { token });

  await vi.waitFor(() => expect(socket.connected).toBe(false));
});

it('purges expired tokens and keeps valid ones', async () => {
  const { id, email } = await registerMember(server);
  server.clock.advance({ days: 180 });
  const { token } = (await signIn(server, email)).body;

  await purgeExpiredTokensJob.run(server.dependencies);

  expect(await server.database.$count(authTokens, eq(authTokens.userId, id))).toBe(1);
  expect((await server.get('/me', { token })).status).toBe(200);
});
