import { addHours } from 'date-fns';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable, Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/problems.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { generateDigits, hashWithSecrets, type AppSecrets } from '../../values/secrets.ts';
import type { Member } from './authTokens.ts';
import { createVerificationMail } from './mails.ts';
import { authProblems } from './problems.ts';
import { toUser } from './profile.ts';
import { VERIFICATION_CODES_PER_EMAIL } from './rateLimits.ts';
import { VERIFICATION_CODE_LENGTH, type User } from './schemas.ts';
import { users, verificationCodes } from './tables.ts';

const CODE_LIFETIME_HOURS = 24;
const MAX_ATTEMPT_COUNT = 5;

export function hashCode(appSecrets: AppSecrets, userId: string, code: string) {
  return hashWithSecrets(appSecrets, 'verificationCode', `${userId}:${code}`);
}

/** Generates the code itself, so that the stored payload holds no secret. */
export const sendVerificationCodeJob = defineJob(
  'sendVerificationCode',
  z.object({ userId: z.uuid() }),
  async ({ config, database, clock, mailer }, { userId }) => {
    const [member] = await database.select().from(users).where(eq(users.id, userId));
    if (!member || member.emailVerifiedAt) return;
    const code = generateDigits(VERIFICATION_CODE_LENGTH);
    const [codeHash] = hashCode(config.appSecrets, userId, code);
    // Stored before it is sent, so that the code is valid as soon as the member can read it.
    const values = {
      codeHash,
      attemptCount: 0,
      expiresAt: addHours(clock.now(), CODE_LIFETIME_HOURS),
    };
    await database
      .insert(verificationCodes)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: verificationCodes.userId, set: values });
    await mailer.send(createVerificationMail(member, code, CODE_LIFETIME_HOURS));
  },
);

export function requestVerificationCode(queryable: Queryable, userId: string): Promise<void> {
  return enqueueJob(
    queryable,
    sendVerificationCodeJob,
    { userId },
    { jobKey: `verificationCode:${userId}` },
  );
}

export async function resendVerificationCode(
  { database, rateLimiter }: Dependencies,
  member: Member,
) {
  if (member.emailVerifiedAt) return;
  await rateLimiter.consume(VERIFICATION_CODES_PER_EMAIL, member.email);
  await requestVerificationCode(database, member.id);
}

export async function markEmailVerified(transaction: Transaction, userId: string, now: Date) {
  await transaction
    .update(users)
    .set({ emailVerifiedAt: now })
    .where(and(eq(users.id, userId), isNull(users.emailVerifiedAt)));
  await transaction.delete(verificationCodes).where(eq(verificationCodes.userId, userId));
}

export async function verifyEmail(
  { config, database, clock }: Dependencies,
  member: Member,
  code: string,
): Promise<User> {
  if (member.emailVerifiedAt) return toUser(member);
  const now = clock.now();
  // Counted before the comparison and in one statement, so that parallel guesses count too.
  const [attempt] = await database
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        eq(verificationCodes.userId, member.id),
        lt(verificationCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(verificationCodes.expiresAt, now),
      ),
    )
    .returning();
  if (!attempt) throw new ApiError(authProblems.verification_code_expired);
  if (!hashCode(config.appSecrets, member.id, code).includes(attempt.codeHash)) {
    const remainingCount = MAX_ATTEMPT_COUNT - attempt.attemptCount;
    if (remainingCount === 0) throw new ApiError(authProblems.verification_code_expired);
    throw new ApiError(authProblems.incorrect_verification_code, {
      parameters: { remainingCount },
    });
  }
  await database.transaction((transaction) => markEmailVerified(transaction, member.id, now));
  return toUser({ ...member, emailVerifiedAt: now });
}
