import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/modules/auth/tables.ts';
import { purgeUnpaidTelegramsJob } from '../../src/modules/telegrams/erasure.ts';
import { telegramsModule } from '../../src/modules/telegrams/index.ts';
import type { Telegram } from '../../src/modules/telegrams/schemas.ts';
import { telegrams } from '../../src/modules/telegrams/tables.ts';
import { createMember } from '../support/fixtures.ts';
import { declinePurchase } from '../support/payments.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTelegramClient, FEE_KURUS, TELEGRAM_INPUT, toPurchase } from './support.ts';

const server = await startTestServer();
const client = await createTelegramClient(server);

const ERASED_ROW = {
  userId: null,
  senderName: '',
  senderPhone: '',
  text: '',
  recipient: { name: '', phone: '', line: '' },
  feeKurus: FEE_KURUS,
  paymentRef: expect.any(String),
};

async function findRow({ id }: Telegram) {
  return (await server.database.select().from(telegrams).where(eq(telegrams.id, id)))[0];
}

function deleteMember(userId: string) {
  return server.database.transaction(async (transaction) => {
    await telegramsModule.deleteMemberData?.(server.dependencies, transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}

describe('account deletion', () => {
  it('deletes an unpaid telegram', async () => {
    const member = await createMember(server);
    const telegram = await client.createUnpaid({}, member.token);
    await deleteMember(member.id);
    expect(await findRow(telegram)).toBeUndefined();
  });

  it('erases a final telegram and keeps its payment details', async () => {
    const member = await createMember(server);
    const telegram = await client.createPaid({}, member.token);
    await client.cancel(telegram);
    await deleteMember(member.id);
    expect(await findRow(telegram)).toMatchObject(ERASED_ROW);
  });

  it('keeps a telegram that is still to be delivered', async () => {
    const member = await createMember(server);
    const telegram = await client.createPaid({}, member.token);
    await deleteMember(member.id);
    await client.reportStatus(telegram, { status: 'in_delivery' });
    expect(await findRow(telegram)).toMatchObject({ userId: null, text: TELEGRAM_INPUT.text });
  });

  it('erases that telegram once it is delivered', async () => {
    const member = await createMember(server);
    const telegram = await client.createPaid({}, member.token);
    await deleteMember(member.id);
    await client.reportStatus(telegram, { status: 'in_delivery' });
    await client.reportStatus(telegram, { status: 'delivered' });
    expect(await findRow(telegram)).toMatchObject(ERASED_ROW);
  });
});

describe('purgeUnpaidTelegramsJob', () => {
  it.each([
    ['keeps', { days: 30 }, true],
    ['deletes', { days: 30, seconds: 1 }, false],
  ])('%s a declined telegram after %o', async (_name, duration, isKept) => {
    const telegram = await client.createUnpaid();
    await declinePurchase(server, toPurchase(telegram));
    server.clock.advance(duration);
    await purgeUnpaidTelegramsJob.run(server.dependencies);
    expect((await findRow(telegram)) !== undefined).toBe(isKept);
  });

  it('keeps a paid telegram whose delivery failed', async () => {
    const telegram = await client.createPaid();
    await client.reportStatus(telegram, { status: 'failed', reason: 'refused' });
    server.clock.advance({ days: 31 });
    await purgeUnpaidTelegramsJob.run(server.dependencies);
    expect(await findRow(telegram)).toBeDefined();
  });
});
