import { and, eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { compareTurkish } from '../../i18n/turkishText.ts';
import { lockMember } from '../auth/memberLock.ts';
import { assertBelowItemLimit, matchOwnItem, type SavedItemKey } from './ownership.ts';
import type { SavedText, SavedTextInput } from './schemas.ts';
import { savedTexts } from './tables.ts';

const fields = { id: savedTexts.id, title: savedTexts.title, body: savedTexts.body };

export async function listSavedTexts(
  { database }: Dependencies,
  userId: string,
): Promise<SavedText[]> {
  const rows = await database.select(fields).from(savedTexts).where(eq(savedTexts.userId, userId));
  return rows.sort((first, second) => compareTurkish(first.title, second.title));
}

/** Returns the existing entry if the member already has an identical one. */
export function addSavedText(
  { database, clock }: Dependencies,
  userId: string,
  { title, body }: SavedTextInput,
): Promise<SavedText> {
  return database.transaction(async (transaction) => {
    await lockMember(transaction, userId);
    const [existing] = await transaction
      .select(fields)
      .from(savedTexts)
      .where(
        and(eq(savedTexts.userId, userId), eq(savedTexts.title, title), eq(savedTexts.body, body)),
      );
    if (existing) return existing;

    await assertBelowItemLimit(transaction, savedTexts, userId);
    return transaction
      .insert(savedTexts)
      .values({ userId, title, body, createdAt: clock.now() })
      .returning(fields)
      .then(getFirstRow);
  });
}

export async function updateSavedText(
  { database }: Dependencies,
  key: SavedItemKey,
  input: SavedTextInput,
): Promise<SavedText> {
  const [savedText] = await database
    .update(savedTexts)
    .set(input)
    .where(matchOwnItem(savedTexts, key))
    .returning(fields);
  if (!savedText) throw new ApiError(commonProblems.not_found);
  return savedText;
}
