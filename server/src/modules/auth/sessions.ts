import type { Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/problems.ts';
import type { Language } from '../../i18n/language.ts';
import { LEGAL_VERSIONS } from '../legal/versions.ts';
import { issueAuthToken, type Member } from './authTokens.ts';
import { findMemberByPassword, lockVerifiedMember } from './credentials.ts';
import { requestVerificationCode } from './emailVerification.ts';
import { hashPassword } from './passwordHashing.ts';
import { authProblems } from './problems.ts';
import { toUser } from './profile.ts';
import type { Credentials, Registration, Session } from './schemas.ts';
import { users } from './tables.ts';

export async function createSession(
  transaction: Transaction,
  member: Member,
  now: Date,
): Promise<Session> {
  return { token: await issueAuthToken(transaction, member.id, now), user: toUser(member) };
}

/** Creates an unverified member and mails the code. Returns undefined if the e-mail is taken. */
export async function insertMember(
  transaction: Transaction,
  values: typeof users.$inferInsert,
): Promise<Member | undefined> {
  const [member] = await transaction
    .insert(users)
    .values({ ...values, termsVersion: LEGAL_VERSIONS.terms })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (member) await requestVerificationCode(transaction, member.id);
  return member;
}

export async function registerMember(
  { database, clock }: Dependencies,
  { name, email, phone, password, theme }: Registration,
  language: Language,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const values = { name, email, phone, passwordHash, language, theme, createdAt: clock.now() };
  return database.transaction(async (transaction) => {
    const member = await insertMember(transaction, values);
    if (!member) {
      throw new ApiError(authProblems.email_taken, { errors: { email: authProblems.email_taken } });
    }
    return createSession(transaction, member, clock.now());
  });
}

export async function signIn(
  dependencies: Dependencies,
  { email, password }: Credentials,
): Promise<Session> {
  const member = await findMemberByPassword(dependencies, email, password);
  if (!member) throw new ApiError(authProblems.invalid_credentials);
  return dependencies.database.transaction(async (transaction) => {
    await lockVerifiedMember(transaction, member, authProblems.invalid_credentials);
    return createSession(transaction, member, dependencies.clock.now());
  });
}
