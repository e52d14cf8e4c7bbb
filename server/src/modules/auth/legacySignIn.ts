import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import type { Language } from '../../i18n/language.ts';
import type { Member } from './authTokens.ts';
import { confirmPassword, lockVerifiedMember } from './credentials.ts';
import { DUMMY_BCRYPT_HASH, hashPassword, verifyPassword } from './passwordHashing.ts';
import { authProblems } from './problems.ts';
import { PASSWORD_FAILURES_PER_ACCOUNT } from './rateLimits.ts';
import type { LegacyCredentials, Session } from './schemas.ts';
import { createSession, insertMember } from './sessions.ts';
import { legacyAccounts, users } from './tables.ts';

type LegacyAccount = typeof legacyAccounts.$inferSelect;

async function authenticateLegacyAccount(
  { database, rateLimiter }: Dependencies,
  { legacySource, username, password }: LegacyCredentials,
) {
  const accountKey = `${legacySource}:${username}`;
  await rateLimiter.consume(PASSWORD_FAILURES_PER_ACCOUNT, accountKey);
  const [row] = await database
    .select({ account: legacyAccounts, linkedMember: users })
    .from(legacyAccounts)
    .leftJoin(users, eq(users.id, legacyAccounts.userId))
    .where(and(eq(legacyAccounts.source, legacySource), eq(legacyAccounts.username, username)));
  const isMatch = await verifyPassword(password, row?.account.passwordHash ?? DUMMY_BCRYPT_HASH);
  if (!row || !isMatch) throw new ApiError(authProblems.invalid_legacy_credentials);
  await rateLimiter.reset(PASSWORD_FAILURES_PER_ACCOUNT, accountKey);
  return row;
}

/** Returns the member who already has `email`, if any, once `password` proves ownership. */
async function confirmEmailOwner(
  dependencies: Dependencies,
  email: string,
  password: string | undefined,
): Promise<Member | undefined> {
  const isTaken = (await dependencies.database.$count(users, eq(users.email, email))) > 0;
  if (!isTaken) return undefined;
  if (!password) {
    throw new ApiError(authProblems.member_password_required, { parameters: { email } });
  }
  return confirmPassword(dependencies, { email, password, field: 'memberPassword' });
}

async function linkAccount(
  transaction: Transaction,
  account: LegacyAccount,
  member: Member,
  passwordHash: string,
): Promise<Member> {
  const [linked] = await transaction
    .update(legacyAccounts)
    .set({ userId: member.id, passwordHash })
    .where(and(eq(legacyAccounts.id, account.id), isNull(legacyAccounts.userId)))
    .returning({ id: legacyAccounts.id });
  if (!linked) throw new ApiError(commonProblems.conflict);
  if (member.legacySource !== 'none') return member;
  await transaction
    .update(users)
    .set({ legacySource: account.source })
    .where(eq(users.id, member.id));
  return { ...member, legacySource: account.source };
}

/** Opens the member of an old telegram or philately account. The first sign-in links the two. */
export async function signInWithLegacyAccount(
  dependencies: Dependencies,
  credentials: LegacyCredentials,
  language: Language,
): Promise<Session> {
  const { database, clock } = dependencies;
  const { account, linkedMember } = await authenticateLegacyAccount(dependencies, credentials);
  if (linkedMember) {
    return database.transaction(async (transaction) => {
      await lockVerifiedMember(transaction, linkedMember, authProblems.invalid_legacy_credentials);
      return createSession(transaction, linkedMember, clock.now());
    });
  }

  const { email, name, phone } = account;
  const owner = await confirmEmailOwner(dependencies, email, credentials.memberPassword);
  // Rehashed, so that signing in by e-mail takes as long for this member as for any other.
  const passwordHash = await hashPassword(credentials.password);
  const values = { email, name, phone, language, theme: credentials.theme, createdAt: clock.now() };
  return database.transaction(async (transaction) => {
    if (owner) await lockVerifiedMember(transaction, owner, authProblems.incorrect_password);
    const member = owner ?? (await insertMember(transaction, values));
    if (!member) throw new ApiError(commonProblems.conflict);
    return createSession(
      transaction,
      await linkAccount(transaction, account, member, passwordHash),
      clock.now(),
    );
  });
}
