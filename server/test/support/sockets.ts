import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects a socket that closes with the test. `events` collects `[name, payload]` pairs. */
export async function connectSocket(server: { url: string }, token?: string) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 50,
  });
  onTestFinished(() => void socket.close());
  const events: [string, Record<string, string>][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, events };
}
