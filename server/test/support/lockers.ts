import { randomUUID } from 'node:crypto';
import { createMember, createOperatorKey, generateTrackingNo } from './fixtures.ts';
import { createServicePoint } from './servicePoints.ts';
import type { TestServer } from './testServer.ts';

/** A parcel on its way to a locker of its own, with the calls that move it on. */
export async function announceLockerParcel(server: TestServer, memberOverrides = {}) {
  const member = await createMember(server, memberOverrides);
  const token = await createOperatorKey(server, 'lockers');
  const { id: lockerId } = await createServicePoint(server);
  const trackingNo = generateTrackingNo();

  const parcel = {
    member,
    trackingNo,
    lockerId,
    announce: (overrides = {}) =>
      server.post('/operator/locker-parcels', {
        token,
        body: { trackingNo, lockerId, recipientEmail: member.email, ...overrides },
      }),
    deposit: () => server.post(`/operator/locker-parcels/${trackingNo}/deposit`, { token }),
    redeem: (body: object, atLockerId = lockerId, idempotencyKey = randomUUID()) =>
      server.post(`/operator/lockers/${atLockerId}/redemptions`, { token, body, idempotencyKey }),
    read: async () => (await server.get('/locker-parcels', { token: member.token })).body.items[0],
    track: async () =>
      (await server.post('/tracking', { body: { trackingNumbers: [trackingNo] } })).body.results[0]
        .shipment,
  };
  await parcel.announce();
  return parcel;
}

export async function depositLockerParcel(server: TestServer, memberOverrides = {}) {
  const parcel = await announceLockerParcel(server, memberOverrides);
  await parcel.deposit();
  const { pickupCode, pickupBarcode } = await parcel.read();
  return { ...parcel, pickupCode, pickupBarcode };
}
