import { randomUUID } from 'node:crypto';
import { hash as hashWithBcrypt } from '@node-rs/bcrypt';
import { beforeEach, describe, expect, it } from 'vitest';
import { importLegacyAccountsCommand } from '../src/modules/auth/legacyImport.ts';
import { createLegacyAccount, receiveVerificationCode, registerMember } from './auth/support.ts';
import { writeTemporaryFile } from './support/files.ts';
import { depositLockerParcel } from './support/lockers.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { config } = server.dependencies;

beforeEach(() => {
  config.appSecrets = ['old secret'];
});

function rotateSecret() {
  config.appSecrets = ['new secret', 'old secret'];
}

describe('after a rotation that keeps the old secret as a fallback', () => {
  it('shows the code of a waiting parcel', async () => {
    const { pickupCode, read } = await depositLockerParcel(server);

    rotateSecret();

    expect(await read()).toMatchObject({ pickupCode });
  });

  it.each(['pickupCode', 'pickupBarcode'] as const)('redeems an earlier %s', async (field) => {
    const parcel = await depositLockerParcel(server);

    rotateSecret();

    expect((await parcel.redeem({ [field]: parcel[field] })).status).toBe(200);
  });

  it('repeats a stored response', async () => {
    const { pickupCode, lockerId, redeem } = await depositLockerParcel(server);
    const idempotencyKey = randomUUID();
    const { body } = await redeem({ pickupCode }, lockerId, idempotencyKey);

    rotateSecret();

    expect((await redeem({ pickupCode }, lockerId, idempotencyKey)).body).toEqual(body);
  });

  it('accepts an earlier verification code', async () => {
    const { token } = await registerMember(server);
    const body = { code: await receiveVerificationCode(server) };

    rotateSecret();

    const { status } = await server.post('/auth/email-verification/confirm', { token, body });
    expect(status).toBe(200);
  });

  it('does not import a deleted member’s legacy account', async () => {
    const account = await createLegacyAccount(server);
    const { token } = (await server.post('/auth/legacy', { body: account })).body;
    await server.delete('/me', { token, body: { password: account.password } });
    const file = await writeTemporaryFile(
      'accounts.csv',
      `source,username,email,name,phone,passwordHash
      telegram,${account.username},kemal@example.com,Kemal,,${await hashWithBcrypt('eski', 4)}`,
    );

    rotateSecret();

    expect(await importLegacyAccountsCommand.run(server.dependencies, file)).toContain(
      'Accounts imported: 0.',
    );
  });

  it('writes new values that need only the new secret', async () => {
    rotateSecret();
    const { pickupCode, redeem } = await depositLockerParcel(server);

    config.appSecrets = ['new secret'];

    expect((await redeem({ pickupCode })).status).toBe(200);
  });
});
