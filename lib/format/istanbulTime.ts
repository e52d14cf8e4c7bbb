/** Türkiye keeps UTC+3 all year. */
const ISTANBUL_OFFSET_MS = 3 * 3_600_000;

/** The `YYYY-MM-DD` date and `HH:MM` time in Türkiye, wherever the phone is. */
export function toIstanbulTime(epochMs: number): { date: string; time: string } {
  const isoText = new Date(epochMs + ISTANBUL_OFFSET_MS).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}
