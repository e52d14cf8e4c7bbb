import { toIstanbulTime } from '@/lib/format/istanbulTime';
import { useFormat } from '@/lib/format/useFormat';

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Formats in the recipient's time zone, in which the sender chose the hour, wherever the phone is. */
export function useTelegramTime() {
  const { getRelativeDay, formatWeekdayDate } = useFormat();

  return {
    formatTime: (instant: string) => toIstanbulTime(Date.parse(instant)).time,
    /** "Tomorrow 17:00" or "Sat 16 Jan 17:00". */
    formatDayAndTime: (instant: string) => {
      const { date, time } = toIstanbulTime(Date.parse(instant));
      return `${getRelativeDay(date) ?? formatWeekdayDate(date)} ${time}`;
    },
  };
}
