import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/client.ts';
import { ApiError } from '../../http/problems.ts';
import { serializeMoney } from '../../values/money.ts';
import { feeProblems } from './problems.ts';
import { servicePrices, type PricedService } from './tables.ts';

/** In kuruş. Throws `tariff_unavailable` until the operator has imported the price. */
export async function getServicePrice(queryable: Queryable, service: PricedService) {
  const [price] = await queryable
    .select()
    .from(servicePrices)
    .where(eq(servicePrices.service, service));
  if (!price) throw new ApiError(feeProblems.tariff_unavailable);
  return price.feeKurus;
}

export async function setServicePrices(
  queryable: Queryable,
  prices: (typeof servicePrices.$inferInsert)[],
): Promise<void> {
  await queryable
    .insert(servicePrices)
    .values(prices)
    .onConflictDoUpdate({
      target: servicePrices.service,
      set: { feeKurus: sql`excluded.fee_kurus` },
    });
}

/** Throws `price_changed`, with the current price as `fee`, unless the two amounts are equal. */
export function assertConfirmedPrice(confirmedKurus: number, currentKurus: number): void {
  if (confirmedKurus === currentKurus) return;
  throw new ApiError(feeProblems.price_changed, {
    extensions: { fee: serializeMoney(currentKurus) },
  });
}
