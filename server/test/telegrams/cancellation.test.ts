import { describe, expect, it } from 'vitest';
import { createMember } from '../support/fixtures.ts';
import { runPaymentSweeps } from '../support/payments.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTelegramClient, FEE_KURUS, toProof } from './support.ts';

const server = await startTestServer();
const client = await createTelegramClient(server);

describe('POST /telegrams/{id}/cancel', () => {
  it('cancels a telegram due tomorrow and gives a refund reference', async () => {
    expect((await client.cancel(await client.createPaid())).body).toMatchObject({
      status: 'cancelled',
      canCancel: false,
      refund: { reference: expect.any(String), status: 'pending' },
    });
  });

  it('returns the fee at the bank', async () => {
    const telegram = await client.createPaid();
    await runPaymentSweeps(server);
    const totalBefore = server.bank.getNetTotalKurus();
    await client.cancel(telegram);
    await runPaymentSweeps(server);
    expect(server.bank.getNetTotalKurus()).toBe(totalBefore - FEE_KURUS);
    expect((await client.reload(telegram)).refund?.status).toBe('completed');
  });

  it('is allowed just over 2 hours before delivery', async () => {
    const telegram = await client.createPaid();
    server.clock.set('2027-01-12T14:59:59.999+03:00');
    expect((await client.reload(telegram)).canCancel).toBe(true);
    expect((await client.cancel(telegram)).status).toBe(200);
  });

  it('is refused exactly 2 hours before delivery', async () => {
    const telegram = await client.createPaid();
    server.clock.set('2027-01-12T15:00+03:00');
    expect((await client.reload(telegram)).canCancel).toBe(false);
    expect((await client.cancel(telegram)).body.code).toBe('telegram_not_cancellable');
  });

  it('is refused before payment', async () => {
    expect((await client.cancel(await client.createUnpaid())).status).toBe(409);
  });

  it('is refused after dispatch', async () => {
    const telegram = await client.createPaid();
    await client.reportStatus(telegram, { status: 'in_delivery' });
    expect((await client.cancel(telegram)).status).toBe(409);
  });

  it('gives concurrent cancellations the same refund', async () => {
    const telegram = await client.createPaid();
    const [first, second] = await Promise.all([client.cancel(telegram), client.cancel(telegram)]);
    expect([first.status, second.status]).toEqual([200, 200]);
    expect(second.body.refund.reference).toBe(first.body.refund.reference);
  });

  it('has one winner against dispatch, and refunds only if it wins', { repeats: 9 }, async () => {
    // A member's cancellation skips the guest lookup, so it reaches the row lock as early as dispatch.
    const { token } = await createMember(server);
    const telegram = await client.createPaid({}, token);
    await runPaymentSweeps(server);
    const totalBefore = server.bank.getNetTotalKurus();
    const [cancellation, dispatch] = await Promise.all([
      server.post(`/telegrams/${telegram.id}/cancel`, { token }),
      client.reportStatus(telegram, { status: 'in_delivery' }),
    ]);
    await runPaymentSweeps(server);

    const outcome = {
      responses: [cancellation.status, dispatch.status],
      status: (await client.reload(telegram)).status,
      refundedKurus: totalBefore - server.bank.getNetTotalKurus(),
    };
    expect([
      { responses: [200, 409], status: 'cancelled', refundedKurus: FEE_KURUS },
      { responses: [409, 204], status: 'in_delivery', refundedKurus: 0 },
    ]).toContainEqual(outcome);
  });
});

describe('authorization', () => {
  it('lets the member who sent it cancel without a body', async () => {
    const { token } = await createMember(server);
    const { id } = await client.createPaid({}, token);
    expect((await server.post(`/telegrams/${id}/cancel`, { token })).body.status).toBe('cancelled');
  });

  it('hides it from another member', async () => {
    const { id } = await client.createPaid({}, (await createMember(server)).token);
    const { token } = await createMember(server);
    expect((await server.post(`/telegrams/${id}/cancel`, { token })).status).toBe(404);
  });

  it('refuses a guest without a proof', async () => {
    const { id } = await client.createPaid();
    expect((await server.post(`/telegrams/${id}/cancel`)).status).toBe(404);
  });

  it('refuses the proof of another telegram', async () => {
    const otherProof = toProof(await client.createUnpaid());
    expect((await client.cancel(await client.createPaid(), otherProof)).status).toBe(404);
  });
});
