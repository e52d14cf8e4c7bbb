import { z } from '@hono/zod-openapi';
import { LOCALES, type Language } from '../i18n/language.ts';

export const CURRENCY = 'TRY';

const KURUS_PER_LIRA = 100;

/** A decimal amount of lira, as it appears in responses. */
export const MoneySchema = z
  .string()
  .regex(/^\d{1,9}(\.\d{1,2})?$/)
  .openapi({ example: '412.50' });

/** A decimal amount of lira in a request, parsed to kuruş. */
export const MoneyInputSchema = MoneySchema.transform(parseMoney);

/** `'412.5'` → `41250`. `amount` must match `MoneySchema`. */
export function parseMoney(amount: string): number {
  const [lira, fraction = ''] = amount.split('.');
  return Number(lira) * KURUS_PER_LIRA + Number(fraction.padEnd(2, '0'));
}

/** `41250` → `'412.50'`. */
export function serializeMoney(kurus: number): string {
  return (kurus / KURUS_PER_LIRA).toFixed(2);
}

/** For mail and pages: `41250` → `₺412,50` in Turkish. */
export function formatMoney(kurus: number, language: Language): string {
  return (kurus / KURUS_PER_LIRA).toLocaleString(LOCALES[language], {
    style: 'currency',
    currency: CURRENCY,
    currencyDisplay: 'narrowSymbol',
  });
}

/** The `fee` and `currency` fields of a response. */
export function toPrice(feeKurus: number) {
  return { fee: serializeMoney(feeKurus), currency: CURRENCY } as const;
}
