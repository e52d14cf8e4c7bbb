import type { RealtimeMessage } from './publish.ts';

/** Covers the time between a client's request and its socket joining the room. */
const REPLAY_WINDOW_MS = 10_000;

type UpdateMessage = Extract<RealtimeMessage, { update: object }>;

/**
 * Keeps the latest update of each room for one to two replay windows. Two generations make expiry
 * a pointer swap, whatever the rate of updates.
 */
export function createRecentUpdates() {
  let currentUpdates = new Map<string, UpdateMessage>();
  let previousUpdates = new Map<string, UpdateMessage>();
  const timer = setInterval(() => {
    previousUpdates = currentUpdates;
    currentUpdates = new Map();
  }, REPLAY_WINDOW_MS).unref();

  return {
    saveUpdate: (room: string, message: UpdateMessage) => void currentUpdates.set(room, message),
    findUpdate: (room: string) => currentUpdates.get(room) ?? previousUpdates.get(room),
    stop: () => clearInterval(timer),
  };
}

export type RecentUpdates = ReturnType<typeof createRecentUpdates>;
