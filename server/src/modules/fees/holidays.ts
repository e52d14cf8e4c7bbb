import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addCalendarDays } from '../../values/dates.ts';
import { holidays } from './tables.ts';

const FIXED_HOLIDAYS = ['01-01', '04-23', '05-01', '05-19', '07-15', '08-30', '10-29'];

const RAMAZAN_DAY_COUNT = 3;
const KURBAN_DAY_COUNT = 4;

/** The first days of Ramazan Bayramı and Kurban Bayramı, which follow the lunar calendar. */
const FEAST_STARTS = [
  { year: 2027, ramazan: '03-09', kurban: '05-16' },
  { year: 2028, ramazan: '02-26', kurban: '05-05' },
  { year: 2029, ramazan: '02-14', kurban: '04-24' },
  { year: 2030, ramazan: '02-04', kurban: '04-13' },
];

function listConsecutiveDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

/** Replaces every year that `dates` mention, and keeps the others. */
export async function replaceHolidays(database: Database, dates: string[]): Promise<void> {
  const years = [...new Set(dates.map((date) => date.slice(0, 4)))];
  await database.transaction(async (transaction) => {
    await transaction
      .delete(holidays)
      .where(inArray(sql`to_char(${holidays.date}, 'YYYY')`, years));
    // A feast day can coincide with a fixed holiday.
    await transaction
      .insert(holidays)
      .values(dates.map((date) => ({ date })))
      .onConflictDoNothing();
  });
}

/** Fills a new database, and never overwrites imported holidays. */
export async function loadPublicHolidays({ database }: Dependencies): Promise<void> {
  if ((await database.$count(holidays)) > 0) return;
  const dates = FEAST_STARTS.flatMap(({ year, ramazan, kurban }) => [
    ...FIXED_HOLIDAYS.map((monthAndDay) => `${year}-${monthAndDay}`),
    ...listConsecutiveDates(`${year}-${ramazan}`, RAMAZAN_DAY_COUNT),
    ...listConsecutiveDates(`${year}-${kurban}`, KURBAN_DAY_COUNT),
  ]);
  await replaceHolidays(database, dates);
}
