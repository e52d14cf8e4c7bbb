import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { getRefundsByPurchaseId } from '../payments/refunds.ts';
import { telegramProblems } from './problems.ts';
import { toTelegram } from './responses.ts';
import type { GuestProof, Telegram } from './schemas.ts';
import { telegrams, type TelegramRow } from './tables.ts';

const WINDOW_SECONDS = 15 * 60;

export const FAILURES_PER_REFERENCE: RateLimit = {
  name: 'telegramLookupByReference',
  store: 'database',
  maxCount: 10,
  windowSeconds: WINDOW_SECONDS,
};

/** Generous, because mobile carriers share addresses. */
export const FAILURES_PER_IP: RateLimit = {
  name: 'telegramLookupByIp',
  store: 'database',
  maxCount: 100,
  windowSeconds: WINDOW_SECONDS,
};

/** A wrong phone and an unknown reference give the same error. Only failures use up the limits. */
export async function getTelegramRowByProof(
  { database, rateLimiter }: Dependencies,
  proof: GuestProof,
  clientIp: string,
): Promise<TelegramRow> {
  const reference = proof.reference.replace(/[\s-]/g, '').toUpperCase();
  await rateLimiter.consume(FAILURES_PER_IP, clientIp);
  await rateLimiter.consume(FAILURES_PER_REFERENCE, reference);

  const [row] = await database
    .select()
    .from(telegrams)
    .where(and(eq(telegrams.reference, reference), eq(telegrams.senderPhone, proof.senderPhone)));
  if (!row) throw new ApiError(telegramProblems.telegram_not_found);

  await rateLimiter.refund(FAILURES_PER_IP, clientIp);
  await rateLimiter.refund(FAILURES_PER_REFERENCE, reference);
  return row;
}

export async function getMemberTelegramRow(
  { database }: Dependencies,
  userId: string,
  id: string,
): Promise<TelegramRow> {
  const [row] = await database
    .select()
    .from(telegrams)
    .where(and(eq(telegrams.id, id), eq(telegrams.userId, userId)));
  if (!row) throw new ApiError(commonProblems.not_found);
  return row;
}

/** Throws a 404 unless `guestProof`, or without one `userId`, identifies the sender of `id`. */
export async function assertSender(
  dependencies: Dependencies,
  id: string,
  { userId, guestProof, clientIp }: { userId?: string; guestProof?: GuestProof; clientIp: string },
): Promise<void> {
  let row: TelegramRow | undefined;
  if (guestProof) row = await getTelegramRowByProof(dependencies, guestProof, clientIp);
  else if (userId) row = await getMemberTelegramRow(dependencies, userId, id);
  if (row?.id !== id) throw new ApiError(commonProblems.not_found);
}

/** Payment, cancellation and the operator's reports all take this lock before they decide. */
export async function lockTelegram(
  transaction: Transaction,
  id: string,
): Promise<TelegramRow | undefined> {
  const [row] = await transaction
    .select()
    .from(telegrams)
    .where(eq(telegrams.id, id))
    .for('update');
  return row;
}

export async function listMemberTelegrams(
  { database, clock }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Telegram>> {
  const { items, nextCursor } = await selectPage(database.select().from(telegrams), {
    query,
    filter: eq(telegrams.userId, userId),
    sortColumns: [telegrams.createdAt, telegrams.id],
    getSortKey: (row) => [row.createdAt, row.id],
    order: 'newestFirst',
  });
  const refunds = await getRefundsByPurchaseId(
    database,
    items.map(({ id }) => id),
  );
  const now = clock.now();
  return { items: items.map((row) => toTelegram(row, now, refunds.get(row.id))), nextCursor };
}
