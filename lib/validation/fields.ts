import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isPhoneComplete, normalizePhone } from '@/lib/format/phone';

/** Trimmed text that must not be empty. */
export function createTextSchema(t: TFunction, maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, t('common.required'))
    .max(maxLength, t('common.tooLong', { maxLength }));
}

/** Parses a phone number as typed into `+905321234567`. */
export function createPhoneSchema(t: TFunction) {
  return z
    .string()
    .min(1, t('common.required'))
    .transform(normalizePhone)
    .refine(isPhoneComplete, t('common.invalidPhone'));
}
