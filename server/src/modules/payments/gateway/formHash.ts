import { createHash } from 'node:crypto';

const UNSIGNED_FIELD_NAMES = new Set(['HASH', 'ENCODING']);

function escapeValue(value: string): string {
  return value.replaceAll('\\', '\\\\').replaceAll('|', '\\|');
}

/** Computes NestPay's `ver3` hash: SHA-512 of the values, ordered by name, and the store key. */
export function computeFormHash(fields: Record<string, string>, storeKey: string): string {
  const values = Object.entries(fields)
    .map(([name, value]) => ({ name: name.toUpperCase(), value }))
    .filter(({ name }) => !UNSIGNED_FIELD_NAMES.has(name))
    // Code unit order: a Turkish collation would sort `i` and `I` differently from the bank.
    .sort((left, right) => (left.name < right.name ? -1 : 1))
    .map(({ value }) => value);

  const signedText = [...values, storeKey].map(escapeValue).join('|');
  return createHash('sha512').update(signedText, 'utf8').digest('base64');
}
