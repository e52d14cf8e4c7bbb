import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/problems.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { isReady } from './conditions.ts';
import { retainedRecipientEmail } from './erasure.ts';
import { hashPickupValue, NO_PICKUP } from './pickup.ts';
import { lockerProblems } from './problems.ts';
import { toParcelState } from './responses.ts';
import type { ParcelState, Redemption } from './schemas.ts';
import { publishStatusChanges } from './statusChanges.ts';
import { lockerParcels } from './tables.ts';

const WRONG_CODE_LIMIT: RateLimit = {
  name: 'lockerWrongCode',
  store: 'database',
  maxCount: 10,
  windowSeconds: 600,
};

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
  const [hashColumn, value] = isTyped
    ? [lockerParcels.pickupCodeHash, redemption.pickupCode]
    : [lockerParcels.pickupBarcodeHash, redemption.pickupBarcode];
  const hasValue = inArray(hashColumn, hashPickupValue(config.appSecrets, value));
  if (isTyped) await rateLimiter.consume(WRONG_CODE_LIMIT, lockerId);

  const collectedParcel = await runTransaction(async (transaction) => {
    const now = clock.now();
    const isCollectable = and(isReady, gt(lockerParcels.expiresAt, now));
    const [parcel] = await transaction
      .update(lockerParcels)
      .set({
        ...NO_PICKUP,
        recipientEmail: retainedRecipientEmail,
        status: 'collected',
        updatedAt: now,
      })
      .where(and(eq(lockerParcels.lockerId, lockerId), isCollectable, hasValue))
      .returning();
    if (!parcel) throw new ApiError(lockerProblems.invalid_pickup_code);
    await publishStatusChanges(transaction, [parcel.trackingNo], now);
    return toParcelState(parcel);
  });

  if (isTyped) await rateLimiter.refund(WRONG_CODE_LIMIT, lockerId);
  return collectedParcel;
}
