import { z } from '@hono/zod-openapi';
import type { Language, LocalizedText } from '../../i18n/language.ts';
import { foldForSearch } from '../../i18n/turkishText.ts';

const PeriodSchema = z.object({
  opensAt: z.string().openapi({ example: '08:30' }),
  closesAt: z.string().describe('Exclusive; `24:00` is the end of the day.'),
});

export const OpeningHoursSchema = z
  .array(
    z.object({
      weekdays: z.array(z.int()).describe('Consecutive ISO weekdays: 1 is Monday, 7 is Sunday.'),
      periods: z.array(PeriodSchema).describe('In order, without overlap.'),
    }),
  )
  .describe('In Istanbul time. The point is closed on a weekday that is not listed.')
  .openapi('OpeningHours');

type Period = z.infer<typeof PeriodSchema>;
export type OpeningHours = z.infer<typeof OpeningHoursSchema>;

export const ALWAYS_OPEN: OpeningHours = [
  { weekdays: [1, 2, 3, 4, 5, 6, 7], periods: [{ opensAt: '00:00', closesAt: '24:00' }] },
];

const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  tr: ['Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt', 'Paz'],
};
const ALWAYS_OPEN_TEXT: LocalizedText = { en: 'Open 24 hours', tr: '24 saat açık' };
const CLOSED_TEXT: LocalizedText = { en: 'Temporarily closed', tr: 'Geçici olarak kapalı' };

function formatPeriods(periods: Period[]): string {
  return periods.map(({ opensAt, closesAt }) => `${opensAt}–${closesAt}`).join(', ');
}

function formatWeekdays(weekdays: number[], language: Language): string {
  const [first, ...others] = weekdays.map((weekday) => WEEKDAY_NAMES[language][weekday - 1]);
  return [first, ...others.slice(-1)].join('–');
}

/** Merges consecutive days with equal periods. `dailyPeriods` starts with Monday. */
export function groupOpeningHours(dailyPeriods: Period[][]): OpeningHours {
  const groups: OpeningHours = [];
  for (const [index, periods] of dailyPeriods.entries()) {
    const previous = groups.at(-1);
    if (previous && formatPeriods(previous.periods) === formatPeriods(periods)) {
      previous.weekdays.push(index + 1);
    } else {
      groups.push({ weekdays: [index + 1], periods });
    }
  }
  return groups.filter(({ periods }) => periods.length > 0);
}

/** `Mon–Fri 08:30–12:30, 13:30–17:00; Sat 09:00–13:00` */
export function formatOpeningHours(openingHours: OpeningHours, language: Language): string {
  const [first] = openingHours;
  if (!first) return CLOSED_TEXT[language];
  if (first.weekdays.length === 7 && formatPeriods(first.periods) === '00:00–24:00') {
    return ALWAYS_OPEN_TEXT[language];
  }
  return openingHours
    .map(
      ({ weekdays, periods }) => `${formatWeekdays(weekdays, language)} ${formatPeriods(periods)}`,
    )
    .join('; ');
}

const TIME_PATTERN = String.raw`([01]?\d|2[0-4])[:.]([0-5]\d)`;
const PERIOD_PATTERN = new RegExp(`^${TIME_PATTERN}-${TIME_PATTERN}$`);

function parsePeriod(text: string): Period | undefined {
  const [, opensHour, opensMinute, closesHour, closesMinute] = PERIOD_PATTERN.exec(text) ?? [];
  if (!opensHour || !closesHour) return undefined;
  const opensAt = `${opensHour.padStart(2, '0')}:${opensMinute}`;
  const closesAt = `${closesHour.padStart(2, '0')}:${closesMinute}`;
  return opensAt < closesAt && closesAt <= '24:00' ? { opensAt, closesAt } : undefined;
}

/** Parses one day: `08:30-12:30 13:30-17:00` or `closed`. Returns undefined for anything else. */
export function parsePeriods(text: string): Period[] | undefined {
  if (['closed', 'kapali'].includes(foldForSearch(text))) return [];
  const periods: Period[] = [];
  for (const periodText of text.replace(/\s*[-–]\s*/g, '-').split(/[\s,;]+/)) {
    const period = parsePeriod(periodText);
    if (!period || period.opensAt <= (periods.at(-1)?.closesAt ?? '')) return undefined;
    periods.push(period);
  }
  return periods;
}
