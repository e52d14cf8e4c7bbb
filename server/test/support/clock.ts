import { add, type Duration } from 'date-fns';

/** Monday 11 January 2027, 10:00 in Istanbul. */
const START_TIME = '2027-01-11T07:00:00.000Z';

/** A clock that moves only when the test moves it. */
export function createTestClock() {
  let time = new Date(START_TIME);
  return {
    now: () => new Date(time),
    set: (instant: string | Date) => void (time = new Date(instant)),
    advance: (duration: Duration) => void (time = add(time, duration)),
    reset: () => void (time = new Date(START_TIME)),
  };
}
