import type { PushGateway, PushMessage } from '@/lib/services/AppServices';

const MESSAGE_INTERVAL_MS = 5000;

/** Played in a loop. The dev server's simulator makes the changes that these messages announce. */
const script: PushMessage[] = [{ type: 'locker:update' }, { type: 'telegram:update' }];

/** A push gateway that accepts registration and emits scripted status events. */
export function createFakePush(): PushGateway {
  return {
    register: () => Promise.resolve('dev-push-token'),
    onMessage(callback) {
      let messageCount = 0;
      const timer = setInterval(() => {
        const message = script[messageCount++ % script.length];
        if (message) callback(message);
      }, MESSAGE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
