import type { ServicePoint } from '@/lib/api/servicePoints';
import { toIstanbulTime } from '@/lib/format/istanbulTime';

const DAY_MS = 86_400_000;
/** Longer than a weekend joined to the longest public holiday. */
const SEARCH_DAY_COUNT = 14;

type OpeningStatus =
  | { kind: 'alwaysOpen' }
  | { kind: 'open'; closesAt: string }
  | { kind: 'closed'; nextOpening?: { dayOffset: number; date: string; time: string } };

type Schedule = Pick<ServicePoint, 'type' | 'openingHours'>;

function getPeriods({ type, openingHours }: Schedule, date: string, holidays: string[]) {
  const isStaffed = type === 'office' || type === 'branch';
  if (isStaffed && holidays.includes(date)) return [];
  const weekday = new Date(date).getUTCDay() || 7;
  return openingHours.find(({ weekdays }) => weekdays.includes(weekday))?.periods ?? [];
}

export function isAlwaysOpen({ openingHours: [group] }: Schedule): boolean {
  const period = group?.periods[0];
  return group?.weekdays.length === 7 && period?.opensAt === '00:00' && period.closesAt === '24:00';
}

/** `now` is in epoch milliseconds. Offices and branches close on `holidays` (`YYYY-MM-DD`). */
export function getOpeningStatus(point: Schedule, now: number, holidays: string[]): OpeningStatus {
  if (isAlwaysOpen(point)) return { kind: 'alwaysOpen' };
  const { time } = toIstanbulTime(now);

  for (let dayOffset = 0; dayOffset < SEARCH_DAY_COUNT; dayOffset++) {
    const { date } = toIstanbulTime(now + dayOffset * DAY_MS);
    const period = getPeriods(point, date, holidays).find(
      ({ closesAt }) => dayOffset > 0 || time < closesAt,
    );
    if (!period) continue;
    return dayOffset === 0 && period.opensAt <= time
      ? { kind: 'open', closesAt: period.closesAt }
      : { kind: 'closed', nextOpening: { dayOffset, date, time: period.opensAt } };
  }
  return { kind: 'closed' };
}
