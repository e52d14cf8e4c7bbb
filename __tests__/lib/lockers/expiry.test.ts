import { i18n } from '@/lib/i18n/i18n';
import { formatTimeLeft } from '@/lib/lockers/expiry';

it.each([
  ['2030-01-04T00:00:00Z', '3 days left'],
  ['2030-01-02T04:30:00Z', '1 day 4 h left'],
  ['2030-01-01T03:00:00Z', '3 h left'],
  ['2030-01-01T03:20:00Z', '3 h 20 min left'],
  ['2030-01-01T00:00:20Z', '1 min left'],
])('formats the time until %s as "%s"', (expiresAt, expected) => {
  const now = Date.parse('2030-01-01T00:00:00Z');
  expect(formatTimeLeft(i18n.getFixedT('en'), expiresAt, now)).toBe(expected);
});
