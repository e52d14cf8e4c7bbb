import { createFormatters } from '@/lib/format/formatters';

// The Jest configuration puts the phone in Europe/Istanbul.
const english = createFormatters('en', '2027-01-20');
const turkish = createFormatters('tr', '2027-01-20');

describe('formatters', () => {
  it.each([
    ['2027-01-10T22:30:00Z', '11 Jan 01:30'],
    ['2027-01-19T21:00:00Z', 'Today 00:00'],
    ['2027-01-19T20:59:00Z', 'Yesterday 23:59'],
    ['2026-12-31T09:00:00Z', '31 Dec 2026 12:00'],
  ])("shows %s in the phone's time zone", (instant, expectedText) => {
    expect(english.formatDateTime(instant)).toBe(expectedText);
  });

  it('names months and weekdays in the chosen language', () => {
    expect(turkish.formatWeekdayDate('2027-01-12')).toBe('12 Oca Sal');
  });

  it("separates an amount's digits as the language does", () => {
    expect([english.formatMoney('1250.50'), turkish.formatMoney('1250.50')]).toEqual([
      '₺1,250.50',
      '₺1.250,50',
    ]);
  });
});
