import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { users } from '../auth/tables.ts';
import { isFinished } from './conditions.ts';
import { lockerParcels } from './tables.ts';

/** The `recipientEmail` of a parcel that finishes: kept only for a member's own history. */
export const retainedRecipientEmail = sql`(
  select email from users
  where email = locker_parcels.recipient_email and email_verified_at is not null)`;

/** An awaited parcel keeps the address until it finishes, because its code is mailed there. */
export async function detachFinishedParcels(transaction: Transaction, userId: string) {
  const verifiedEmail = transaction
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.emailVerifiedAt)));
  await transaction
    .update(lockerParcels)
    .set({ recipientEmail: null })
    .where(and(inArray(lockerParcels.recipientEmail, verifiedEmail), isFinished));
}
