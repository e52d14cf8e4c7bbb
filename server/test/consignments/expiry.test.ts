import { describe, expect, it } from 'vitest';
import { expireConsignmentsJob } from '../../src/modules/consignments/expiry.ts';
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

const JUST_BEFORE_30_DAYS = '2027-02-10T09:59:59.999+03:00';
const AT_30_DAYS = '2027-02-10T10:00:00+03:00';

function runExpiryAt(time: string) {
  server.clock.set(time);
  return expireConsignmentsJob.run(server.dependencies);
}

describe('expireConsignmentsJob', () => {
  it.each([
    [JUST_BEFORE_30_DAYS, 'submitted'],
    [AT_30_DAYS, 'expired'],
  ])('at %s leaves a pre-acceptance %s', async (time, expectedStatus) => {
    const consignment = await sender.create();
    await runExpiryAt(time);
    expect((await sender.reload(consignment)).status).toBe(expectedStatus);
  });

  it('shows in tracking', async () => {
    const consignment = await sender.create();
    await runExpiryAt(AT_30_DAYS);
    const { events } = await trackConsignment(server, consignment);
    expect(events[0].code).toBe('PRE_ACCEPTANCE_EXPIRED');
  });

  it('refunds a paid order once, also when two runs overlap', async () => {
    await sender.createPaidOrder();
    const { refundedKurus } = await measureRefund(server, () =>
      Promise.all([runExpiryAt(AT_30_DAYS), runExpiryAt(AT_30_DAYS)]),
    );
    expect(refundedKurus).toBe(ORDER_FEE_KURUS);
  });

  it('leaves an accepted consignment alone', async () => {
    const consignment = await sender.create();
    await counter.accept(consignment);
    await runExpiryAt(AT_30_DAYS);
    expect((await sender.reload(consignment)).status).toBe('accepted');
  });

  it('expires a draft when its pickup day begins', async () => {
    const draft = await sender.create(ORDER);
    await runExpiryAt('2027-01-12T00:00+03:00');
    expect((await sender.reload(draft)).status).toBe('expired');
  });
});

describe('acceptance before the job has run', () => {
  it.each([
    [JUST_BEFORE_30_DAYS, { status: 'accepted' }],
    [AT_30_DAYS, { code: 'consignment_expired' }],
  ])('at %s answers %o', async (time, expectedBody) => {
    const consignment = await sender.create();
    server.clock.set(time);
    expect((await counter.accept(consignment)).body).toMatchObject(expectedBody);
  });
});
