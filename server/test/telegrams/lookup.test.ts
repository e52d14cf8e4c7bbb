import { describe, expect, it } from 'vitest';
import { FAILURES_PER_IP, FAILURES_PER_REFERENCE } from '../../src/modules/telegrams/lookup.ts';
import { createMember } from '../support/fixtures.ts';
import { countQueries } from '../support/queries.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTelegramClient, toProof } from './support.ts';

const server = await startTestServer();
const client = await createTelegramClient(server);

const WRONG_PHONE = '+905329999999';
const lookUp = (body: object) => server.post('/telegrams/lookup', { body });

async function repeatLookup(count: number, createBody: (index: number) => object) {
  for (let index = 0; index < count; index += 1) await lookUp(createBody(index));
}

describe('POST /telegrams/lookup', () => {
  it('accepts the reference and the phone as people type them', async () => {
    const { id, reference } = await client.createUnpaid();
    const typedReference = ` ${reference.slice(0, 6)} ${reference.slice(6)}`.toLowerCase();
    const { body } = await lookUp({ reference: typedReference, senderPhone: '0532 123 45 67' });
    expect(body.id).toBe(id);
  });

  it('answers a wrong phone and an unknown reference alike', async () => {
    const proof = toProof(await client.createUnpaid());
    const wrongPhone = await lookUp({ ...proof, senderPhone: WRONG_PHONE });
    const unknownReference = await lookUp({ ...proof, reference: 'TGAAAAAAAAAA' });
    expect(wrongPhone.status).toBe(404);
    expect(unknownReference.body).toEqual({ ...wrongPhone.body, requestId: expect.any(String) });
  });

  it('limits failures per reference', async () => {
    const proof = toProof(await client.createUnpaid());
    await repeatLookup(FAILURES_PER_REFERENCE.maxCount, () => ({
      ...proof,
      senderPhone: WRONG_PHONE,
    }));
    expect((await lookUp(proof)).status).toBe(429);
  });

  it('limits failures per IP address', async () => {
    const createBody = (index: number) => ({ reference: `TG${index}`, senderPhone: WRONG_PHONE });
    await repeatLookup(FAILURES_PER_IP.maxCount, createBody);
    expect((await lookUp(createBody(FAILURES_PER_IP.maxCount))).status).toBe(429);
  });

  it('does not count successful lookups', async () => {
    const proof = toProof(await client.createUnpaid());
    await repeatLookup(FAILURES_PER_REFERENCE.maxCount + 1, () => proof);
    expect((await lookUp(proof)).status).toBe(200);
  });

  it('shares its limit with cancellation', async () => {
    const telegram = await client.createPaid();
    await repeatLookup(FAILURES_PER_REFERENCE.maxCount, () => ({
      ...toProof(telegram),
      senderPhone: WRONG_PHONE,
    }));
    expect((await client.cancel(telegram)).status).toBe(429);
  });
});

describe('a member’s telegrams', () => {
  it('are listed newest first, page by page, without anyone else’s', async () => {
    const { token } = await createMember(server);
    const older = await client.createUnpaid({}, token);
    server.clock.advance({ minutes: 1 });
    const newer = await client.createUnpaid({}, token);
    await client.createUnpaid();

    const { body: firstPage } = await server.get('/telegrams?limit=1', { token });
    const { body: secondPage } = await server.get(`/telegrams?cursor=${firstPage.nextCursor}`, {
      token,
    });
    expect([...firstPage.items, ...secondPage.items]).toEqual([newer, older]);
  });

  it('take the same number of queries for any page size', async () => {
    const { token } = await createMember(server);
    await client.createUnpaid({}, token);
    const queryCount = await countQueries(() => server.get('/telegrams', { token }));
    await client.cancel(await client.createPaid({}, token));
    expect(await countQueries(() => server.get('/telegrams', { token }))).toBe(queryCount);
  });

  it('can be read by id', async () => {
    const { token } = await createMember(server);
    const telegram = await client.createUnpaid({}, token);
    expect((await server.get(`/telegrams/${telegram.id}`, { token })).body).toEqual(telegram);
  });

  it('are hidden from another member', async () => {
    const { id } = await client.createUnpaid({}, (await createMember(server)).token);
    const { token } = await createMember(server);
    expect((await server.get(`/telegrams/${id}`, { token })).status).toBe(404);
  });
});
