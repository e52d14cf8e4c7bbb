import { and, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/client.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { users } from '../auth/tables.ts';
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

/** Serializes one member's additions, so that concurrent ones cannot duplicate or overfill. */
export async function lockMemberItems(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}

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
