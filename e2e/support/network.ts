import type { Page, Route, WebSocketRoute } from '@playwright/test';

const OFFLINE_STORAGE_KEY = 'e2e.isOffline';

type Problem = { status?: number; code?: string; detail?: string };

/** Controls one page's connection to the API. The preview's own files always load. */
export class Network {
  private isOffline = false;
  private sockets: WebSocketRoute[] = [];
  private faults: { pattern: RegExp; handleRequest: (route: Route) => Promise<void> }[] = [];

  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** `headers` are added to every API request. */
  async interceptTraffic(headers: Record<string, string>) {
    const context = this.page.context();

    await context.route(`${this.apiUrl}/**`, (route) => {
      if (this.isOffline) return route.abort('internetdisconnected');
      const request = route.request();
      const requestLine = `${request.method()} ${new URL(request.url()).pathname}`;
      const fault = this.faults.findLast(({ pattern }) => pattern.test(requestLine));
      if (fault) return fault.handleRequest(route);
      return route.continue({ headers: { ...request.headers(), ...headers } });
    });

    await context.routeWebSocket(/socket\.io/, async (socket) => {
      if (this.isOffline) return socket.close();
      this.sockets.push(socket, socket.connectToServer());
    });

    // NetInfo reads navigator.onLine. The flag is stored so that it outlasts a restart.
    await context.addInitScript((storageKey) => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage.getItem(storageKey) !== 'true',
      });
    }, OFFLINE_STORAGE_KEY);
  }

  async goOffline() {
    await this.setOffline(true);
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  async goOnline() {
    await this.setOffline(false);
  }

  /** Answers a route, such as `GET /archive` or `POST /telegrams/{id}/cancel`, with a problem. */
  fail(apiRoute: string, problem: Problem = {}) {
    const { status = 500, code = 'internal_error', detail } = problem;
    this.addFault(apiRoute, (route) =>
      route.fulfill({
        status,
        contentType: 'application/problem+json',
        headers: { 'Access-Control-Allow-Origin': '*' },
        // Without a detail the app shows its own translated message.
        json: { status, code, detail },
      }),
    );
  }

  /** Leaves requests to a route unanswered; the app times out after 10 seconds. */
  stall(apiRoute: string) {
    this.addFault(apiRoute, () => Promise.resolve());
  }

  clearFaults() {
    this.faults = [];
  }

  private addFault(apiRoute: string, handleRequest: (route: Route) => Promise<void>) {
    const pattern = new RegExp(`^${apiRoute.replace(/\{\w+\}/g, '[^/]+')}$`);
    this.faults.push({ pattern, handleRequest });
  }

  private async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    await this.page.evaluate(
      ([storageKey, value]) => {
        localStorage.setItem(storageKey, value);
        const { connection } = navigator as Navigator & { connection: EventTarget };
        connection.dispatchEvent(new Event('change'));
      },
      [OFFLINE_STORAGE_KEY, String(isOffline)],
    );
  }
}
