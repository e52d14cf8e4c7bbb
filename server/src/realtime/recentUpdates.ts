/** Covers the time between a client's request and its socket joining the room. */
export const REPLAY_WINDOW_MS = 10_000;

/**
 * Keeps the latest update of each room for one to two replay windows. Two generations make expiry
 * a pointer swap, whatever the rate of updates.
 */
export function createRecentUpdates<Update>() {
  let currentUpdates = new Map<string, Update>();
  let previousUpdates = new Map<string, Update>();
  const timer = setInterval(() => {
    previousUpdates = currentUpdates;
    currentUpdates = new Map();
  }, REPLAY_WINDOW_MS);

  return {
    saveUpdate: (room: string, update: Update) => void currentUpdates.set(room, update),
    findUpdate: (room: string) => currentUpdates.get(room) ?? previousUpdates.get(room),
    stop: () => clearInterval(timer),
  };
}
