import { z } from 'zod';
import { withMessage } from '../i18n/validationMessages.ts';
import { MoneyInputSchema } from '../values/money.ts';

const ONE_SEPARATOR_PATTERN = /^-?\d+([.,]\d+)?$/;
/** `2.000` is two thousand in Turkish and two in English, and `2,000` the reverse. */
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

const numberMessage = withMessage({
  en: 'Expected a number without a thousands separator or a unit, such as 1250 or 1250.5.',
  tr: 'Binlik ayırıcı ve birim olmadan bir sayı girin: 1250 veya 1250,5.',
});

const DecimalTextSchema = z
  .string()
  .refine((text) => ONE_SEPARATOR_PATTERN.test(text), numberMessage)
  .overwrite((text) => text.replace(',', '.'));

const UnambiguousTextSchema = DecimalTextSchema.refine(
  (text) => !AMBIGUOUS_NUMBER_PATTERN.test(text),
  numberMessage,
);

/** A number with a decimal point or comma, and no thousands separator. */
export const CsvNumberSchema = UnambiguousTextSchema.transform(Number);

/** A latitude or longitude. It never reaches 1,000, so three decimals are not ambiguous. */
export const CsvDegreesSchema = DecimalTextSchema.transform(Number);

/** An amount of lira with a decimal point or comma, parsed to kuruş. */
export const CsvMoneySchema = UnambiguousTextSchema.pipe(MoneyInputSchema);
