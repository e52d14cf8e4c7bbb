import { describe, expect, it } from 'vitest';
import {
  addBusinessDays,
  listBusinessDays,
  loadHolidays,
} from '../../src/modules/fees/businessDays.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const holidayDates = await loadHolidays(server.database, '2027-01-01');

describe('addBusinessDays', () => {
  it.each([
    ['a weekend', '2027-01-15', '2027-01-18'],
    ['a weekend start', '2027-01-16', '2027-01-19'],
    ['Ramazan Bayramı', '2027-03-08', '2027-03-12'],
    ['Kurban Bayramı', '2027-05-14', '2027-05-20'],
    ['Republic Day', '2030-10-28', '2030-10-30'],
    ['the new year', '2028-12-29', '2029-01-02'],
  ])('skips %s', (_description, date, expectedDate) => {
    expect(addBusinessDays(date, 1, holidayDates)).toBe(expectedDate);
  });
});

describe('listBusinessDays', () => {
  it('starts with the given date and leaves out closed days', () => {
    expect(listBusinessDays('2027-03-08', 3, holidayDates)).toEqual([
      '2027-03-08',
      '2027-03-12',
      '2027-03-15',
    ]);
  });
});
