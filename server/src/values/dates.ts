import { tz, TZDate } from '@date-fns/tz';
import { z } from '@hono/zod-openapi';
import { format, parseISO, setHours } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { LOCALES, type Language } from '../i18n/language.ts';

// A "date" is a `YYYY-MM-DD` string in this time zone; an "instant" is a `Date`.
const BUSINESS_TIME_ZONE = 'Europe/Istanbul';

// ISO 8601 allows years, such as 0000, that PostgreSQL rejects.
const hasSupportedYear = (value: string) => value >= '1970' && value < '3000';

export const DateSchema = z.iso.date().refine(hasSupportedYear);

/** An instant in a request, with `Z` or an offset. Responses use `z.iso.datetime()`. */
export const InstantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear)
  .transform((value) => new Date(value));

export function toIstanbulDate(instant: Date): string {
  return format(new TZDate(instant, BUSINESS_TIME_ZONE), 'yyyy-MM-dd');
}

/** The instant at which clocks in Istanbul show `hour` on `date`. */
export function toIstanbulInstant(date: string, hour = 0): Date {
  return new Date(setHours(parseISO(date, { in: tz(BUSINESS_TIME_ZONE) }), hour).getTime());
}

export function addCalendarDays(date: string, dayCount: number): string {
  // A date parses as UTC midnight, where every day is equally long.
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

// Constructing a formatter costs far more than using one.
const createFormatters = (options: Intl.DateTimeFormatOptions) => ({
  en: new Intl.DateTimeFormat(LOCALES.en, options),
  tr: new Intl.DateTimeFormat(LOCALES.tr, options),
});
const dateFormatters = createFormatters({ dateStyle: 'long', timeZone: 'UTC' });
const instantFormatters = createFormatters({
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: BUSINESS_TIME_ZONE,
});

/** For mail and pages: `12 January 2027`. */
export function formatDate(date: string, language: Language): string {
  return dateFormatters[language].format(new Date(date));
}

/** For mail and pages, in Istanbul time: `12 January 2027 at 14:30`. */
export function formatInstant(instant: Date, language: Language): string {
  return instantFormatters[language].format(instant);
}
