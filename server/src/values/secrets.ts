import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  randomInt,
} from 'node:crypto';

// Omits 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V, which people confuse when reading or dictating.
const REFERENCE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** New values are written with the current secret; stored ones may need a fallback. */
export type AppSecrets = [current: string, ...fallbacks: string[]];

/** 256 random bits, URL-safe. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

function generateFromAlphabet(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generateDigits(length: number): string {
  return generateFromAlphabet('0123456789', length);
}

/** Random uppercase letters and digits without look-alikes; 4.5 bits per character. */
export function generateReference(length: number): string {
  return generateFromAlphabet(REFERENCE_ALPHABET, length);
}

/** For values with enough entropy to rule out a search, such as `generateToken` results. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/**
 * For short or guessable values. Returns one hash per secret: store the first, and accept any.
 * `purpose` separates the uses of a secret.
 */
export function hashWithSecrets(
  [currentSecret, ...fallbackSecrets]: AppSecrets,
  purpose: string,
  value: string,
): [current: string, ...fallbacks: string[]] {
  const computeHash = (secret: string) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
  return [computeHash(currentSecret), ...fallbackSecrets.map(computeHash)];
}

function deriveEncryptionKey(secret: string): Buffer {
  return createHmac('sha256', secret).update('encryptionKey').digest();
}

/** For values that must be read back, such as a pickup code. */
export function encryptText([currentSecret]: AppSecrets, plaintext: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveEncryptionKey(currentSecret), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString('base64url');
}

export function decryptText(secrets: AppSecrets, encrypted: string): string {
  const bytes = Buffer.from(encrypted, 'base64url');
  const iv = bytes.subarray(0, IV_BYTES);
  const ciphertext = bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  for (const secret of secrets) {
    const decipher = createDecipheriv(CIPHER, deriveEncryptionKey(secret), iv);
    decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
    try {
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
    } catch {
      // The authentication tag does not match this secret.
    }
  }
  throw new Error('Neither APP_SECRET nor any of APP_SECRET_FALLBACKS decrypts the value');
}
