import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashWithSecret } from '../../values/secrets.ts';
import { deletedLegacyAccounts, legacyAccounts } from './tables.ts';

type AccountKey = Pick<typeof legacyAccounts.$inferSelect, 'source' | 'username'>;

function hashAccountKey(appSecret: string, { source, username }: AccountKey): string {
  return hashWithSecret(appSecret, 'deletedLegacyAccount', `${source}:${username}`);
}

/** Deletes the member's linked accounts, and records that no later import may restore them. */
export async function deleteLegacyAccounts(
  { config }: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const isLinked = eq(legacyAccounts.userId, userId);
  const accounts = await transaction.select().from(legacyAccounts).where(isLinked);
  if (accounts.length === 0) return;

  // Before the delete: the insert waits for a running import, which locks these accounts.
  await transaction
    .insert(deletedLegacyAccounts)
    .values(accounts.map((account) => ({ accountHash: hashAccountKey(config.appSecret, account) })))
    .onConflictDoNothing();
  await transaction.delete(legacyAccounts).where(isLinked);
}

/** Further deletions wait until `transaction` ends, so the result stays valid. */
export async function omitDeletedAccounts<Account extends AccountKey>(
  { config }: Dependencies,
  transaction: Transaction,
  accounts: Account[],
): Promise<Account[]> {
  await transaction.execute(sql`lock table ${deletedLegacyAccounts} in share mode`);
  const rows = await transaction.select().from(deletedLegacyAccounts);
  const deletedHashes = new Set(rows.map(({ accountHash }) => accountHash));
  return accounts.filter(
    (account) => !deletedHashes.has(hashAccountKey(config.appSecret, account)),
  );
}
