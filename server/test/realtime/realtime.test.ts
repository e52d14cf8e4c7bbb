import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import type { Transaction } from '../../src/database/client.ts';
import { issueAuthToken } from '../../src/modules/auth/authTokens.ts';
import { recordShipments } from '../../src/modules/tracking/ingestion.ts';
import { publishRealtime } from '../../src/realtime/publish.ts';
import { hashToken } from '../../src/values/secrets.ts';
import { createMember, createShipment, generateTrackingNo } from '../support/fixtures.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { databaseUrl } = server.dependencies.config;
const secondServer = await startTestServer({ config: { databaseUrl } });

const POLL_OPTIONS = { timeout: 10_000 };

async function connectSubscriber(trackingNumbers: string[], token?: string) {
  const client = await connectSocket(secondServer, token);
  await client.socket.emitWithAck('shipment:subscribe', trackingNumbers);
  const listUpdatedNumbers = () => client.events.map(([, update]) => update.trackingNo);
  return { ...client, listUpdatedNumbers };
}

function recordAccepted(transaction: Transaction, trackingNumbers: string[]) {
  const events = [{ time: server.clock.now(), code: 'EMA', place: 'Ankara' }];
  const reports = trackingNumbers.map((trackingNo) => ({ trackingNo, events }));
  return recordShipments(transaction, reports, server.clock.now());
}

// Messages arrive in commit order, so a test shows that one was not sent by awaiting a later one.

describe('shipment:update', () => {
  it('reaches a guest on another instance', async () => {
    const trackingNo = generateTrackingNo();
    const { events } = await connectSubscriber([trackingNo]);

    await createShipment(server, { trackingNo });

    const update = { trackingNo, status: 'accepted', lastUpdate: server.clock.now().toISOString() };
    await expect.poll(() => events, POLL_OPTIONS).toEqual([['shipment:update', update]]);
  });

  it('follows the latest subscription list only', async () => {
    const [oldNo, newNo] = [generateTrackingNo(), generateTrackingNo()];
    const { socket, listUpdatedNumbers } = await connectSubscriber([oldNo]);
    await socket.emitWithAck('shipment:subscribe', [newNo]);

    await createShipment(server, { trackingNo: oldNo });
    await createShipment(server, { trackingNo: newNo });

    await expect.poll(listUpdatedNumbers, POLL_OPTIONS).toEqual([newNo]);
  });

  it('is not sent for a transaction that rolls back', async () => {
    const [rolledBackNo, committedNo] = [generateTrackingNo(), generateTrackingNo()];
    const { listUpdatedNumbers } = await connectSubscriber([rolledBackNo, committedNo]);

    const rollback = server.database.transaction(async (transaction) => {
      await recordAccepted(transaction, [rolledBackNo]);
      transaction.rollback();
    });
    await expect(rollback).rejects.toThrow('Rollback');
    await createShipment(server, { trackingNo: committedNo });

    await expect.poll(listUpdatedNumbers, POLL_OPTIONS).toEqual([committedNo]);
  });

  it('covers a batch that exceeds one notification', async () => {
    const numbers = Array.from({ length: 1000 }, generateTrackingNo);
    const followedNumbers = numbers.filter((_, index) => index % 7 === 0);
    const { listUpdatedNumbers } = await connectSubscriber(followedNumbers);

    await server.database.transaction((transaction) => recordAccepted(transaction, numbers));

    await expect
      .poll(() => listUpdatedNumbers().sort(), POLL_OPTIONS)
      .toEqual(followedNumbers.sort());
  });
});

describe('shipment:subscribe', () => {
  it.each([[Array.from({ length: 151 }, generateTrackingNo)], ['KP04821937465'], [[1]]])(
    'refuses invalid list %#',
    async (list) => {
      const { socket } = await connectSocket(server);

      const acknowledgement = await socket.emitWithAck('shipment:subscribe', list);

      expect(acknowledgement).toEqual({ ok: false, maxCount: 150 });
    },
  );
});

describe('member sockets', () => {
  it('refuses an unknown token', async () => {
    await expect(connectSocket(server, 'unknown-token')).rejects.toThrow('unauthenticated');
  });

  it('sends locker:update to its owner only', async () => {
    const [owner, other] = [await createMember(server), await createMember(server)];
    const { events } = await connectSocket(secondServer, owner.token);
    const update = { trackingNo: generateTrackingNo(), status: 'ready' };

    await publishRealtime(server.database, [
      { type: 'locker:update', userId: other.id, update: { ...update, status: 'on_way' } },
      { type: 'locker:update', userId: owner.id, update },
    ]);

    await expect.poll(() => events, POLL_OPTIONS).toEqual([['locker:update', update]]);
  });

  it("disconnects a revoked token's socket on another instance", async () => {
    const { token } = await createMember(server);
    const { socket } = await connectSocket(secondServer, token);

    await publishRealtime(server.database, [
      { type: 'disconnectToken', tokenHash: hashToken(token) },
    ]);

    await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
  });

  it("disconnects a member's sockets except the named token's", async () => {
    const { id, token } = await createMember(server);
    const otherToken = await issueAuthToken(server.database, id, server.clock.now());
    const kept = await connectSocket(secondServer, token);
    const revoked = await connectSocket(secondServer, otherToken);

    await publishRealtime(server.database, [
      { type: 'disconnectMember', userId: id, exceptTokenHash: hashToken(token) },
    ]);

    await expect.poll(() => revoked.socket.connected, POLL_OPTIONS).toBe(false);
    expect(await kept.socket.emitWithAck('shipment:subscribe', [])).toEqual({ ok: true });
  });
});

describe('an update from just before a socket joins', () => {
  async function createDeliveredShipment() {
    const trackingNo = generateTrackingNo();
    const { listUpdatedNumbers } = await connectSubscriber([trackingNo]);
    await createShipment(server, { trackingNo });
    await expect.poll(listUpdatedNumbers, POLL_OPTIONS).toEqual([trackingNo]);
    return trackingNo;
  }

  it('is replayed to a new subscriber', async () => {
    const trackingNo = await createDeliveredShipment();

    const { listUpdatedNumbers } = await connectSubscriber([trackingNo]);

    expect(listUpdatedNumbers()).toEqual([trackingNo]);
  });

  it('is not replayed again when the subscription list grows', async () => {
    const trackingNo = await createDeliveredShipment();
    const { socket, listUpdatedNumbers } = await connectSubscriber([trackingNo]);

    await socket.emitWithAck('shipment:subscribe', [trackingNo, generateTrackingNo()]);

    expect(listUpdatedNumbers()).toEqual([trackingNo]);
  });

  it("is replayed to the locker parcel's owner only", async () => {
    const [owner, other] = [await createMember(server), await createMember(server)];
    const update = { trackingNo: generateTrackingNo(), status: 'ready' };
    await publishRealtime(server.database, [{ type: 'locker:update', userId: owner.id, update }]);
    await createDeliveredShipment();

    const ownerClient = await connectSubscriber([], owner.token);
    const otherClient = await connectSubscriber([], other.token);

    expect([ownerClient.events, otherClient.events]).toEqual([[['locker:update', update]], []]);
  });
});

describe('after the listener loses its connection', () => {
  it('makes clients reconnect, and delivers updates again', async () => {
    const trackingNo = generateTrackingNo();
    const { socket, listUpdatedNumbers } = await connectSubscriber([]);
    const reconnection = new Promise<void>((resolve) => socket.once('connect', resolve));

    await server.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    await reconnection;
    await socket.emitWithAck('shipment:subscribe', [trackingNo]);
    await createShipment(server, { trackingNo });

    await expect.poll(listUpdatedNumbers, POLL_OPTIONS).toEqual([trackingNo]);
  });
});
