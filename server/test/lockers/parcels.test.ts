import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/modules/auth/tables.ts';
import { detachFinishedParcels } from '../../src/modules/lockers/erasure.ts';
import { expireLockerParcelsJob } from '../../src/modules/lockers/expiry.ts';
import { lockerParcels } from '../../src/modules/lockers/tables.ts';
import { createMember } from '../support/fixtures.ts';
import { listQueuedJobs } from '../support/jobs.ts';
import { announceLockerParcel, depositLockerParcel } from '../support/lockers.ts';
import { createServicePoint } from '../support/servicePoints.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const findRow = async (trackingNo: string) =>
  (
    await server.database
      .select()
      .from(lockerParcels)
      .where(eq(lockerParcels.trackingNo, trackingNo))
  )[0];

describe('an announced parcel', () => {
  it('shows its locker and no code', async () => {
    const parcel = await announceLockerParcel(server);

    expect(await parcel.read()).toMatchObject({
      status: 'on_way',
      locker: { name: 'Moda' },
      pickupCode: null,
    });
  });

  it('is hidden until its recipient verifies the address', async () => {
    const { member } = await announceLockerParcel(server, { emailVerifiedAt: null });

    const { body } = await server.get('/locker-parcels', { token: member.token });

    expect(body.code).toBe('email_not_verified');
  });

  it('is hidden from another member with the same phone number', async () => {
    const { member } = await announceLockerParcel(server);
    const { token } = await createMember(server, { phone: member.phone });

    expect((await server.get('/locker-parcels', { token })).body.items).toEqual([]);
  });

  it('gets no second event from a repeated announcement', async () => {
    const parcel = await announceLockerParcel(server);
    server.clock.advance({ minutes: 1 });

    await parcel.announce();

    expect((await parcel.track()).events).toHaveLength(1);
  });

  it('can be redirected to another locker', async () => {
    const parcel = await announceLockerParcel(server);
    const { id: lockerId } = await createServicePoint(server);

    await parcel.announce({ lockerId });

    expect(await parcel.read()).toMatchObject({ lockerId });
  });

  it('cannot go to a point that is not a locker', async () => {
    const parcel = await announceLockerParcel(server);
    const { id: lockerId } = await createServicePoint(server, { type: 'branch' });

    expect((await parcel.announce({ lockerId })).body.code).toBe('locker_not_found');
  });
});

describe('a deposited parcel', () => {
  it('has a 6-digit code for 72 hours', async () => {
    const parcel = await depositLockerParcel(server);

    expect(await parcel.read()).toMatchObject({
      status: 'ready',
      pickupCode: expect.stringMatching(/^\d{6}$/),
      expiresAt: '2027-01-14T07:00:00.000Z',
    });
  });

  it('keeps its code when the deposit is repeated', async () => {
    const parcel = await depositLockerParcel(server);

    await parcel.deposit();

    expect((await parcel.read()).pickupCode).toBe(parcel.pickupCode);
  });

  it('cannot be given to another recipient', async () => {
    const parcel = await depositLockerParcel(server);

    const { body } = await parcel.announce({ recipientEmail: 'other@example.com' });

    expect(body.code).toBe('parcel_already_deposited');
  });

  it('is tracked as in the locker', async () => {
    const parcel = await depositLockerParcel(server);

    expect((await parcel.track()).status).toBe('in_locker');
  });

  it('leaves its barcode out of rows, jobs, logs and tracking', async () => {
    const { trackingNo, pickupBarcode, track } = await depositLockerParcel(server);

    const records = [
      await findRow(trackingNo),
      await listQueuedJobs(server.dependencies),
      server.logLines,
      await track(),
    ];

    expect(JSON.stringify(records)).not.toContain(pickupBarcode);
  });

  it("is reported to its owner's socket without the code", async () => {
    const { member, trackingNo, deposit } = await announceLockerParcel(server);
    const { socket } = await connectSocket(server, member.token);
    const updates: object[] = [];
    socket.on('locker:update', (update) => updates.push(update));

    await deposit();

    await expect.poll(() => updates).toContainEqual({ trackingNo, status: 'ready' });
  });
});

describe('expiry', () => {
  it('shows the code until the last second of the 72 hours', async () => {
    const parcel = await depositLockerParcel(server);
    server.clock.advance({ hours: 71, minutes: 59, seconds: 59 });

    await expireLockerParcelsJob.run(server.dependencies);

    expect((await parcel.read()).pickupCode).toBe(parcel.pickupCode);
  });

  it('hides the code after 72 hours, before the job has run', async () => {
    const parcel = await depositLockerParcel(server);

    server.clock.advance({ hours: 72 });

    expect(await parcel.read()).toMatchObject({
      status: 'expired_returned',
      pickupCode: null,
      pickupBarcode: null,
    });
  });

  it('returns the shipment as of its deadline', async () => {
    const parcel = await depositLockerParcel(server);
    server.clock.advance({ hours: 73 });

    await expireLockerParcelsJob.run(server.dependencies);

    expect(await parcel.track()).toMatchObject({
      status: 'returned',
      lastUpdate: '2027-01-14T07:00:00.000Z',
    });
  });
});

describe('mail', () => {
  it("sends the code and a QR code on arrival, in the member's language", async () => {
    const { member, pickupCode } = await depositLockerParcel(server, { language: 'tr' });

    await server.runDueJobs();

    expect(server.sentMail).toMatchObject([
      {
        to: member.email,
        subject: 'Kargonuz teslim almaya hazır',
        code: pickupCode,
        image: { png: expect.any(Buffer) },
      },
    ]);
  });

  it('reminds 24 hours before the deadline', async () => {
    await depositLockerParcel(server);
    await server.runDueJobs();

    server.clock.advance({ hours: 48 });
    await server.runDueJobs();

    expect(server.sentMail.at(-1)?.subject).toBe('One day left to collect your parcel');
  });

  it('does not remind of a collected parcel', async () => {
    const { pickupCode, redeem } = await depositLockerParcel(server);
    await server.runDueJobs();
    await redeem({ pickupCode });

    server.clock.advance({ hours: 48 });
    await server.runDueJobs();

    expect(server.sentMail).toHaveLength(1);
  });
});

describe('account deletion', () => {
  it("erases the recipient's address from a collected parcel", async () => {
    const { member, trackingNo, pickupCode, redeem } = await depositLockerParcel(server);
    await redeem({ pickupCode });

    await server.database.transaction((transaction) =>
      detachFinishedParcels(transaction, member.id),
    );

    expect((await findRow(trackingNo)).recipientEmail).toBeNull();
  });

  it('erases the address of a parcel that is collected afterwards', async () => {
    const { member, trackingNo, pickupCode, redeem } = await depositLockerParcel(server);
    await server.database.delete(users).where(eq(users.id, member.id));

    await redeem({ pickupCode });

    expect((await findRow(trackingNo)).recipientEmail).toBeNull();
  });
});
