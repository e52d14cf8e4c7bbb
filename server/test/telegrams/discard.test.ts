import { describe, expect, it } from 'vitest';
import { payOnBankPage } from '../../dev/fakeBank/payer.ts';
import type { Telegram } from '../../src/modules/telegrams/schemas.ts';
import { createMember } from '../support/fixtures.ts';
import { getPayment, runPaymentSweeps, startPayment } from '../support/payments.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTelegramClient, toProof, toPurchase } from './support.ts';

const server = await startTestServer();
const client = await createTelegramClient(server);

function discardAsGuest(telegram: Telegram, guestProof = toProof(telegram)) {
  return server.post(`/telegrams/${telegram.id}/discard`, { body: { guestProof } });
}

function discardAsMember({ id }: Telegram, token: string) {
  return server.post(`/telegrams/${id}/discard`, { token, body: {} });
}

describe('POST /telegrams/{id}/discard', () => {
  it('deletes a guest’s unpaid telegram', async () => {
    const telegram = await client.createUnpaid();
    expect((await discardAsGuest(telegram)).status).toBe(204);
    expect(await client.reload(telegram)).toMatchObject({ code: 'telegram_not_found' });
  });

  it('removes an unpaid telegram from the member’s list', async () => {
    const { token } = await createMember(server);
    await discardAsMember(await client.createUnpaid({}, token), token);
    expect((await server.get('/telegrams', { token })).body.items).toEqual([]);
  });

  it('refuses a paid telegram', async () => {
    const telegram = await client.createPaid();
    expect((await discardAsGuest(telegram)).status).toBe(409);
    expect((await client.reload(telegram)).status).toBe('paid');
  });

  it('keeps a telegram with a pending payment as failed', async () => {
    const telegram = await client.createUnpaid();
    await startPayment(server, toPurchase(telegram));
    await discardAsGuest(telegram);
    expect((await client.reload(telegram)).status).toBe('failed');
  });

  it('refunds an approval that arrives afterwards', async () => {
    const telegram = await client.createUnpaid();
    const session = await startPayment(server, toPurchase(telegram));
    await discardAsGuest(telegram);
    await payOnBankPage(session.pageUrl, 'approved');
    await runPaymentSweeps(server);
    expect((await getPayment(server, session)).refund).toMatchObject({ status: 'completed' });
  });

  it('answers 404 to another member', async () => {
    const telegram = await client.createUnpaid({}, (await createMember(server)).token);
    const { token } = await createMember(server);
    expect((await discardAsMember(telegram, token)).status).toBe(404);
  });

  it('answers 404 to the proof of another telegram', async () => {
    const otherProof = toProof(await client.createUnpaid());
    expect((await discardAsGuest(await client.createUnpaid(), otherProof)).status).toBe(404);
  });
});
