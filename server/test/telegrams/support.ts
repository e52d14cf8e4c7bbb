import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { IZMIR_ADDRESS } from '../../dev/sampleAddresses.ts';
import type { StatusReport, Telegram } from '../../src/modules/telegrams/schemas.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { createOperatorKey } from '../support/fixtures.ts';
import type { RequestOptions } from '../support/httpClient.ts';
import { payPurchase } from '../support/payments.ts';
import type { TestServer } from '../support/testServer.ts';

/** Due the day after the test clock's start, at 17:00 in Istanbul. */
export const TELEGRAM_INPUT = {
  occasion: 'congratulation',
  text: 'Wishing you a lifetime of happiness.',
  recipient: IZMIR_ADDRESS,
  senderName: 'Elif Yılmaz',
  senderPhone: '+905321234567',
  deliverOn: '2027-01-12',
  confirmedFee: '145.00',
};

export const FEE_KURUS = 14_500;

export function toProof({ reference, senderPhone }: Telegram) {
  return { reference, senderPhone };
}

export function toPurchase(telegram: Telegram) {
  return {
    purchaseKind: 'telegram',
    purchaseId: telegram.id,
    guestProof: toProof(telegram),
  } as const;
}

/** The calls of a sender and of the telegram desk. Without a `token` the sender is a guest. */
export async function createTelegramClient(server: TestServer) {
  await installSampleTariffs(server);
  const operatorKey = await createOperatorKey(server, 'telegrams');

  function post(overrides: object = {}, options: RequestOptions = {}) {
    const body = { ...TELEGRAM_INPUT, ...overrides };
    return server.post('/telegrams', { body, idempotencyKey: randomUUID(), ...options });
  }

  async function createUnpaid(overrides: object = {}, token?: string): Promise<Telegram> {
    const response = await post(overrides, { token });
    expect(response.status).toBe(201);
    return response.body;
  }

  async function createPaid(overrides: object = {}, token?: string): Promise<Telegram> {
    const telegram = await createUnpaid(overrides, token);
    await payPurchase(server, toPurchase(telegram));
    return reload(telegram);
  }

  async function reload(telegram: Telegram): Promise<Telegram> {
    return (await server.post('/telegrams/lookup', { body: toProof(telegram) })).body;
  }

  function cancel(telegram: Telegram, guestProof = toProof(telegram)) {
    return server.post(`/telegrams/${telegram.id}/cancel`, { body: { guestProof } });
  }

  function reportStatus({ id }: Telegram, body: StatusReport) {
    return server.post(`/operator/telegrams/${id}/status`, { token: operatorKey, body });
  }

  async function listQueueIds(query = ''): Promise<string[]> {
    const { body } = await server.get(`/operator/telegrams?${query}`, { token: operatorKey });
    return body.items.map(({ id }: Telegram) => id);
  }

  return { post, createUnpaid, createPaid, reload, cancel, reportStatus, listQueueIds };
}
