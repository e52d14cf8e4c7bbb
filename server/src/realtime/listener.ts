import type pg from 'pg';
import { connectClient } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Stoppable } from '../lifecycle.ts';
import { REALTIME_CHANNEL, type RealtimeMessage } from './publish.ts';

const RECONNECT_DELAY_MS = 1000;

interface ListenerCallbacks {
  onMessage(message: RealtimeMessage): void;
  /** Messages published while the connection was down are lost. */
  onReconnect(): void;
}

/** Receives what `publishRealtime` sends, and reconnects whenever the connection drops. */
export async function startListener(
  { config, logger }: Dependencies,
  { onMessage, onReconnect }: ListenerCallbacks,
): Promise<Stoppable> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopping = false;

  async function connectListener() {
    client = await connectClient(config.databaseUrl);
    if (isStopping) return client.end();
    client.on('notification', ({ payload = '[]' }) => {
      const messages: RealtimeMessage[] = JSON.parse(payload);
      messages.forEach(onMessage);
    });
    client.once('end', scheduleReconnect);
    await client.query(`listen ${REALTIME_CHANNEL}`);
  }

  function scheduleReconnect() {
    if (isStopping) return;
    logger.warn('Realtime listener is disconnected');
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(
      () => void connectListener().then(onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  await connectListener();
  return {
    async stop() {
      isStopping = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
