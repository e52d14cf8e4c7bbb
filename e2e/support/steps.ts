import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/steps/useDoubleTapGuard';

/** Presses a step's primary button, then waits so that the next press is not a double tap. */
export async function pressStepButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}
