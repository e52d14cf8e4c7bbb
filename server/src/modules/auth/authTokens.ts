import { addDays } from 'date-fns';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Queryable } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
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

export async function findMemberByToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<Member | undefined> {
  const [member] = await database
    .select(getTableColumns(users))
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(and(eq(authTokens.tokenHash, hashToken(token)), gt(authTokens.expiresAt, clock.now())))
    .prepare('find_member_by_token')
    .execute();
  return member;
}
