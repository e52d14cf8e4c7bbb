import { addHours, subHours } from 'date-fns';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { findServicePoint } from '../servicePoints/servicePoints.ts';
import { servicePoints } from '../servicePoints/tables.ts';
import { sendPickupMailJob } from './mails.ts';
import { generatePickupColumns, hashPickupValue, NO_PICKUP } from './pickup.ts';
import { lockerProblems } from './problems.ts';
import type { Announcement, ParcelState, Redemption } from './schemas.ts';
import { publishStatusChanges } from './statusChanges.ts';
import { lockerParcels, type LockerParcelRow } from './tables.ts';

export const HOLDING_HOURS = 72;
const REMINDER_HOURS_BEFORE_EXPIRY = 24;
const EXPIRY_BATCH_SIZE = 500;

const WRONG_CODE_LIMIT: RateLimit = {
  name: 'lockerWrongCode',
  store: 'database',
  maxCount: 10,
  windowSeconds: 600,
};

const isReady = eq(lockerParcels.status, 'ready');

function toParcelState({ trackingNo, status, expiresAt }: LockerParcelRow): ParcelState {
  return { trackingNo, status, expiresAt: expiresAt?.toISOString() ?? null };
}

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
    const pickupColumns = generatePickupColumns(config.appSecret, usedCodeHashes);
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

type TransactionRunner = (
  collectParcel: (transaction: Transaction) => Promise<ParcelState>,
) => Promise<ParcelState>;

/** Succeeds once per parcel. Wrong typed codes are limited per locker; scans never are. */
export async function redeemPickup(
  { database, clock, config, rateLimiter }: Dependencies,
  lockerId: string,
  redemption: Redemption,
  runTransaction: TransactionRunner = (collectParcel) => database.transaction(collectParcel),
): Promise<ParcelState> {
  const isTyped = 'pickupCode' in redemption;
  const hasValue = isTyped
    ? eq(lockerParcels.pickupCodeHash, hashPickupValue(config.appSecret, redemption.pickupCode))
    : eq(
        lockerParcels.pickupBarcodeHash,
        hashPickupValue(config.appSecret, redemption.pickupBarcode),
      );
  if (isTyped) await rateLimiter.consume(WRONG_CODE_LIMIT, lockerId);

  const collectedParcel = await runTransaction(async (transaction) => {
    const now = clock.now();
    const isCollectable = and(isReady, gt(lockerParcels.expiresAt, now));
    const [parcel] = await transaction
      .update(lockerParcels)
      .set({ ...NO_PICKUP, status: 'collected', updatedAt: now })
      .where(and(eq(lockerParcels.lockerId, lockerId), isCollectable, hasValue))
      .returning();
    if (!parcel) throw new ApiError(lockerProblems.invalid_pickup_code);
    await publishStatusChanges(transaction, [parcel.trackingNo], now);
    return toParcelState(parcel);
  });

  if (isTyped) await rateLimiter.refund(WRONG_CODE_LIMIT, lockerId);
  return collectedParcel;
}

function expireBatch({ database, clock }: Dependencies): Promise<number> {
  return database.transaction(async (transaction) => {
    const now = clock.now();
    const overdueParcels = await transaction
      .select({ trackingNo: lockerParcels.trackingNo })
      .from(lockerParcels)
      .where(and(isReady, lte(lockerParcels.expiresAt, now)))
      .limit(EXPIRY_BATCH_SIZE)
      .for('update', { skipLocked: true });
    const trackingNumbers = overdueParcels.map(({ trackingNo }) => trackingNo);
    if (trackingNumbers.length === 0) return 0;

    await transaction
      .update(lockerParcels)
      .set({ ...NO_PICKUP, status: 'expired_returned', updatedAt: sql`${lockerParcels.expiresAt}` })
      .where(inArray(lockerParcels.trackingNo, trackingNumbers));
    await publishStatusChanges(transaction, trackingNumbers, now);
    return trackingNumbers.length;
  });
}

export async function expireOverdueParcels(dependencies: Dependencies): Promise<void> {
  let expiredCount: number;
  do {
    expiredCount = await expireBatch(dependencies);
  } while (expiredCount === EXPIRY_BATCH_SIZE);
}
