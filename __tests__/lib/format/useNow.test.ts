import { act, renderHook } from '@testing-library/react-native';

import { useNow } from '@/lib/format/useNow';

const START_MS = Date.parse('2027-01-10T09:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

it('updates twice a minute', () => {
  const { result } = renderHook(() => useNow());

  act(() => jest.advanceTimersByTime(45_000));

  expect(result.current).toBe(START_MS + 30_000);
});

it('also updates at the deadline', () => {
  const { result } = renderHook(() => useNow('2027-01-10T09:00:05Z'));

  act(() => jest.advanceTimersByTime(5000));

  expect(result.current).toBe(START_MS + 5000);
});

it('keeps its first value when mounting takes a few milliseconds', () => {
  const { result } = renderHook(() => {
    const now = useNow();
    jest.setSystemTime(START_MS + 5);
    return now;
  });

  expect(result.current).toBe(START_MS);
});
