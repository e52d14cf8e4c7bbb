import { expect, it, vi } from 'vitest';
import { countQueries } from '../support/queries.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  generateEmail,
  listStatuses,
  NEW_PASSWORD,
  registerMember,
  repeatConcurrently,
  requestResetLink,
  signIn,
  submitResetForm,
} from './support.ts';

const server = await startTestServer();

const requestReset = (email: string) => server.post('/auth/password-reset', { body: { email } });

async function registerAndRequestLink(language?: string) {
  const member = await registerMember(server, language);
  return { ...member, link: await requestResetLink(server, member.email) };
}

it('accepts an unknown address and mails nothing', async () => {
  const { status } = await requestReset(generateEmail());
  await server.runDueJobs();

  expect(status).toBe(204);
  expect(server.sentMail).toEqual([]);
});

it('runs as many queries for an unknown address as for a known one', async () => {
  const { email } = await registerMember(server);

  const knownCount = await countQueries(() => requestReset(email));

  expect(await countQueries(() => requestReset(generateEmail()))).toBe(knownCount);
});

it('limits requests for one address to 5', async () => {
  const email = generateEmail();

  const responses = await repeatConcurrently(6, () => requestReset(email));

  expect(listStatuses(responses)).toEqual([...Array(5).fill(204), 429]);
});

it('opens the page in the member’s language', async () => {
  const { link } = await registerAndRequestLink('tr');

  expect(await (await fetch(link)).text()).toContain('Yeni şifrenizi belirleyin');
});

it('replaces the password', async () => {
  const { email, link } = await registerAndRequestLink();

  await submitResetForm(link);

  expect((await signIn(server, email)).status).toBe(401);
  expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
});

it('revokes the member’s tokens and sockets', async () => {
  const { token, link } = await registerAndRequestLink();
  const { socket } = await connectSocket(server, token);

  await submitResetForm(link);

  expect((await server.get('/me', { token })).status).toBe(401);
  await vi.waitFor(() => expect(socket.connected).toBe(false));
});

it('verifies the address', async () => {
  const { email, link } = await registerAndRequestLink();

  await submitResetForm(link);

  expect((await signIn(server, email, NEW_PASSWORD)).body.user.emailVerified).toBe(true);
});

it('lifts the account’s sign-in limit', async () => {
  const { email, link } = await registerAndRequestLink();
  await repeatConcurrently(11, () => signIn(server, email, 'wrong password'));

  await submitResetForm(link);

  expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
});

it('accepts one of several concurrent uses of a link', async () => {
  const { link } = await registerAndRequestLink();

  const responses = await repeatConcurrently(3, () => submitResetForm(link));

  expect(listStatuses(responses)).toEqual([200, 410, 410]);
});

it('invalidates the member’s other links', async () => {
  const { email, link } = await registerAndRequestLink();

  await submitResetForm(await requestResetLink(server, email));

  expect((await fetch(link)).status).toBe(410);
});

it('expires a link after an hour', async () => {
  const { link } = await registerAndRequestLink();
  server.clock.advance({ hours: 1 });

  expect((await submitResetForm(link)).status).toBe(410);
});

it.each([
  ['short', 'short', 'Use 8 to 128 characters.'],
  [NEW_PASSWORD, 'something else', 'The passwords don’t match.'],
])('keeps the link valid after refusing %j and %j', async (password, confirmation, message) => {
  const { link } = await registerAndRequestLink();

  expect(await (await submitResetForm(link, password, confirmation)).text()).toContain(message);
  expect((await submitResetForm(link)).status).toBe(200);
});

it('shows the expired page for a link that lost its token', async () => {
  expect((await server.get('/reset-password')).status).toBe(410);
});
