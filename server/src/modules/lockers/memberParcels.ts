import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { memoizeByDatabase } from '../../database/memoize.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/problems.ts';
import type { Language } from '../../i18n/language.ts';
import type { Member } from '../auth/authTokens.ts';
import { toServicePoint } from '../servicePoints/servicePoints.ts';
import { servicePoints } from '../servicePoints/tables.ts';
import { isFinished, isReady } from './conditions.ts';
import { readPickup } from './pickup.ts';
import { lockerProblems } from './problems.ts';
import type { LockerParcel } from './schemas.ts';
import { lockerParcels } from './tables.ts';

const MAX_LIST_LENGTH = 100;

const getParcelsQuery = memoizeByDatabase((database) =>
  database
    .select({ parcel: lockerParcels, locker: servicePoints })
    .from(lockerParcels)
    .innerJoin(servicePoints, eq(servicePoints.id, lockerParcels.lockerId))
    .where(eq(lockerParcels.recipientEmail, sql.placeholder('email')))
    .orderBy(desc(isReady), isFinished, desc(lockerParcels.updatedAt))
    .limit(MAX_LIST_LENGTH)
    .prepare('list_locker_parcels'),
);

/** The parcels sent to the member's verified address: ready, then on the way, then finished. */
export async function listMemberParcels(
  { database, clock, config }: Dependencies,
  member: Member,
  language: Language,
): Promise<LockerParcel[]> {
  if (!member.emailVerifiedAt) throw new ApiError(lockerProblems.email_not_verified);
  const rows = await getParcelsQuery(database).execute({ email: member.email });

  return rows.map(({ parcel, locker }) => {
    const pickup = readPickup(config.appSecrets, parcel, clock.now());
    return {
      trackingNo: parcel.trackingNo,
      lockerId: parcel.lockerId,
      locker: toServicePoint(locker, language),
      status: parcel.status === 'ready' && !pickup ? 'expired_returned' : parcel.status,
      pickupCode: pickup?.pickupCode ?? null,
      pickupBarcode: pickup?.pickupBarcode ?? null,
      readyAt: parcel.readyAt?.toISOString() ?? null,
      expiresAt: parcel.expiresAt?.toISOString() ?? null,
      updatedAt: parcel.updatedAt.toISOString(),
    };
  });
}

export async function countReadyParcels({ database, clock }: Dependencies, member: Member) {
  if (!member.emailVerifiedAt) return 0;
  return database.$count(
    lockerParcels,
    and(
      eq(lockerParcels.recipientEmail, member.email),
      isReady,
      gt(lockerParcels.expiresAt, clock.now()),
    ),
  );
}
