import type { TFunction } from 'i18next';
import { z } from 'zod';

const MEASUREMENT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Each captures the lira, then the kuruş. */
const MONEY_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1250,50 or 1250.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/, // 1.250,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/, // 1,250.50
];

/** `1.250` is 1250 in Turkish and 1.25 in English. */
const AMBIGUOUS_MONEY_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const MAX_MONEY_AMOUNT = 999_999_999;

/**
 * A weight or length with a decimal point or comma, whichever the phone's keypad offers. None
 * reaches 1,000, so a separator never groups digits. `NaN` for any other text.
 */
export function parseMeasurement(text: string): number {
  const trimmedText = text.trim();
  return MEASUREMENT_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

const removeSymbols = (text: string) => text.replace(/[\s₺]/g, '');

function parseMoney(text: string): number {
  const amount = removeSymbols(text);
  const match = MONEY_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match) return NaN;
  const [, lira = '', kurus = ''] = match;
  return Number(`${lira.replace(/\D/g, '')}.${kurus}`);
}

/** `1.250,50` → `1250.50`, the API's format. `text` must have passed `createMoneySchema`. */
export function toMoney(text: string): string {
  return parseMoney(text).toFixed(2);
}

/** An amount of lira above zero, as typed in either language's notation. */
export function createMoneySchema(t: TFunction) {
  return z.string().superRefine((text, context) => {
    const amount = parseMoney(text);
    if (text.trim() === '') context.addIssue(t('common.required'));
    else if (AMBIGUOUS_MONEY_PATTERN.test(removeSymbols(text))) {
      context.addIssue(t('fees.ambiguousAmount', { digits: text.replace(/\D/g, '') }));
    } else if (!(amount > 0 && amount <= MAX_MONEY_AMOUNT)) {
      context.addIssue(t('fees.invalidAmount'));
    }
  });
}
