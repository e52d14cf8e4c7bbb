import { formatWithMask } from 'react-native-mask-input';

const TURKISH_MASK = [...'+90 ### ### ## ##'].map((symbol) => (symbol === '#' ? /\d/ : symbol));
const TURKISH_NUMBER_LENGTH = 10;

/** Converts a number as people write it to `+` and digits. Without a country code it is Turkish. */
export function normalizePhone(text: string): string {
  const digits = text.replace(/\D/g, '');
  let international = `90${digits}`;
  // No Turkish subscriber number starts with 9, so a leading 9 belongs to the country code.
  if (text.includes('+') || digits.startsWith('9')) international = digits;
  else if (digits.startsWith('00')) international = digits.slice(2);
  return `+${international.replace(/^900/, '90')}`;
}

export function isPhoneComplete(phone: string): boolean {
  return phone.startsWith('+90')
    ? /^\+90[2-58]\d{9}$/.test(phone)
    : /^\+[1-9]\d{6,14}$/.test(phone);
}

/** Groups a Turkish number as `+90 532 123 45 67`; a foreign number keeps its plain digits. */
export function formatPhoneInput(text: string): string {
  // A lone 0 can still become 0532… or 0049….
  if (text === '' || text === '0') return text;
  const phone = normalizePhone(text);
  const nationalNumber = phone.slice('+90'.length);
  // The mask would cut surplus digits off silently and leave a different, valid number.
  const fitsMask = nationalNumber.length > 0 && nationalNumber.length <= TURKISH_NUMBER_LENGTH;
  if (!phone.startsWith('+90') || !fitsMask) return phone;
  return formatWithMask({ text: `+90 ${nationalNumber}`, mask: TURKISH_MASK }).masked;
}
