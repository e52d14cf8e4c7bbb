import { addHours, subHours } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import { getFirstRow } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { findServicePoint } from '../servicePoints/servicePoints.ts';
import { servicePoints } from '../servicePoints/tables.ts';
import { isReady } from './conditions.ts';
import { sendPickupMailJob } from './mails.ts';
import { generatePickupColumns } from './pickup.ts';
import { lockerProblems } from './problems.ts';
import { toParcelState } from './responses.ts';
import type { Announcement, ParcelState } from './schemas.ts';
import { publishStatusChanges } from './statusChanges.ts';
import { lockerParcels } from './tables.ts';

const HOLDING_HOURS = 72;
const REMINDER_HOURS_BEFORE_EXPIRY = 24;

/** Until the deposit, announcing again redirects the parcel; an identical repeat changes nothing. */
export async function announceParcel(
  { database, clock }: Dependencies,
  announcement: Announcement,
): Promise<ParcelState> {
  const { trackingNo, lockerId, recipientEmail } = announcement;
  const locker = await findServicePoint(database, lockerId);
  if (locker?.type !== 'locker') throw new ApiError(lockerProblems.locker_not_found);

  return database.transaction(async (transaction) => {
    const now = clock.now();
    const { rowCount } = await transaction
      .insert(lockerParcels)
      .values({ ...announcement, status: 'on_way', updatedAt: now })
      .onConflictDoUpdate({
        target: lockerParcels.trackingNo,
        set: { lockerId, recipientEmail, updatedAt: now },
        setWhere: sql`${lockerParcels.status} = 'on_way' and
          (${lockerParcels.lockerId}, ${lockerParcels.recipientEmail}) <> (${lockerId}, ${recipientEmail})`,
      });
    if (rowCount === 1) await publishStatusChanges(transaction, [trackingNo], now);

    const parcel = getFirstRow(
      await transaction
        .select()
        .from(lockerParcels)
        .where(eq(lockerParcels.trackingNo, trackingNo)),
    );
    if (parcel.lockerId !== lockerId || parcel.recipientEmail !== recipientEmail) {
      throw new ApiError(lockerProblems.parcel_already_deposited);
    }
    return toParcelState(parcel);
  });
}

/** Makes an announced parcel ready and mails its code. A repeat changes nothing. */
export function depositParcel(
  { database, clock, config }: Dependencies,
  trackingNo: string,
): Promise<ParcelState> {
  const isParcel = eq(lockerParcels.trackingNo, trackingNo);
  return database.transaction(async (transaction) => {
    // Locking the locker too serializes its deposits, so that two cannot draw the same code.
    const [row] = await transaction
      .select({ parcel: lockerParcels })
      .from(lockerParcels)
      .innerJoin(servicePoints, eq(servicePoints.id, lockerParcels.lockerId))
      .where(isParcel)
      .for('no key update');
    if (!row) throw new ApiError(commonProblems.not_found);
    if (row.parcel.status !== 'on_way') return toParcelState(row.parcel);

    const readyParcels = await transaction
      .select({ codeHash: lockerParcels.pickupCodeHash })
      .from(lockerParcels)
      .where(and(eq(lockerParcels.lockerId, row.parcel.lockerId), isReady));
    const usedCodeHashes = readyParcels.map(({ codeHash }) => codeHash);
    const pickupColumns = generatePickupColumns(config.appSecrets, usedCodeHashes);
    const now = clock.now();
    const expiresAt = addHours(now, HOLDING_HOURS);

    const parcel = await transaction
      .update(lockerParcels)
      .set({ ...pickupColumns, status: 'ready', readyAt: now, expiresAt, updatedAt: now })
      .where(isParcel)
      .returning()
      .then(getFirstRow);
    await publishStatusChanges(transaction, [trackingNo], now);
    await enqueueJobs(transaction, sendPickupMailJob, [
      { payload: { trackingNo, kind: 'arrival' } },
      {
        payload: { trackingNo, kind: 'reminder' },
        runAt: subHours(expiresAt, REMINDER_HOURS_BEFORE_EXPIRY),
      },
    ]);
    return toParcelState(parcel);
  });
}
