import { setImmediate as waitForMacrotask } from 'node:timers/promises';

export const API_URL = 'https://api.test';

/** A method and a path as the OpenAPI document writes it, such as `DELETE /archive/{id}`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type RecordedRequest = {
  /** The method and the actual path, such as `DELETE /archive/42`. */
  route: string;
  query: Record<string, string>;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: unknown;
};

/** A JSON body (status 200), `null` (status 204) or a whole response. */
type Reply = object | null | Response;
type Handler = (request: RecordedRequest) => Reply | Promise<Reply>;

const handlers: { route: Route; handler: Handler }[] = [];
const requests: RecordedRequest[] = [];
const stalledRequestRejecters: (() => void)[] = [];

function matchesRoute(route: Route, request: RecordedRequest) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(request.route);
}

function createNetworkError() {
  return new TypeError('Network request failed');
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url);
  const text = await request.text();
  const recordedRequest = {
    route: `${request.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(request.headers),
    body: text ? JSON.parse(text) : undefined,
  };
  requests.push(recordedRequest);
  return recordedRequest;
}

function toResponse(reply: Reply) {
  if (reply instanceof Response) return reply.clone();
  return reply === null ? new Response(null, { status: 204 }) : Response.json(reply);
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** A problem+json response. `fields` adds or replaces members such as `detail` and `errors`. */
export function createProblem(status: number, code: string, fields: object = {}) {
  return Response.json(
    { status, code, detail: `Problem ${code}`, ...fields },
    { status, headers: { 'Content-Type': 'application/problem+json' } },
  );
}

/** Answers the app's `fetch` calls from memory. A request without a handler fails the test. */
export const api = {
  /** The newest handler for a route wins. */
  on(route: Route, reply: Handler | Reply) {
    const handler = typeof reply === 'function' ? (reply as Handler) : () => reply;
    handlers.unshift({ route, handler });
  },

  /** Leaves requests to `route` unanswered. */
  stall(route: Route) {
    api.on(route, () => {
      return new Promise((_resolve, reject) => {
        stalledRequestRejecters.push(() => reject(createNetworkError()));
      });
    });
  },

  /** Fails requests to `route` as a dropped connection does. */
  disconnect(route: Route) {
    api.on(route, () => Promise.reject(createNetworkError()));
  },

  /** The requests to `route`, or all requests, oldest first. */
  getRequests(route?: Route) {
    return requests.filter((request) => !route || matchesRoute(route, request));
  },

  async fetch(input: RequestInfo | URL, init?: RequestInit) {
    const request = await recordRequest(new Request(input, { ...init, signal: null }));
    const match = handlers.find(({ route }) => matchesRoute(route, request));
    if (!match) {
      console.error(`No handler for ${request.route}. Register one with api.on().`);
      return createProblem(501, 'not_implemented');
    }
    const abortion = init?.signal ? [rejectOnAbort(init.signal)] : [];
    return toResponse(await Promise.race([match.handler(request), ...abortion]));
  },

  /** Ends pending requests first, so that none of them affects the next test. */
  async reset() {
    await waitForMacrotask();
    for (const reject of stalledRequestRejecters.splice(0)) reject();
    await waitForMacrotask();
    handlers.length = 0;
    requests.length = 0;
  },
};
