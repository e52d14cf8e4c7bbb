import { i18n } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/settings/settingsStore';

const LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };
const DAY_MS = 86_400_000;
const relativeDayKeys = new Map([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
] as const);

/** An ISO 8601 instant or epoch milliseconds. */
type Instant = string | number;

/** The calendar date (`YYYY-MM-DD`) of an instant in the phone's time zone. */
export function toLocalDate(instant: Instant): string {
  const time = new Date(instant);
  return new Date(time.getTime() - time.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

/** `today` is the phone's calendar date, as `YYYY-MM-DD`. */
export function createFormatters(language: Language, today: string) {
  const locale = LOCALES[language];
  const t = i18n.getFixedT(language);
  // Calendar dates are parsed as UTC midnight, so formatting them in UTC never shifts the day.
  const dayOptions = { day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const yearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, weekday: 'short' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const moneyFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });

  /** "Today", "Tomorrow" or "Yesterday" for such a `YYYY-MM-DD` date. */
  function getRelativeDay(date: string): string | undefined {
    const dayOffset = (Date.parse(date) - Date.parse(today)) / DAY_MS;
    const key = relativeDayKeys.get(dayOffset as -1 | 0 | 1);
    return key && t(key);
  }

  /** "8 Jan" for a `YYYY-MM-DD` date, with the year if it is not this one. */
  function formatDate(date: string): string {
    const format = date.slice(0, 4) === today.slice(0, 4) ? dayFormat : yearFormat;
    return format.format(new Date(date));
  }

  /** "08:47" in the phone's time zone. */
  function formatTime(instant: Instant): string {
    return new Date(instant).toTimeString().slice(0, 5);
  }

  /** "Today 08:47" or "8 Jan 15:20" in the phone's time zone. */
  function formatDateTime(instant: Instant): string {
    const date = toLocalDate(instant);
    return `${getRelativeDay(date) ?? formatDate(date)} ${formatTime(instant)}`;
  }

  /** "8 Jan 15:20" even today: for text that is read on another day. */
  function formatDayAndTime(instant: Instant): string {
    return `${formatDate(toLocalDate(instant))} ${formatTime(instant)}`;
  }

  return {
    today,
    formatDayAndTime,
    getRelativeDay,
    formatDate,
    formatTime,
    formatDateTime,
    /** "Sat 16 Jan" for a `YYYY-MM-DD` date. */
    formatWeekdayDate: (date: string) => weekdayFormat.format(new Date(date)).replace(',', ''),
    /** "09:12" today, otherwise "8 Jan 09:12": reads well inside a sentence. */
    formatRecentTime: (instant: Instant) =>
      toLocalDate(instant) === today ? formatTime(instant) : formatDayAndTime(instant),
    /** Up to two decimals: "21.33" or "21,33". */
    formatNumber: (value: number) => numberFormat.format(value),
    /** "₺1,250.50" or "₺1.250,50" for the API's decimal string. */
    formatMoney: (amount: string) => `₺${moneyFormat.format(Number(amount))}`,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
