import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashWithSecrets, type AppSecrets } from '../../values/secrets.ts';
import { deletedLegacyAccounts, legacyAccounts } from './tables.ts';

type AccountKey = Pick<typeof legacyAccounts.$inferSelect, 'source' | 'username'>;

function hashAccountKey(appSecrets: AppSecrets, { source, username }: AccountKey) {
  return hashWithSecrets(appSecrets, 'deletedLegacyAccount', `${source}:${username}`);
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
    .values(
      accounts.map((account) => ({ accountHash: hashAccountKey(config.appSecrets, account)[0] })),
    )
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
    (account) =>
      !hashAccountKey(config.appSecrets, account).some((hash) => deletedHashes.has(hash)),
  );
}
