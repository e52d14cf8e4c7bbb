import type { Queryable } from '../../database/client.ts';
import { createValidationError } from '../../http/problems.ts';
import { addCalendarDays, toIstanbulDate } from '../../values/dates.ts';
import { toPrice } from '../../values/money.ts';
import { listBusinessDays, loadHolidays } from '../fees/businessDays.ts';
import { getServicePrice } from '../fees/prices.ts';
import { quoteParcel } from '../fees/quotes.ts';
import { consignmentMessages } from './problems.ts';
import type { QuoteQuery } from './schemas.ts';

const PICKUP_DAY_COUNT = 6;

/** Starts tomorrow, so that a day's pickup list is complete when the couriers set out. */
async function listPickupDates(queryable: Queryable, now: Date): Promise<string[]> {
  const tomorrow = addCalendarDays(toIstanbulDate(now), 1);
  return listBusinessDays(tomorrow, PICKUP_DAY_COUNT, await loadHolidays(queryable, tomorrow));
}

export async function getPickupOptions(queryable: Queryable, now: Date) {
  const feeKurus = await getServicePrice(queryable, 'parcel_pickup');
  return { ...toPrice(feeKurus), dates: await listPickupDates(queryable, now) };
}

/** `feeKurus` is the total. Throws a validation error for a `pickupDate` that is not on offer. */
export async function quoteConsignment(
  queryable: Queryable,
  { origin, destination, type, weightKg, dims, pickupDate }: QuoteQuery,
  now: Date,
) {
  if (pickupDate && !(await listPickupDates(queryable, now)).includes(pickupDate)) {
    throw createValidationError({ pickupDate: consignmentMessages.pickupDateUnavailable });
  }
  const quote = await quoteParcel(queryable, {
    origin,
    destination,
    parcel: { type, weightKg, ...dims },
    handoverDate: pickupDate ?? toIstanbulDate(now),
  });
  const pickupFeeKurus = pickupDate ? await getServicePrice(queryable, 'parcel_pickup') : null;
  return { ...quote, feeKurus: quote.feeKurus + (pickupFeeKurus ?? 0), pickupFeeKurus };
}
