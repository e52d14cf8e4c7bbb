import { addDays } from 'date-fns';
import { and, eq, getTableColumns, gt, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/client.ts';
import { memoizeByDatabase } from '../../database/memoize.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishRealtime } from '../../realtime/publish.ts';
import { generateToken, hashToken } from '../../values/secrets.ts';
import { authTokens, users } from './tables.ts';

const TOKEN_LIFETIME_DAYS = 180;

export type Member = typeof users.$inferSelect;

export async function issueAuthToken(queryable: Queryable, userId: string, now: Date) {
  const token = generateToken();
  await queryable
    .insert(authTokens)
    .values({ tokenHash: hashToken(token), userId, expiresAt: addDays(now, TOKEN_LIFETIME_DAYS) });
  return token;
}

const getMemberQuery = memoizeByDatabase((database) =>
  database
    .select(getTableColumns(users))
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(
      and(
        eq(authTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(authTokens.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_member_by_token'),
);

export async function findMemberByToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<Member | undefined> {
  const [member] = await getMemberQuery(database).execute({
    tokenHash: hashToken(token),
    now: clock.now(),
  });
  return member;
}

export async function revokeAuthToken({ database }: Dependencies, tokenHash: string) {
  await database.transaction(async (transaction) => {
    await transaction.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
    await publishRealtime(transaction, [{ type: 'disconnectToken', tokenHash }]);
  });
}

/** Signs the member out on every phone but the one that holds `exceptTokenHash`. */
export async function revokeMemberTokens(
  queryable: Queryable,
  userId: string,
  exceptTokenHash?: string,
) {
  const isRevoked = exceptTokenHash ? ne(authTokens.tokenHash, exceptTokenHash) : undefined;
  await queryable.delete(authTokens).where(and(eq(authTokens.userId, userId), isRevoked));
  await publishRealtime(queryable, [{ type: 'disconnectMember', userId, exceptTokenHash }]);
}
