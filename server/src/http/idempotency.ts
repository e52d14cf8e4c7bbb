import { z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import type { HonoRequest } from 'hono';
import type { Transaction } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { lockMember } from '../modules/auth/memberLock.ts';
import { decryptText, encryptText, hashToken } from '../values/secrets.ts';
import { idempotencyRecords } from './tables.ts';

export const IdempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().min(16).max(128).describe('Random; repeat it to retry a request.'),
});

interface IdempotentContext {
  req: Pick<HonoRequest, 'path' | 'header' | 'text'>;
  var: { dependencies: Dependencies; member?: { id: string } | null };
}

/**
 * Runs `createResponseBody` once per `Idempotency-Key`, path, member and body; a repeated request
 * gets the first result. The result commits with the write, so a failure stores nothing.
 * A member's requests run one at a time. The route must declare `headers: IdempotencyHeadersSchema`.
 */
export async function runIdempotently<Body extends object>(
  c: IdempotentContext,
  createResponseBody: (transaction: Transaction) => Promise<Body>,
): Promise<Body> {
  const { clock, config, database } = c.var.dependencies;
  const userId = c.var.member?.id ?? null;
  const requestHash = hashToken(
    JSON.stringify([c.req.header('Idempotency-Key'), c.req.path, userId, await c.req.text()]),
  );

  return database.transaction(async (transaction) => {
    if (userId) await lockMember(transaction, userId);
    // A concurrent duplicate waits on this row until the first request commits or rolls back.
    const [record] = await transaction
      .insert(idempotencyRecords)
      .values({ requestHash, userId, createdAt: clock.now() })
      .onConflictDoUpdate({ target: idempotencyRecords.requestHash, set: { requestHash } })
      .returning();
    if (record?.encryptedResponse) {
      return JSON.parse(decryptText(config.appSecrets, record.encryptedResponse));
    }

    const body = await createResponseBody(transaction);
    await transaction
      .update(idempotencyRecords)
      // Responses hold addresses and payment tokens.
      .set({ encryptedResponse: encryptText(config.appSecrets, JSON.stringify(body)) })
      .where(eq(idempotencyRecords.requestHash, requestHash));
    return body;
  });
}
