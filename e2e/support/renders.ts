import type { Page } from '@playwright/test';

/** Scripted push messages would add requests and renders to a measurement. */
export const PUSH_OFF = { 'preview.push': 'off' };

/** Shorter than the pickup screen's clock tick. */
const IDLE_TIMEOUT_MS = 700;

/** The fields of a React fiber that React DevTools also reads. */
type Fiber = {
  type: (() => unknown) | object | string | null;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
};

type RenderLog = { counts: Record<string, number>; lastCommitTime: number };

declare global {
  interface Window {
    renderLog: RenderLog;
  }
}

/** Runs in the page. React calls this hook after each commit, in production builds too. */
function installCommitHook() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderLog = { counts: {}, lastCommitTime: 0 };

  function visitFiber(fiber: Fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) {
      const name = (typeof fiber.type === 'function' && fiber.type.name) || 'other';
      window.renderLog.counts[name] = (window.renderLog.counts[name] ?? 0) + 1;
    }
    // An unchanged child pointer means that React skipped the subtree, whose flags are then stale.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
  }

  Object.assign(window, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
        window.renderLog.lastCommitTime = performance.now();
        visitFiber(root.current);
      },
    },
  });
}

/** Call before the app opens. Counting starts again with each page load. */
export async function recordRenders(page: Page) {
  await page.addInitScript(installCommitHook);
}

/** Waits until React is idle, then returns and resets the render count of each component. */
export async function takeRenderCounts(page: Page): Promise<Record<string, number>> {
  const startTime = await page.evaluate(() => performance.now());
  await page.waitForFunction(
    ([start, timeout]) =>
      performance.now() - Math.max(start, window.renderLog.lastCommitTime) > timeout,
    [startTime, IDLE_TIMEOUT_MS],
    { polling: 100 },
  );
  return page.evaluate(() => {
    const { counts } = window.renderLog;
    window.renderLog.counts = {};
    return counts;
  });
}

/** The render count of each component while `action` runs. */
export async function countRenders(page: Page, action: () => Promise<unknown>) {
  await takeRenderCounts(page);
  await action();
  return takeRenderCounts(page);
}
