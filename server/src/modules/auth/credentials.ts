import { and, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, type Problem } from '../../http/problems.ts';
import { revokeMemberTokens, type Member } from './authTokens.ts';
import { DUMMY_ARGON2_HASH, hashPassword, verifyPassword } from './passwordHashing.ts';
import { authProblems } from './problems.ts';
import { PASSWORD_FAILURES_PER_ACCOUNT } from './rateLimits.ts';
import type { PasswordChange } from './schemas.ts';
import { legacyAccounts, passwordResetTokens, users } from './tables.ts';

/** Returns the member, if any, with the hashes of their own and their linked legacy passwords. */
async function findPasswordHashes(queryable: Queryable, email: string) {
  const rows = await queryable
    .select({ member: users, legacyHash: legacyAccounts.passwordHash })
    .from(users)
    .leftJoin(legacyAccounts, eq(legacyAccounts.userId, users.id))
    .where(eq(users.email, email));
  const member = rows[0]?.member;
  const hashes = [member?.passwordHash, ...rows.map((row) => row.legacyHash)];
  return { member, passwordHashes: hashes.filter((hash) => typeof hash === 'string') };
}

/**
 * Returns the member whom `email` and `password` identify, if any. An unknown `email` costs the same
 * queries and hashing as a known one. Every failure counts towards the account's limit.
 */
export async function findMemberByPassword(
  { database, rateLimiter }: Dependencies,
  email: string,
  password: string,
): Promise<Member | undefined> {
  await rateLimiter.consume(PASSWORD_FAILURES_PER_ACCOUNT, email);
  const { member, passwordHashes } = await findPasswordHashes(database, email);
  const hashes = passwordHashes.length > 0 ? passwordHashes : [DUMMY_ARGON2_HASH];
  const matches = await Promise.all(hashes.map((hash) => verifyPassword(password, hash)));
  if (!matches.includes(true)) return undefined;
  await rateLimiter.reset(PASSWORD_FAILURES_PER_ACCOUNT, email);
  return member;
}

/** Like `findMemberByPassword`, but a mismatch is a 403 with an error for the request's `field`. */
export async function confirmPassword(
  dependencies: Dependencies,
  { email, password, field }: { email: string; password: string; field: string },
): Promise<Member> {
  const member = await findMemberByPassword(dependencies, email, password);
  if (member) return member;
  const problem = authProblems.incorrect_password;
  throw new ApiError(problem, { errors: { [field]: problem } });
}

/**
 * Locks the member's row. Throws `problem` if the password was replaced after `member` was read, so
 * that a request with the old password cannot overtake a reset.
 */
export async function lockVerifiedMember(
  transaction: Transaction,
  member: Member,
  problem: Problem,
) {
  const isUnchanged = sql`${users.passwordHash} is not distinct from ${member.passwordHash}`;
  const [row] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, member.id), isUnchanged))
    .for('no key update');
  if (!row) throw new ApiError(problem);
}

/** Sets the password and ends every other access: legacy passwords, reset links and tokens. */
export async function replacePassword(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
  exceptTokenHash?: string,
) {
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await transaction
    .update(legacyAccounts)
    .set({ passwordHash: null })
    .where(eq(legacyAccounts.userId, userId));
  await transaction.delete(passwordResetTokens).where(eq(passwordResetTokens.userId, userId));
  await revokeMemberTokens(transaction, userId, exceptTokenHash);
}

export async function changePassword(
  dependencies: Dependencies,
  { member, tokenHash }: { member: Member; tokenHash: string },
  { currentPassword, newPassword }: PasswordChange,
) {
  await confirmPassword(dependencies, {
    email: member.email,
    password: currentPassword,
    field: 'currentPassword',
  });
  const passwordHash = await hashPassword(newPassword);
  await dependencies.database.transaction(async (transaction) => {
    await lockVerifiedMember(transaction, member, authProblems.incorrect_password);
    await replacePassword(transaction, member.id, passwordHash, tokenHash);
  });
}
