import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test as baseTest } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 390, height: 844 };
// Sheets and layout are animated from JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 500;

type CaptureOptions = {
  /** Adds a picture of this height, to show the whole of a screen that scrolls. */
  fullHeight?: number;
};

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The preview has no frames, and this mode needs no second page.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // These rules concern browser documents and keyboards, not a phone app.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export const test = baseTest.extend<{
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}>({
  capture: async ({ page }, use, { file, project }) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.parse(file).name);

    await use(async (name, { fullHeight } = {}) => {
      async function saveScreenshot(viewport: typeof LARGE_PHONE, suffix = `${viewport.width}`) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: path.join(directory, `${name}.${project.name}.${suffix}.png`),
          animations: 'disabled',
        });
      }

      await saveScreenshot(LARGE_PHONE);
      await saveScreenshot(SMALL_PHONE);
      if (fullHeight) await saveScreenshot({ ...LARGE_PHONE, height: fullHeight }, 'full');
      await page.setViewportSize(LARGE_PHONE);
      expect.soft(await listSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
