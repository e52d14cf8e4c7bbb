import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_WIDTH = 20;

/** Swipes with a finger: a mouse drag would end in a click. */
export async function swipeLeft(locator: Locator) {
  const page = locator.page();
  const box = (await locator.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (stepIndex: number) => [
    { x: box.x + box.width - STEP_WIDTH * (stepIndex + 1), y: box.y + box.height / 2 },
  ];

  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: getTouchPoints(stepIndex),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
