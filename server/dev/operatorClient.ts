import { randomUUID } from 'node:crypto';
import { DEV_OPERATOR_KEY } from './operatorKey.ts';

/** Sends `body` as JSON and returns the parsed response. Throws unless the status is 2xx. */
export type OperatorClient = <Result = unknown>(
  method: string,
  path: string,
  body?: unknown,
) => Promise<Result>;

export function createOperatorClient(baseUrl: string): OperatorClient {
  return async (method, path, body) => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${DEV_OPERATOR_KEY}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}
