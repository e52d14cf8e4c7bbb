import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Dependencies } from './dependencies.ts';
import type { Stoppable } from './lifecycle.ts';
import { startRealtime } from './realtime/socketServer.ts';

// Longer than the usual 60 s idle timeout of a load balancer, which must be the one that closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_CHECK_MS = 50;

interface RunningServer extends Stoppable {
  port: number;
}

/** Serves `app` and socket.io on `config.port`; port 0 selects a free one. */
export async function startServer(
  dependencies: Dependencies,
  app: { fetch: Parameters<typeof getRequestListener>[0] },
): Promise<RunningServer> {
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  const realtime = await startRealtime(dependencies, httpServer);
  httpServer.listen(dependencies.config.port, dependencies.config.host);
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    stop: () => drainConnections(httpServer, realtime),
  };
}

/** A keep-alive connection that is busy when the server closes stays open unless closed later. */
async function drainConnections(httpServer: Server, realtime: Stoppable) {
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  // socket.io closes the HTTP server that it is attached to, and waits for it.
  await realtime.stop();
  clearInterval(timer);
}
