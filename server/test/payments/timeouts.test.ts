import { describe, expect, it, vi } from 'vitest';
import { openCardPage, submitCard } from '../../dev/fakeBank/payer.ts';
import { getPayment, runPaymentSweeps, startPayment } from '../support/payments.ts';
import { PRICE_KURUS, startPaymentServer } from './paymentServer.ts';

const server = await startPaymentServer();
const { bank, clock } = server;

async function sweepAfter(minutes: number) {
  clock.advance({ minutes });
  await runPaymentSweeps(server);
}

describe('a payment without an approval', () => {
  it.each([
    [29, 'unpaid'],
    [30, 'timed_out'],
  ])('leaves its purchase, after %i minutes, %s', async (minutes, status) => {
    const purchase = await server.createPurchase();
    await startPayment(server, purchase);

    await sweepAfter(minutes);

    expect(await server.getPurchase(purchase)).toMatchObject({ status });
  });

  it('keeps an older purchase open while it is pending', async () => {
    const purchase = await server.createPurchase();
    clock.advance({ minutes: 25 });
    await startPayment(server, purchase);

    await sweepAfter(10);

    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'unpaid' });
  });

  it('is still watched after its timeout, so a late approval needs no callback', async () => {
    const session = await startPayment(server, await server.createPurchase());
    const cardForm = await openCardPage(session.pageUrl);
    await sweepAfter(30);
    bank.setFaults({ callbackCount: 0 });
    await submitCard(cardForm, 'approved');

    await sweepAfter(30);

    expect(await getPayment(server, session)).toMatchObject({ status: 'reversed' });
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it('is no longer watched after a day', async () => {
    await startPayment(server, await server.createPurchase());
    await sweepAfter(24 * 60);
    const querySpy = vi.spyOn(server.dependencies.paymentGateway, 'queryOrder');

    await sweepAfter(120);

    expect(querySpy).not.toHaveBeenCalled();
  });
});

describe('a purchase without a payment', () => {
  it.each([
    [29, 'unpaid'],
    [31, 'timed_out'],
  ])('is, after %i minutes, %s', async (minutes, status) => {
    const purchase = await server.createPurchase();

    await sweepAfter(minutes);

    expect(await server.getPurchase(purchase)).toMatchObject({ status });
  });
});

it('accepts an approval after a bank outage that outlasts the timeout', async () => {
  const purchase = await server.createPurchase();
  const session = await startPayment(server, purchase);
  bank.setFaults({ api: 'unavailable' });
  await submitCard(await openCardPage(session.pageUrl), 'approved');
  await sweepAfter(45);

  bank.setFaults({});
  await sweepAfter(1);

  expect(await server.getPurchase(purchase)).toMatchObject({ status: 'paid' });
  expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
});

it('reconciles more payments than one batch holds', async () => {
  for (let count = 0; count < 25; count += 1) {
    const { id } = await startPayment(server, await server.createPurchase());
    bank.recordSale(id, PRICE_KURUS, 'captured');
  }

  await sweepAfter(1);

  const { rows } = await server.database.execute(`select distinct status from payments`);
  expect(rows).toEqual([{ status: 'paid' }]);
});
