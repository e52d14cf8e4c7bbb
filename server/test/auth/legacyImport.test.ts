import { hash as hashWithBcrypt } from '@node-rs/bcrypt';
import { expect, it } from 'vitest';
import { importLegacyAccountsCommand } from '../../src/modules/auth/legacyImport.ts';
import { writeTemporaryFile } from '../support/files.ts';
import { startTestServer } from '../support/testServer.ts';
import { LEGACY_PASSWORD, NEW_PASSWORD } from './support.ts';

const server = await startTestServer();
const hash = await hashWithBcrypt(LEGACY_PASSWORD, 4);

const HEADER = 'source,username,email,name,phone,passwordHash';

const createRow = (username: string, passwordHash = hash) =>
  `telegram,${username},${username}@example.com,Kemal Aydın,0533 123 45 67,${passwordHash}`;

async function importLines(...lines: string[]) {
  const file = await writeTemporaryFile('accounts.csv', lines.join('\r\n'));
  return importLegacyAccountsCommand.run(server.dependencies, file);
}

const signInAs = (username: string, password = LEGACY_PASSWORD) =>
  server.post('/auth/legacy', { body: { legacySource: 'telegram', username, password } });

it('imports a file saved by Turkish Excel', async () => {
  await importLines(
    '\uFEFFSOURCE;USERNAME;E-MAİL;NAME;PHONE;PASSWORD HASH',
    ';;;;;',
    `TELEGRAM;IŞIK;Isik@Example.com;Işık Öz;5331234567;${hash}`,
  );

  expect((await signInAs('ışık')).body.user).toMatchObject({
    email: 'isik@example.com',
    name: 'Işık Öz',
    phone: '+905331234567',
  });
});

it('accepts an account without a phone number', async () => {
  await importLines(HEADER, `telegram,nophone,nophone@example.com,Kemal Aydın,,${hash}`);

  expect((await signInAs('nophone')).body.user.phone).toBe('');
});

it.each(['plain password', hash.replace('$04$', '$20$')])(
  'imports nothing and names the cell when a hash is %j',
  async (invalidHash) => {
    const result = importLines(HEADER, createRow('valid'), createRow('invalid', invalidHash));

    await expect(result).rejects.toThrow('Row 3, column passwordHash');
    expect((await signInAs('valid')).status).toBe(401);
  },
);

it('refuses a repeated username', async () => {
  await expect(importLines(HEADER, createRow('twice'), createRow('TWICE'))).rejects.toThrow(
    'Repeats row 2',
  );
});

it('updates an account that is not linked yet', async () => {
  await importLines(HEADER, createRow('updated'));

  await importLines(HEADER, createRow('updated', await hashWithBcrypt('yeni', 4)));

  expect((await signInAs('updated', 'yeni')).status).toBe(200);
});

it('does not restore a password that the member has replaced', async () => {
  await importLines(HEADER, createRow('linked'));
  const { token } = (await signInAs('linked')).body;
  await server.put('/me/password', {
    token,
    body: { currentPassword: LEGACY_PASSWORD, newPassword: NEW_PASSWORD },
  });

  const summary = await importLines(HEADER, createRow('linked'));

  expect(summary).toBe('Accounts imported: 0. Skipped as linked or deleted: 1.');
  expect((await signInAs('linked')).status).toBe(401);
});

it('does not restore the account of a deleted member', async () => {
  await importLines(HEADER, createRow('deleted'));
  const { token } = (await signInAs('deleted')).body;
  await server.delete('/me', { token, body: { password: LEGACY_PASSWORD } });

  const summary = await importLines(HEADER, createRow('deleted'), createRow('other'));

  expect(summary).toBe('Accounts imported: 1. Skipped as linked or deleted: 1.');
  expect((await signInAs('deleted')).status).toBe(401);
});
