import { describe, expect, it } from 'vitest';
import { payOnBankPage } from '../../dev/fakeBank/payer.ts';
import { startPayment } from '../support/payments.ts';
import { countQueries } from '../support/queries.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createCounter,
  createSender,
  measureRefund,
  ORDER,
  ORDER_FEE_KURUS,
  trackConsignment,
} from './support.ts';

const server = await startTestServer();
const counter = await createCounter(server);
const sender = await createSender(server);

describe('GET /consignments', () => {
  it('lists only the member’s own, newest first', async () => {
    const { token, create } = await createSender(server);
    const older = await create();
    server.clock.advance({ minutes: 1 });
    const newer = await create(ORDER);
    await sender.create();
    expect((await server.get('/consignments', { token })).body.items).toEqual([newer, older]);
  });

  it('makes as many queries for three consignments as for one', async () => {
    const { token, create } = await createSender(server);
    const countListQueries = () => countQueries(() => server.get('/consignments', { token }));
    await create();
    const queryCount = await countListQueries();
    await Promise.all([create(), create()]);
    expect(await countListQueries()).toBe(queryCount);
  });
});

describe('another member’s consignment', () => {
  it.each([
    ['get', ''],
    ['get', '/label'],
    ['post', '/cancel'],
    ['delete', ''],
  ] as const)('is a 404 for %s /consignments/{id}%s', async (method, pathSuffix) => {
    const { id } = await sender.create();
    const { token } = await createSender(server);
    expect((await server[method](`/consignments/${id}${pathSuffix}`, { token })).status).toBe(404);
  });
});

describe('POST /consignments/{id}/cancel', () => {
  it.each([
    ['a pre-acceptance', {}],
    ['a draft', ORDER],
  ])('cancels %s without a refund', async (_name, overrides) => {
    const { body } = await sender.cancel(await sender.create(overrides));
    expect(body).toMatchObject({ status: 'cancelled', canCancel: false, refund: null });
  });

  it('shows in tracking', async () => {
    const consignment = await sender.create();
    await sender.cancel(consignment);
    const { events } = await trackConsignment(server, consignment);
    expect(events[0].code).toBe('PRE_ACCEPTANCE_CANCELLED');
  });

  it('refunds a paid order once, also for concurrent cancellations', async () => {
    const order = await sender.createPaidOrder();
    const { result, refundedKurus } = await measureRefund(server, () =>
      Promise.all([sender.cancel(order), sender.cancel(order)]),
    );
    expect(result[1].body.refund.reference).toBe(result[0].body.refund.reference);
    expect(refundedKurus).toBe(ORDER_FEE_KURUS);
  });

  it('returns a payment that the bank approves after the draft was cancelled', async () => {
    const draft = await sender.create(ORDER);
    const { pageUrl } = await startPayment(server, sender.toPurchase(draft));
    await sender.cancel(draft);
    const { refundedKurus } = await measureRefund(server, () => payOnBankPage(pageUrl, 'approved'));
    expect({ netKurus: refundedKurus, status: (await sender.reload(draft)).status }).toEqual({
      netKurus: 0,
      status: 'cancelled',
    });
  });

  it('is refused after acceptance', async () => {
    const consignment = await sender.create();
    await counter.accept(consignment);
    expect((await sender.cancel(consignment)).body.code).toBe('consignment_not_cancellable');
  });

  it('has one winner against acceptance, and refunds only if it wins', { repeats: 9 }, async () => {
    const order = await sender.createPaidOrder();
    const { result, refundedKurus } = await measureRefund(server, () =>
      Promise.all([counter.accept(order), sender.cancel(order)]),
    );
    expect([
      { responses: [409, 200], status: 'cancelled', refundedKurus: ORDER_FEE_KURUS },
      { responses: [200, 409], status: 'accepted', refundedKurus: 0 },
    ]).toContainEqual({
      responses: result.map(({ status }) => status),
      status: (await sender.reload(order)).status,
      refundedKurus,
    });
  });
});

describe('DELETE /consignments/{id}', () => {
  it('removes a draft from the list', async () => {
    const { token, create, discard } = await createSender(server);
    await discard(await create(ORDER));
    expect((await server.get('/consignments', { token })).body.items).toEqual([]);
  });

  it('removes a draft whose payment was declined', async () => {
    const draft = await sender.create(ORDER);
    const { pageUrl } = await startPayment(server, sender.toPurchase(draft));
    await measureRefund(server, () => payOnBankPage(pageUrl, 'declined'));
    await sender.discard(draft);
    expect(await sender.reload(draft)).toMatchObject({ code: 'not_found' });
  });

  it('leaves an order that was paid meanwhile', async () => {
    const order = await sender.createPaidOrder();
    expect((await sender.discard(order)).status).toBe(409);
    expect(await sender.reload(order)).toEqual(order);
  });

  it('keeps a draft with a pending payment as cancelled, and returns a late approval', async () => {
    const draft = await sender.create(ORDER);
    const { pageUrl } = await startPayment(server, sender.toPurchase(draft));
    await sender.discard(draft);
    const { refundedKurus } = await measureRefund(server, () => payOnBankPage(pageUrl, 'approved'));
    expect({ netKurus: refundedKurus, status: (await sender.reload(draft)).status }).toEqual({
      netKurus: 0,
      status: 'cancelled',
    });
  });
});
