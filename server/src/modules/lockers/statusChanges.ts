import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { publishRealtime } from '../../realtime/publish.ts';
import { users } from '../auth/tables.ts';
import { servicePoints } from '../servicePoints/tables.ts';
import type { EventCode } from '../tracking/eventCodes.ts';
import { recordShipments } from '../tracking/ingestion.ts';
import { lockerParcels, type LockerParcelRow } from './tables.ts';

const eventCodesByStatus: Record<LockerParcelRow['status'], EventCode> = {
  on_way: 'LOCKER_ANNOUNCED',
  ready: 'LOCKER_DEPOSITED',
  collected: 'LOCKER_COLLECTED',
  expired_returned: 'LOCKER_EXPIRED',
};

/** Writes the tracking event for each parcel's new status, and sends its owner `locker:update`. */
export async function publishStatusChanges(
  transaction: Transaction,
  trackingNumbers: string[],
  now: Date,
): Promise<void> {
  const rows = await transaction
    .select({ parcel: lockerParcels, locker: servicePoints, ownerId: users.id })
    .from(lockerParcels)
    .innerJoin(servicePoints, eq(servicePoints.id, lockerParcels.lockerId))
    .leftJoin(
      users,
      and(eq(users.email, lockerParcels.recipientEmail), isNotNull(users.emailVerifiedAt)),
    )
    .where(inArray(lockerParcels.trackingNo, trackingNumbers));

  const reports = rows.map(({ parcel: { trackingNo, status, updatedAt }, locker }) => {
    // Tracking is public, so it names the district and not the locker.
    const place = `${locker.district}, ${locker.province}`;
    return { trackingNo, events: [{ time: updatedAt, code: eventCodesByStatus[status], place }] };
  });
  await recordShipments(transaction, reports, now);

  await publishRealtime(
    transaction,
    rows.flatMap(({ parcel: { trackingNo, status }, ownerId }) =>
      ownerId ? [{ type: 'locker:update', userId: ownerId, update: { trackingNo, status } }] : [],
    ),
  );
}
