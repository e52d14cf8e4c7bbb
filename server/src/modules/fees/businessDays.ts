import { sql, type Placeholder } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../../database/client.ts';
import { addCalendarDays } from '../../values/dates.ts';

const SUNDAY = 0;
const SATURDAY = 6;

// Several years of holidays: further than any delivery or pickup date.
const MAX_LOADED_HOLIDAY_COUNT = 60;

type HolidayDates = ReadonlySet<string>;

/** A select field with the holidays from `fromDate` on, for a query that needs them as well. */
export function getHolidaysField(fromDate: string | Placeholder) {
  return sql<string[]>`array(
    select to_char(date, 'YYYY-MM-DD') from holidays
    where date >= ${fromDate} order by date limit ${MAX_LOADED_HOLIDAY_COUNT}
  )`;
}

export async function loadHolidays(queryable: Queryable, fromDate: string): Promise<HolidayDates> {
  const { rows } = await queryable.execute<{ dates: string[] }>(
    sql`select ${getHolidaysField(fromDate)} as dates`,
  );
  return new Set(getFirstRow(rows).dates);
}

function isBusinessDay(date: string, holidayDates: HolidayDates): boolean {
  const weekday = new Date(date).getUTCDay();
  return weekday !== SATURDAY && weekday !== SUNDAY && !holidayDates.has(date);
}

/** `date` itself if it is a business day, otherwise the next one. */
function getFirstBusinessDay(date: string, holidayDates: HolidayDates): string {
  let candidate = date;
  while (!isBusinessDay(candidate, holidayDates)) candidate = addCalendarDays(candidate, 1);
  return candidate;
}

/** Counts from the first business day on or after `date`: Saturday plus one is Tuesday. */
export function addBusinessDays(date: string, dayCount: number, holidayDates: HolidayDates) {
  let result = getFirstBusinessDay(date, holidayDates);
  for (let index = 0; index < dayCount; index += 1) {
    result = getFirstBusinessDay(addCalendarDays(result, 1), holidayDates);
  }
  return result;
}

/** The first `dayCount` business days on or after `fromDate`. */
export function listBusinessDays(fromDate: string, dayCount: number, holidayDates: HolidayDates) {
  return Array.from({ length: dayCount }, (_, index) =>
    addBusinessDays(fromDate, index, holidayDates),
  );
}
