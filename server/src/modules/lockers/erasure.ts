import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { users } from '../auth/tables.ts';
import { isFinished } from './conditions.ts';
import { lockerParcels } from './tables.ts';

/** An awaited parcel keeps the address, because its code is still to be mailed there. */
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
