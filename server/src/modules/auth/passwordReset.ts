import { addMinutes } from 'date-fns';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { generateToken, hashToken } from '../../values/secrets.ts';
import type { Member } from './authTokens.ts';
import { replacePassword } from './credentials.ts';
import { markEmailVerified } from './emailVerification.ts';
import { createPasswordResetMail } from './mails.ts';
import { hashPassword } from './passwordHashing.ts';
import { PASSWORD_FAILURES_PER_ACCOUNT, RESET_REQUESTS_PER_EMAIL } from './rateLimits.ts';
import { passwordResetTokens, users } from './tables.ts';

export const RESET_PAGE_PATH = '/reset-password';

const TOKEN_LIFETIME_MINUTES = 60;
/** Spans about an hour. A link that arrives days after the request would look like an attack. */
const MAX_SEND_ATTEMPT_COUNT = 9;

/** Generates the token itself, so that the stored payload holds no secret. */
export const sendPasswordResetJob = defineJob(
  'sendPasswordReset',
  z.object({ userId: z.uuid().nullable() }),
  async ({ config, database, clock, mailer }, { userId }) => {
    if (!userId) return;
    const [member] = await database.select().from(users).where(eq(users.id, userId));
    if (!member) return;
    const token = generateToken();
    const expiresAt = addMinutes(clock.now(), TOKEN_LIFETIME_MINUTES);
    await database
      .insert(passwordResetTokens)
      .values({ tokenHash: hashToken(token), userId, expiresAt });
    const url = `${config.publicUrl}${RESET_PAGE_PATH}?token=${token}&lang=${member.language}`;
    await mailer.send(createPasswordResetMail(member, url, TOKEN_LIFETIME_MINUTES));
  },
);

/** Enqueues a job for an unknown `email` too, so that both requests take the same time. */
export async function requestPasswordReset({ database, rateLimiter }: Dependencies, email: string) {
  await rateLimiter.consume(RESET_REQUESTS_PER_EMAIL, email);
  const [member] = await database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  await enqueueJob(
    database,
    sendPasswordResetJob,
    { userId: member?.id ?? null },
    { maxAttempts: MAX_SEND_ATTEMPT_COUNT },
  );
}

export async function findMemberByResetToken(
  queryable: Queryable,
  token: string,
  now: Date,
): Promise<Member | undefined> {
  const [member] = await queryable
    .select(getTableColumns(users))
    .from(passwordResetTokens)
    .innerJoin(users, eq(users.id, passwordResetTokens.userId))
    .where(
      and(
        eq(passwordResetTokens.tokenHash, hashToken(token)),
        gt(passwordResetTokens.expiresAt, now),
      ),
    );
  return member;
}

/** `member` is the owner of `token`. Returns false if another request used a link first. */
export async function resetPassword(
  { database, clock, rateLimiter }: Dependencies,
  member: Member,
  { token, password }: { token: string; password: string },
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  const isReset = await database.transaction(async (transaction) => {
    await transaction.select().from(users).where(eq(users.id, member.id)).for('no key update');
    if (!(await findMemberByResetToken(transaction, token, clock.now()))) return false;
    await replacePassword(transaction, member.id, passwordHash);
    await markEmailVerified(transaction, member.id, clock.now());
    return true;
  });
  if (isReset) await rateLimiter.reset(PASSWORD_FAILURES_PER_ACCOUNT, member.email);
  return isReset;
}
