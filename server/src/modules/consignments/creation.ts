import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../database/client.ts';
import { toIstanbulInstant } from '../../values/dates.ts';
import { generateReference } from '../../values/secrets.ts';
import { assertConfirmedPrice } from '../fees/prices.ts';
import type { Address } from '../postalCodes/addressSchemas.ts';
import { getScope, validateAddress } from '../postalCodes/addressValidation.ts';
import { recordShipments, type ShipmentLocation } from '../tracking/ingestion.ts';
import { reserveBarcode } from './barcodes.ts';
import { quoteConsignment } from './quotes.ts';
import type { ConsignmentInput } from './schemas.ts';
import { consignments, type ConsignmentRow } from './tables.ts';

const REFERENCE_PREFIX = 'PK';
const REFERENCE_RANDOM_LENGTH = 10;
/** In hours, because `addDays` follows the daylight saving of the server's time zone. */
const VALIDITY_HOURS = 30 * 24;

/** Abroad the province is free text, which must not reach public tracking. */
function toShipmentLocation({ country, province }: Address): ShipmentLocation {
  return getScope(country) === 'domestic' ? { country, province } : { country };
}

/** Gives a locked draft its barcode, makes it trackable and starts its 30 days. */
export async function submitConsignment(
  transaction: Transaction,
  draft: ConsignmentRow,
  { paymentRef, now }: { paymentRef: string | null; now: Date },
): Promise<ConsignmentRow> {
  const barcode = await reserveBarcode(transaction, draft, now);
  await recordShipments(
    transaction,
    [
      {
        trackingNo: barcode,
        origin: toShipmentLocation(draft.sender),
        destination: toShipmentLocation(draft.recipient),
        events: [{ time: now, code: 'PRE_ACCEPTED', place: draft.sender.province }],
      },
    ],
    now,
  );
  const expiresAt = addHours(now, VALIDITY_HOURS);
  return transaction
    .update(consignments)
    .set({ status: 'submitted', barcode, paymentRef, submittedAt: now, expiresAt })
    .where(eq(consignments.id, draft.id))
    .returning()
    .then(getFirstRow);
}

/** A pre-acceptance is submitted at once. An order stays a draft, payable until its pickup day. */
export async function createConsignment(
  transaction: Transaction,
  userId: string,
  input: ConsignmentInput,
  now: Date,
): Promise<ConsignmentRow> {
  const { kind, sender, recipient, type, weightKg, dims, pickupDate } = input;
  await validateAddress(transaction, sender, 'sender', { scope: 'domestic' });
  await validateAddress(transaction, recipient, 'recipient');
  const query = { ...input, origin: sender, destination: recipient };
  const { feeKurus, pickupFeeKurus, etaDaysMax } = await quoteConsignment(transaction, query, now);
  assertConfirmedPrice(input.confirmedFee, feeKurus);

  const draft = await transaction
    .insert(consignments)
    .values({
      reference: REFERENCE_PREFIX + generateReference(REFERENCE_RANDOM_LENGTH),
      userId,
      kind,
      scope: getScope(recipient.country),
      sender,
      recipient,
      parcel: { type, weightKg, ...dims },
      contentDesc: input.contentDesc,
      declaredValueKurus: input.declaredValue,
      pickupDate,
      feeKurus,
      pickupFeeKurus,
      etaDaysMax,
      createdAt: now,
      expiresAt: pickupDate ? toIstanbulInstant(pickupDate) : now,
    })
    .returning()
    .then(getFirstRow);
  if (kind === 'order') return draft;
  return submitConsignment(transaction, draft, { paymentRef: null, now });
}
