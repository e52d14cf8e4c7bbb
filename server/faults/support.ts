import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getFirstRow } from '../src/database/client.ts';

const POLL_INTERVAL_MS = 250;

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence of choices. */
export function createRandom(seed: string) {
  let drawCount = 0;
  const drawInteger = (limit: number) =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % limit;

  return {
    /** From 0 to `limit - 1`. */
    drawInteger,
    drawChance: (percentage: number) => drawInteger(100) < percentage,
    pickItem: <Item>(items: Item[]) => getFirstRow(items.slice(drawInteger(items.length))),
    shuffleItems: <Item>(items: Item[]) =>
      items
        .map((item) => ({ item, rank: drawInteger(2 ** 32) }))
        .sort((left, right) => left.rank - right.rank)
        .map(({ item }) => item),
  };
}

/** Returns whether `isSatisfied` became true within `timeoutMs`. */
export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>, timeoutMs: number) {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) return false;
    await sleep(POLL_INTERVAL_MS);
  }
  return true;
}

export function logProgress(message: string): void {
  console.log(`${process.uptime().toFixed(0).padStart(4)} s  ${message}`);
}
