import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/problems.ts';
import type { Stoppable } from '../lifecycle.ts';
import { authenticateSocket, countHandshake } from './handshake.ts';
import { startListener } from './listener.ts';
import type { RealtimeMessage } from './publish.ts';
import { createRecentUpdates, type RecentUpdates } from './recentUpdates.ts';
import { getMemberRoom, getShipmentRoom, getTokenRoom, SHIPMENT_ROOM_PREFIX } from './rooms.ts';

const MAX_SUBSCRIPTION_COUNT = 150;
const MAX_MESSAGE_BYTES = 16 * 1024;

const SubscriptionSchema = z.array(z.string().max(64)).max(MAX_SUBSCRIPTION_COUNT);

/** Repeats what the socket missed between its client's last request and joining `rooms`. */
function replayUpdates(socket: Socket, rooms: Iterable<string>, recentUpdates: RecentUpdates) {
  for (const room of rooms) {
    const message = recentUpdates.findUpdate(room);
    if (message) socket.emit(message.type, message.update);
  }
}

/** Replaces the socket's subscriptions. An invalid list leaves them unchanged. */
function replaceSubscriptions(
  socket: Socket,
  trackingNumbers: unknown,
  recentUpdates: RecentUpdates,
) {
  const result = SubscriptionSchema.safeParse(trackingNumbers);
  if (!result.success) return { ok: false, maxCount: MAX_SUBSCRIPTION_COUNT };
  const rooms = new Set(result.data.map(getShipmentRoom));
  for (const room of socket.rooms) {
    if (room.startsWith(SHIPMENT_ROOM_PREFIX) && !rooms.has(room)) void socket.leave(room);
  }
  const addedRooms = [...rooms].filter((room) => !socket.rooms.has(room));
  void socket.join(addedRooms);
  replayUpdates(socket, addedRooms, recentUpdates);
  return { ok: true };
}

function deliverMessage(io: Server, message: RealtimeMessage, recentUpdates: RecentUpdates): void {
  switch (message.type) {
    case 'shipment:update': {
      const room = getShipmentRoom(message.update.trackingNo);
      recentUpdates.saveUpdate(room, message);
      // Most shipments have no subscriber, and `emit` encodes its packet regardless.
      if (io.sockets.adapter.rooms.has(room)) io.to(room).emit(message.type, message.update);
      break;
    }
    case 'locker:update':
      recentUpdates.saveUpdate(getMemberRoom(message.userId), message);
      io.to(getMemberRoom(message.userId)).emit(message.type, message.update);
      break;
    case 'disconnectMember':
      io.in(getMemberRoom(message.userId))
        .except(message.exceptTokenHash ? getTokenRoom(message.exceptTokenHash) : [])
        .disconnectSockets(true);
      break;
    case 'disconnectToken':
      io.in(getTokenRoom(message.tokenHash)).disconnectSockets(true);
      break;
  }
}

export async function startRealtime(
  dependencies: Dependencies,
  httpServer: HttpServer,
): Promise<Stoppable> {
  const io = new Server(httpServer, {
    // Long polling would need sticky sessions across instances.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
    allowRequest(request, respond) {
      countHandshake(dependencies, request).then(
        () => respond(null, true),
        (error: Error) => respond(error.message, false),
      );
    },
  });

  const recentUpdates = createRecentUpdates();

  io.use((socket, next) => {
    authenticateSocket(dependencies, socket).then(
      (isAllowed) => next(isAllowed ? undefined : new Error('unauthenticated')),
      (error: unknown) => {
        if (!(error instanceof ApiError)) {
          dependencies.logger.error({ error }, 'Socket authentication failed');
        }
        // Clients retry after a closed transport, but not after a refusal.
        socket.conn.close();
      },
    );
  });

  io.on('connection', (socket) => {
    replayUpdates(socket, socket.rooms, recentUpdates);
    socket.on('shipment:subscribe', (trackingNumbers: unknown, acknowledge: unknown) => {
      const result = replaceSubscriptions(socket, trackingNumbers, recentUpdates);
      if (typeof acknowledge === 'function') acknowledge(result);
    });
  });

  const listener = await startListener(dependencies, {
    onMessage: (message) => deliverMessage(io, message, recentUpdates),
    // Updates and revocations were missed. A client whose transport closes reconnects by itself,
    // which authenticates it again and makes it refetch.
    onReconnect: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
  });

  return {
    async stop() {
      recentUpdates.stop();
      await listener.stop();
      await io.close();
    },
  };
}
