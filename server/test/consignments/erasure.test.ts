import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { ISTANBUL_ADDRESS } from '../../dev/sampleAddresses.ts';
import { hashPassword } from '../../src/modules/auth/passwordHashing.ts';
import { users } from '../../src/modules/auth/tables.ts';
import type { Consignment } from '../../src/modules/consignments/schemas.ts';
import { consignments } from '../../src/modules/consignments/tables.ts';
import { ERASED_ADDRESS } from '../../src/modules/postalCodes/addressSchemas.ts';
import { startTestServer } from '../support/testServer.ts';
import { createCounter, createSender, INTERNATIONAL, ORDER, trackConsignment } from './support.ts';

const server = await startTestServer();
const counter = await createCounter(server);

const password = 'correct horse battery';
const passwordHash = await hashPassword(password);
const ERASED_ROW = {
  userId: null,
  sender: ERASED_ADDRESS,
  recipient: ERASED_ADDRESS,
  contentDesc: '',
};

async function findRow({ id }: Consignment) {
  return (await server.database.select().from(consignments).where(eq(consignments.id, id)))[0];
}

async function deleteAccount({ userId, token }: { userId: string; token: string }) {
  await server.database.update(users).set({ passwordHash }).where(eq(users.id, userId));
  expect((await server.delete('/me', { token, body: { password } })).status).toBe(204);
}

describe('account deletion', () => {
  it.each([
    ['a pre-acceptance', {}],
    ['a draft', ORDER],
  ])('deletes %s', async (_name, overrides) => {
    const sender = await createSender(server);
    const consignment = await sender.create(overrides);
    await deleteAccount(sender);
    expect(await findRow(consignment)).toBeUndefined();
  });

  it('shows a deleted pre-acceptance as cancelled in tracking', async () => {
    const sender = await createSender(server);
    const consignment = await sender.create();
    await deleteAccount(sender);
    const { events } = await trackConsignment(server, consignment);
    expect(events[0].code).toBe('PRE_ACCEPTANCE_CANCELLED');
  });

  it('erases an accepted consignment and keeps its fee', async () => {
    const sender = await createSender(server);
    const consignment = await sender.create(INTERNATIONAL);
    await counter.accept(consignment);
    await deleteAccount(sender);
    expect(await findRow(consignment)).toMatchObject({ ...ERASED_ROW, feeKurus: 94_000 });
  });

  it('gives the courier a paid order’s addresses, and erases them on acceptance', async () => {
    const sender = await createSender(server);
    const order = await sender.createPaidOrder();
    await deleteAccount(sender);
    expect((await counter.accept(order)).body.recipient).toEqual(ISTANBUL_ADDRESS);
    expect(await findRow(order)).toMatchObject(ERASED_ROW);
  });
});
