import { and, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/client.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { savedItemProblems } from './problems.ts';
import { MAX_SAVED_ITEM_COUNT } from './schemas.ts';
import type { savedRecipients, savedTexts } from './tables.ts';

type SavedItemTable = typeof savedTexts | typeof savedRecipients;

export interface SavedItemKey {
  id: string;
  userId: string;
}

export function matchOwnItem(table: SavedItemTable, { id, userId }: SavedItemKey) {
  return and(eq(table.id, id), eq(table.userId, userId));
}

/** The caller holds the member's lock, so that concurrent additions cannot exceed the limit. */
export async function assertBelowItemLimit(
  transaction: Transaction,
  table: SavedItemTable,
  userId: string,
): Promise<void> {
  const itemCount = await transaction.$count(table, eq(table.userId, userId));
  if (itemCount < MAX_SAVED_ITEM_COUNT) return;
  throw new ApiError(savedItemProblems.saved_items_full, {
    parameters: { limit: MAX_SAVED_ITEM_COUNT },
  });
}

export async function deleteSavedItem(
  database: Queryable,
  table: SavedItemTable,
  key: SavedItemKey,
): Promise<void> {
  const { rowCount } = await database.delete(table).where(matchOwnItem(table, key));
  if (!rowCount) throw new ApiError(commonProblems.not_found);
}
