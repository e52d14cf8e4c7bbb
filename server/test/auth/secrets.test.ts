import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import {
  createLegacyAccount,
  NEW_PASSWORD,
  PASSWORD,
  receiveVerificationCode,
  registerMember,
  requestResetLink,
  signIn,
  submitResetForm,
} from './support.ts';

const server = await startTestServer();

/** Every row of every table, the job queue's included, as XML. */
async function dumpDatabase(): Promise<string> {
  const { rows } = await server.database.execute<{ xml: string }>(sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '') as xml
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return rows.map(({ xml }) => xml).join('\n');
}

/** Runs every flow that handles a secret, and dumps the database while each secret is live. */
async function runAccountFlows() {
  const { email, token } = await registerMember(server);
  await server.post('/auth/password-reset', { body: { email } });
  const dumpWithQueuedJobs = await dumpDatabase();

  const code = await receiveVerificationCode(server);
  const link = await requestResetLink(server, email);
  const legacyCredentials = await createLegacyAccount(server, { password: 'old legacy secret' });
  const legacySession = await server.post('/auth/legacy', { body: legacyCredentials });
  await signIn(server, email, 'mistyped secret');
  const dumpWithLiveSecrets = await dumpDatabase();

  await server.post('/auth/email-verification/confirm', { token, body: { code } });
  await fetch(link);
  await submitResetForm(link);

  const secrets = [
    PASSWORD,
    NEW_PASSWORD,
    legacyCredentials.password,
    'mistyped secret',
    token,
    legacySession.body.token,
    new URL(link).searchParams.get('token'),
    // Six digits also occur by chance inside timestamps, ids and hashes.
    `(?<![\\w.])${code}(?!\\w)`,
  ];
  return {
    secretPattern: new RegExp(secrets.join('|')),
    dump: [dumpWithQueuedJobs, dumpWithLiveSecrets, await dumpDatabase()].join('\n'),
    email,
  };
}

it('stores no token, password or code in a row or a job payload', async () => {
  const { secretPattern, dump, email } = await runAccountFlows();

  expect(dump).toContain(email);
  expect(dump).toContain('<payload>');
  expect(secretPattern.exec(dump)?.[0]).toBeUndefined();
});

it('logs no token, password or code', async () => {
  const { secretPattern } = await runAccountFlows();

  const log = server.logLines.join('\n');
  expect(log).toContain('/reset-password');
  expect(log).not.toMatch(secretPattern);
});

it('logs no password from a malformed body', async () => {
  const { status } = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: `{"password": ${PASSWORD}}`,
  });

  expect(status).toBe(400);
  expect(server.logLines.join('\n')).not.toContain('correct');
});
