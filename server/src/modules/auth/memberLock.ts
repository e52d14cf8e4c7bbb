import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { users } from './tables.ts';

/**
 * Serializes one member's writes, and throws a 401 if the account has been deleted meanwhile.
 *
 * Account deletion locks the member before any other row, so take this lock first too. That
 * includes inserts: a foreign key to `users` takes a weaker lock on the same row.
 */
export async function lockMember(transaction: Transaction, userId: string): Promise<void> {
  const [member] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!member) throw new ApiError(commonProblems.unauthenticated);
}
