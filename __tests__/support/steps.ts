import { act } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/steps/useDoubleTapGuard';

import { pressButton } from './forms';

/** Presses a step's primary button, then waits so that the next press is not a double tap. */
export async function pressStepButton(name: string) {
  await pressButton(name);
  await act(() => new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)));
}
