import { getFirstRow, type Queryable, type Transaction } from '../../database/client.ts';
import { toPrice } from '../../values/money.ts';
import { generateReference } from '../../values/secrets.ts';
import { assertConfirmedPrice, getServicePrice } from '../fees/prices.ts';
import { validateAddress } from '../postalCodes/addressValidation.ts';
import { toTelegram } from './responses.ts';
import { getCancelDeadline, resolveDeliverAt, type DeliveryChoice } from './schedule.ts';
import type { Telegram, TelegramInput, TelegramQuote } from './schemas.ts';
import { telegrams } from './tables.ts';

const REFERENCE_PREFIX = 'TG';
/** 45 bits: among a million telegrams, one new reference in 40 million collides. */
const REFERENCE_RANDOM_LENGTH = 10;

export async function quoteTelegram(
  database: Queryable,
  choice: DeliveryChoice,
  now: Date,
): Promise<TelegramQuote> {
  const deliverAt = resolveDeliverAt(choice, now);
  const cancelDeadline = getCancelDeadline(deliverAt);
  return {
    ...toPrice(await getServicePrice(database, 'telegram')),
    deliverAt: deliverAt.toISOString(),
    cancelDeadline: now < cancelDeadline ? cancelDeadline.toISOString() : null,
  };
}

/** `userId` is null for a guest. The telegram awaits payment. */
export async function createTelegram(
  transaction: Transaction,
  userId: string | null,
  { deliverOn, deliveryHour, confirmedFee, ...content }: TelegramInput,
  now: Date,
): Promise<Telegram> {
  await validateAddress(transaction, content.recipient, 'recipient', { scope: 'domestic' });
  const deliverAt = resolveDeliverAt({ deliverOn, deliveryHour }, now);
  const feeKurus = await getServicePrice(transaction, 'telegram');
  assertConfirmedPrice(confirmedFee, feeKurus);

  const reference = REFERENCE_PREFIX + generateReference(REFERENCE_RANDOM_LENGTH);
  const row = await transaction
    .insert(telegrams)
    .values({ ...content, reference, userId, deliverAt, feeKurus, createdAt: now })
    .returning()
    .then(getFirstRow);
  return toTelegram(row, now);
}
