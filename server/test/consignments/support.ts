import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { ANKARA_ADDRESS, BERLIN_ADDRESS, ISTANBUL_ADDRESS } from '../../dev/sampleAddresses.ts';
import type { Consignment } from '../../src/modules/consignments/schemas.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { createMember, createOperatorKey } from '../support/fixtures.ts';
import { payPurchase, runPaymentSweeps } from '../support/payments.ts';
import type { TestServer } from '../support/testServer.ts';

export const PRE_ACCEPTANCE = {
  kind: 'pre_acceptance',
  sender: ANKARA_ADDRESS,
  recipient: ISTANBUL_ADDRESS,
  type: 'parcel',
  weightKg: 2,
  dims: { lengthCm: 30, widthCm: 20, heightCm: 10 },
  confirmedFee: '124.50',
};

/** Overrides for an order that is picked up the day after the test clock's start. */
export const ORDER = { kind: 'order', pickupDate: '2027-01-12', confirmedFee: '169.50' };
export const ORDER_FEE_KURUS = 16_950;

export const INTERNATIONAL = {
  recipient: BERLIN_ADDRESS,
  contentDesc: 'Çini fincan',
  declaredValue: '1250.50',
  hasNoProhibitedItems: true,
  confirmedFee: '940.00',
};

/** The calls of a new member. */
export async function createSender(server: TestServer) {
  const { id: userId, token } = await createMember(server);

  function post(overrides: object = {}, idempotencyKey = randomUUID()) {
    const body = { ...PRE_ACCEPTANCE, ...overrides };
    return server.post('/consignments', { token, body, idempotencyKey });
  }

  async function create(overrides: object = {}): Promise<Consignment> {
    const response = await post(overrides);
    expect(response).toMatchObject({ status: 201 });
    return response.body;
  }

  async function reload({ id }: Consignment): Promise<Consignment> {
    return (await server.get(`/consignments/${id}`, { token })).body;
  }

  function toPurchase({ id }: Consignment) {
    return { purchaseKind: 'consignment', purchaseId: id, token } as const;
  }

  async function createPaidOrder(overrides: object = {}): Promise<Consignment> {
    const draft = await create({ ...ORDER, ...overrides });
    await payPurchase(server, toPurchase(draft));
    return reload(draft);
  }

  function cancel({ id }: Consignment) {
    return server.post(`/consignments/${id}/cancel`, { token });
  }

  function discard({ id }: Consignment) {
    return server.delete(`/consignments/${id}`, { token });
  }

  return { userId, token, post, create, reload, toPurchase, createPaidOrder, cancel, discard };
}

/** Installs the tariff, and returns the calls of the operator's counter. */
export async function createCounter(server: TestServer) {
  await installSampleTariffs(server);
  const token = await createOperatorKey(server, 'consignments');

  function accept({ barcode, reference }: Consignment) {
    const body = { place: 'Kızılay, Ankara' };
    return server.post(`/operator/consignments/${barcode ?? reference}/accept`, { token, body });
  }

  return { token, accept };
}

export async function trackConsignment(server: TestServer, { barcode }: Consignment) {
  const { body } = await server.post('/tracking', { body: { trackingNumbers: [barcode] } });
  return body.results[0].shipment;
}

/** Runs `action`, and returns its result with the amount that the bank refunded because of it. */
export async function measureRefund<Result>(server: TestServer, action: () => Promise<Result>) {
  await runPaymentSweeps(server);
  const totalBefore = server.bank.getNetTotalKurus();
  const result = await action();
  await runPaymentSweeps(server);
  return { result, refundedKurus: totalBefore - server.bank.getNetTotalKurus() };
}
