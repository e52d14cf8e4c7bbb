import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { depositLockerParcel } from '../support/lockers.ts';
import { createServicePoint } from '../support/servicePoints.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function depositThrottledParcel() {
  const parcel = await depositLockerParcel(server);
  for (let count = 0; count < 10; count++) await parcel.redeem({ pickupCode: 'wrong' });
  return parcel;
}

describe('redemption', () => {
  it.each(['pickupCode', 'pickupBarcode'] as const)('collects the parcel by %s', async (field) => {
    const parcel = await depositLockerParcel(server);

    await parcel.redeem({ [field]: parcel[field] });

    expect(await parcel.read()).toMatchObject({ status: 'collected', pickupCode: null });
  });

  it('tracks the shipment as delivered', async () => {
    const { pickupCode, redeem, track } = await depositLockerParcel(server);

    await redeem({ pickupCode });

    expect((await track()).status).toBe('delivered');
  });

  it('answers a repeated request alike, for a locker that lost the first response', async () => {
    const { lockerId, pickupCode, redeem } = await depositLockerParcel(server);
    const idempotencyKey = randomUUID();
    const { body } = await redeem({ pickupCode }, lockerId, idempotencyKey);

    expect(await redeem({ pickupCode }, lockerId, idempotencyKey)).toMatchObject({
      status: 200,
      body,
    });
  });

  it('opens the locker once for simultaneous requests', async () => {
    const { pickupCode, pickupBarcode, redeem } = await depositLockerParcel(server);

    const responses = await Promise.all(
      [{ pickupCode }, { pickupBarcode }, { pickupCode }, { pickupBarcode }].map((body) =>
        redeem(body),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404]);
  });

  it('refuses the code at another locker', async () => {
    const { pickupCode, redeem } = await depositLockerParcel(server);
    const otherLocker = await createServicePoint(server);

    expect((await redeem({ pickupCode }, otherLocker.id)).body.code).toBe('invalid_pickup_code');
  });

  it('refuses the code after the deadline, before the expiry job has run', async () => {
    const { pickupCode, redeem } = await depositLockerParcel(server);
    server.clock.advance({ hours: 72 });

    expect((await redeem({ pickupCode })).body.code).toBe('invalid_pickup_code');
  });

  it('throttles typing after 10 wrong codes', async () => {
    const { pickupCode, redeem } = await depositThrottledParcel();

    expect((await redeem({ pickupCode })).status).toBe(429);
  });

  it('accepts a scan while typing is throttled', async () => {
    const { pickupBarcode, redeem } = await depositThrottledParcel();

    expect((await redeem({ pickupBarcode })).status).toBe(200);
  });

  it('does not accept the short code as an unthrottled scan', async () => {
    const { pickupCode, redeem } = await depositLockerParcel(server);

    expect((await redeem({ pickupBarcode: pickupCode })).status).toBe(404);
  });
});
