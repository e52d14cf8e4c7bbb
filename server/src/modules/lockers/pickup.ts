import {
  decryptText,
  encryptText,
  generateDigits,
  hashWithSecrets,
  type AppSecrets,
} from '../../values/secrets.ts';
import type { LockerParcelRow } from './tables.ts';

const PICKUP_CODE_LENGTH = 6;
/** Digits pack in pairs in Code 128, which keeps the bars wide on a phone's screen. */
const PICKUP_BARCODE_LENGTH = 16;

interface Pickup {
  pickupCode: string;
  pickupBarcode: string;
}

/** The pickup columns of a parcel that is not `ready`. */
export const NO_PICKUP = { pickupCodeHash: null, pickupBarcodeHash: null, encryptedPickup: null };

export function hashPickupValue(appSecrets: AppSecrets, value: string) {
  return hashWithSecrets(appSecrets, 'lockerPickup', value.replace(/\s/g, ''));
}

/** The pickup columns for new random values, with a code whose hash is not in `usedCodeHashes`. */
export function generatePickupColumns(appSecrets: AppSecrets, usedCodeHashes: (string | null)[]) {
  let pickupCode: string;
  do {
    pickupCode = generateDigits(PICKUP_CODE_LENGTH);
  } while (hashPickupValue(appSecrets, pickupCode).some((hash) => usedCodeHashes.includes(hash)));

  const pickup: Pickup = { pickupCode, pickupBarcode: generateDigits(PICKUP_BARCODE_LENGTH) };
  return {
    pickupCodeHash: hashPickupValue(appSecrets, pickup.pickupCode)[0],
    pickupBarcodeHash: hashPickupValue(appSecrets, pickup.pickupBarcode)[0],
    encryptedPickup: encryptText(appSecrets, JSON.stringify(pickup)),
  };
}

/** The values of a parcel that can be collected at `now`, whether or not the expiry job has run. */
export function readPickup(
  appSecrets: AppSecrets,
  { encryptedPickup, expiresAt }: LockerParcelRow,
  now: Date,
): (Pickup & { expiresAt: Date }) | null {
  if (!encryptedPickup || !expiresAt || expiresAt <= now) return null;
  const pickup: Pickup = JSON.parse(decryptText(appSecrets, encryptedPickup));
  return { ...pickup, expiresAt };
}
