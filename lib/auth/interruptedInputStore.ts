import { create } from 'zustand';

/** The values of the forms that were open when the session expired, by route key. Never stored. */
const useInterruptedInputStore = create<Record<string, object | undefined>>(() => ({}));

export function saveInterruptedInput(routeKey: string, values: object): void {
  useInterruptedInputStore.setState({ [routeKey]: values });
}

/** Returns the values once. */
export function takeInterruptedInput(routeKey: string): object | undefined {
  const values = useInterruptedInputStore.getState()[routeKey];
  useInterruptedInputStore.setState({ [routeKey]: undefined });
  return values;
}

export function clearInterruptedInput(): void {
  useInterruptedInputStore.setState({}, true);
}
