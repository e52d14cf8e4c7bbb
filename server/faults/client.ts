import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Instance } from './instance.ts';
import type { Journal } from './journal.ts';

const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 300;
const RETRY_TIMEOUT_MS = 5 * 60_000;

export async function retryAction<Result>(journal: Journal, action: () => Promise<Result>) {
  const deadline = performance.now() + RETRY_TIMEOUT_MS;
  for (;;) {
    try {
      return await action();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      journal.retryCount++;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/** Like a caller behind a load balancer: each attempt goes to either instance, with the same key. */
export function createClient(instances: Instance[], journal: Journal, token?: string) {
  function sendRequest(method: string, path: string, body?: object) {
    const headers = {
      'Idempotency-Key': randomUUID(),
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    journal.requestCount++;
    return retryAction(journal, async () => {
      const response = await fetch(instances[randomInt(instances.length)]?.url + path, {
        method,
        headers,
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const { status } = response;
      const text = await response.text();
      const summary = `${method} ${path} returned ${status}: ${text}`;
      if (status === 500) journal.internalErrors.push(summary);
      if (status >= 500 || status === 429) throw new Error(summary);
      return { isSuccess: response.ok, summary, body: JSON.parse(text) };
    });
  }

  return {
    /** Throws if the request is refused. */
    async request<Body>(method: string, path: string, body?: object): Promise<Body> {
      const response = await sendRequest(method, path, body);
      if (!response.isSuccess) throw new Error(response.summary);
      return response.body;
    },
    /** Returns undefined if the request is refused with one of `expectedCodes`. */
    async tryPost<Body>(path: string, body: object, expectedCodes: string[]) {
      const response = await sendRequest('POST', path, body);
      if (response.isSuccess) return response.body as Body;
      if (!expectedCodes.includes(response.body.code)) throw new Error(response.summary);
      return undefined;
    },
  };
}
