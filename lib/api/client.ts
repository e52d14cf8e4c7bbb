import createClient, { type Client } from 'openapi-fetch';

import { useAuthStore } from '@/lib/auth/authStore';
import { setServerReachable } from '@/lib/connectivity/connectivityStore';
import { i18n } from '@/lib/i18n/i18n';

import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

/** On Android, a read resolves with a truncated body when the connection drops or is aborted. */
async function readCompleteBody(response: Response): Promise<string | ArrayBuffer> {
  const contentType = response.headers.get('Content-Type');
  if (contentType === 'application/pdf') {
    const buffer = await response.arrayBuffer();
    const contentLength = Number(response.headers.get('Content-Length'));
    if (buffer.byteLength >= contentLength) return buffer;
    throw new Error(`Received ${buffer.byteLength} bytes, Content-Length is ${contentLength}`);
  }
  const text = await response.text();
  if (response.status !== 204 && contentType?.includes('json')) JSON.parse(text);
  return text;
}

/** Fetches the whole response within the timeout, and reports whether the server answered. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: abortController.signal });
    const body = await readCompleteBody(response);
    setServerReachable(true);
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (cause) {
    setServerReachable(false);
    throw new NetworkError(`${request.method} request got no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

type Options = {
  baseUrl: string;
  /** Called when the server rejects the current member's token. */
  onUnauthorized: () => void;
};

export function createApiClient({ baseUrl, onUnauthorized }: Options): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: fetchWithTimeout });
  client.use({
    onRequest({ request }) {
      const { token } = useAuthStore.getState();
      request.headers.set('Accept-Language', i18n.language);
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
    },
    onResponse({ request, response }) {
      // A late 401 for an earlier token must not end the current member's session.
      const { token } = useAuthStore.getState();
      const usedCurrentToken = request.headers.get('Authorization') === `Bearer ${token}`;
      if (response.status === 401 && usedCurrentToken) onUnauthorized();
    },
  });
  return client;
}

function isProblem(body: unknown): body is Schemas['Problem'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** Resolves to a successful response's body, and rejects with an `ApiError` otherwise. */
export async function readBody<Body>(
  request: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(response.status, isProblem(error) ? error : undefined);
  return data as Body;
}
