import type { Transaction } from '../../database/client.ts';
import { generateDigits } from '../../values/secrets.ts';
import { HOME_COUNTRY } from '../postalCodes/countries.ts';
import { shipments } from '../tracking/tables.ts';
import type { ConsignmentRow } from './tables.ts';

const DOMESTIC_PREFIX = 'KT';
const DOMESTIC_DIGIT_COUNT = 11;
/** UPU S10 service indicators: R is a registered letter, C a parcel. */
const S10_PREFIXES = { document: 'RT', parcel: 'CT' };
const S10_WEIGHTS = [8, 6, 4, 2, 3, 5, 9, 7];
const MAX_ATTEMPT_COUNT = 10;

type BarcodeSource = Pick<ConsignmentRow, 'scope' | 'parcel'>;

/** `serialNumber` has 8 digits. */
export function calculateS10CheckDigit(serialNumber: string): number {
  const sum = S10_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(serialNumber[index]),
    0,
  );
  const checkValue = 11 - (sum % 11);
  return checkValue === 11 ? 5 : checkValue % 10;
}

/** Random, because tracking is public and a sequence would reveal the next sender's number. */
function generateBarcode({ scope, parcel }: BarcodeSource): string {
  if (scope === 'domestic') return DOMESTIC_PREFIX + generateDigits(DOMESTIC_DIGIT_COUNT);
  const serialNumber = generateDigits(S10_WEIGHTS.length);
  const checkDigit = calculateS10CheckDigit(serialNumber);
  return `${S10_PREFIXES[parcel.type]}${serialNumber}${checkDigit}${HOME_COUNTRY}`;
}

/** Creates an empty shipment with an unused number. S10 has few enough serials to collide. */
export async function reserveBarcode(
  transaction: Transaction,
  source: BarcodeSource,
  now: Date,
): Promise<string> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const [shipment] = await transaction
      .insert(shipments)
      .values({ trackingNo: generateBarcode(source), lastUpdate: now })
      .onConflictDoNothing()
      .returning();
    if (shipment) return shipment.trackingNo;
  }
  throw new Error(`No unused ${source.scope} barcode after ${MAX_ATTEMPT_COUNT} attempts`);
}
