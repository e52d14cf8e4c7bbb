import { useFormat } from '@/lib/format/useFormat';

/** Türkiye keeps UTC+3 all year. */
const TURKISH_UTC_OFFSET_MS = 3 * 3_600_000;

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Formats in the recipient's time zone, in which the sender chose the hour, wherever the phone is. */
export function useTelegramTime() {
  const { getRelativeDay, formatWeekdayDate } = useFormat();
  const toTurkishIso = (instant: string) =>
    new Date(Date.parse(instant) + TURKISH_UTC_OFFSET_MS).toISOString();
  const formatTime = (instant: string) => toTurkishIso(instant).slice(11, 16);

  return {
    formatTime,
    /** "Tomorrow, 17:00" or "Sat 16 Jan, 17:00". */
    formatDayAndTime: (instant: string) => {
      const date = toTurkishIso(instant).slice(0, 10);
      return `${getRelativeDay(date) ?? formatWeekdayDate(date)}, ${formatTime(instant)}`;
    },
  };
}
