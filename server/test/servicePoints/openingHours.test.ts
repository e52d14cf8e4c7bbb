import { describe, expect, it } from 'vitest';
import {
  ALWAYS_OPEN,
  formatOpeningHours,
  groupOpeningHours,
  parsePeriods,
} from '../../src/modules/servicePoints/openingHours.ts';

const morning = { opensAt: '08:30', closesAt: '12:30' };
const afternoon = { opensAt: '13:30', closesAt: '17:00' };
const splitDay = [morning, afternoon];

describe('parsePeriods', () => {
  it.each(['08:30-12:30 13:30-17:00', '8.30 – 12.30, 13.30 – 17.00'])('reads %s', (text) => {
    expect(parsePeriods(text)).toEqual(splitDay);
  });

  it.each(['closed', 'KAPALI', 'Kapalı'])('reads %s as no periods', (text) => {
    expect(parsePeriods(text)).toEqual([]);
  });

  it.each(['17:00-08:30', '08:30-13:00 12:00-17:00', '08:00-24:30', '08:60-12:00', '9-5', 'open'])(
    'refuses %s',
    (text) => {
      expect(parsePeriods(text)).toBeUndefined();
    },
  );
});

describe('groupOpeningHours', () => {
  it('does not merge equal days across a closed one', () => {
    expect(groupOpeningHours([[morning], [morning], [], [morning], [], [], []])).toEqual([
      { weekdays: [1, 2], periods: [morning] },
      { weekdays: [4], periods: [morning] },
    ]);
  });
});

describe('formatOpeningHours', () => {
  const openingHours = [
    { weekdays: [1, 2, 3, 4, 5], periods: splitDay },
    { weekdays: [6], periods: [morning] },
  ];

  it.each([
    ['en', 'Mon–Fri 08:30–12:30, 13:30–17:00; Sat 08:30–12:30'],
    ['tr', 'Pzt–Cum 08:30–12:30, 13:30–17:00; Cmt 08:30–12:30'],
  ] as const)('writes split days in %s', (language, expected) => {
    expect(formatOpeningHours(openingHours, language)).toBe(expected);
  });

  it('names a point that never closes', () => {
    expect(formatOpeningHours(ALWAYS_OPEN, 'en')).toBe('Open 24 hours');
  });

  it('names a point that never opens', () => {
    expect(formatOpeningHours([], 'en')).toBe('Temporarily closed');
  });
});
