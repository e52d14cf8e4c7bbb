import { z } from '@hono/zod-openapi';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { withMessage } from '../i18n/validationMessages.ts';

const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 30;

const invalidPhoneMessage = {
  en: 'Enter a valid phone number.',
  tr: 'Geçerli bir telefon numarası girin.',
};

/** Trims and lowercases. A Turkish keyboard capitalises the first `i` as `İ`. */
export const EmailSchema = z
  .string()
  .trim()
  .overwrite((email) => email.replaceAll('İ', 'i').toLowerCase())
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());

/** Outputs E.164. A number without a country code is read as Turkish. */
export const PhoneSchema = z
  .string()
  .max(MAX_PHONE_LENGTH)
  .transform((text, context) => {
    const phone = parsePhoneNumberFromString(text, 'TR');
    if (phone?.isValid()) return String(phone.number);
    context.addIssue({ code: 'custom', ...withMessage(invalidPhoneMessage) });
    return z.NEVER;
  });

/** For labels: `+905321234567` → `+90 532 123 45 67`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
