import { bahariyeBranch, modaLocker } from '@/__tests__/support/servicePoints';
import { getOpeningStatus } from '@/lib/servicePoints/openingStatus';

const RAMAZAN_BAYRAMI = ['2027-03-09', '2027-03-10', '2027-03-11'];

const toInstant = (istanbulTime: string) => Date.parse(`${istanbulTime}+03:00`);
const getBranchStatus = (istanbulTime: string) =>
  getOpeningStatus(bahariyeBranch, toInstant(istanbulTime), RAMAZAN_BAYRAMI);

it('is open from the opening minute', () => {
  expect(getBranchStatus('2027-01-11T08:30')).toEqual({ kind: 'open', closesAt: '12:30' });
});

it.each([
  ['at the lunch break', '2027-01-11T12:30', { dayOffset: 0, date: '2027-01-11', time: '13:30' }],
  [
    'after midnight in Istanbul',
    '2027-01-12T00:30',
    { dayOffset: 0, date: '2027-01-12', time: '08:30' },
  ],
  ['on Friday evening', '2027-01-15T17:00', { dayOffset: 3, date: '2027-01-18', time: '08:30' }],
  ['on a public holiday', '2027-03-09T10:00', { dayOffset: 3, date: '2027-03-12', time: '08:30' }],
])('gives the next opening %s', (_name, time, nextOpening) => {
  expect(getBranchStatus(time)).toEqual({ kind: 'closed', nextOpening });
});

it('keeps a locker open on a public holiday', () => {
  const locker = { ...modaLocker, openingHours: bahariyeBranch.openingHours };

  expect(getOpeningStatus(locker, toInstant('2027-03-09T10:00'), RAMAZAN_BAYRAMI).kind).toBe(
    'open',
  );
});

it('recognises a point that never closes', () => {
  expect(getOpeningStatus(modaLocker, 0, [])).toEqual({ kind: 'alwaysOpen' });
});

it('gives no opening for a point without hours', () => {
  expect(getOpeningStatus({ ...modaLocker, openingHours: [] }, 0, [])).toEqual({ kind: 'closed' });
});
