import { and, eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { compareTurkish } from '../../i18n/turkishText.ts';
import { lockMember } from '../auth/memberLock.ts';
import type { Address } from '../postalCodes/addressSchemas.ts';
import { validateAddress } from '../postalCodes/addressValidation.ts';
import { assertBelowItemLimit, matchOwnItem, type SavedItemKey } from './ownership.ts';
import type { SavedRecipient } from './schemas.ts';
import { savedRecipients } from './tables.ts';

const fields = { id: savedRecipients.id, address: savedRecipients.address };

export async function listSavedRecipients(
  { database }: Dependencies,
  userId: string,
): Promise<SavedRecipient[]> {
  const rows = await database
    .select(fields)
    .from(savedRecipients)
    .where(eq(savedRecipients.userId, userId));
  return rows.sort((first, second) => compareTurkish(first.address.name, second.address.name));
}

/** Returns the existing entry if the member already has an identical one. */
export async function addSavedRecipient(
  { database, clock }: Dependencies,
  userId: string,
  address: Address,
): Promise<SavedRecipient> {
  await validateAddress(database, address, 'address');
  return database.transaction(async (transaction) => {
    await lockMember(transaction, userId);
    const [existing] = await transaction
      .select(fields)
      .from(savedRecipients)
      .where(and(eq(savedRecipients.userId, userId), eq(savedRecipients.address, address)));
    if (existing) return existing;

    await assertBelowItemLimit(transaction, savedRecipients, userId);
    return transaction
      .insert(savedRecipients)
      .values({ userId, address, createdAt: clock.now() })
      .returning(fields)
      .then(getFirstRow);
  });
}

export async function updateSavedRecipient(
  { database }: Dependencies,
  key: SavedItemKey,
  address: Address,
): Promise<SavedRecipient> {
  await validateAddress(database, address, 'address');
  const [savedRecipient] = await database
    .update(savedRecipients)
    .set({ address })
    .where(matchOwnItem(savedRecipients, key))
    .returning(fields);
  if (!savedRecipient) throw new ApiError(commonProblems.not_found);
  return savedRecipient;
}
