export interface RequestOptions {
  /** A member's token or an operator key. */
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  language?: string;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

/** Each method resolves to the status, the headers and the body (parsed JSON, or else text). */
export function createHttpClient(baseUrl: string) {
  async function request(method: string, path: string, options: RequestOptions = {}) {
    const { token, body, language, idempotencyKey, headers } = options;
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(language && { 'Accept-Language': language }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    request,
    get: (path: string, options?: RequestOptions) => request('GET', path, options),
    post: (path: string, options?: RequestOptions) => request('POST', path, options),
    put: (path: string, options?: RequestOptions) => request('PUT', path, options),
    patch: (path: string, options?: RequestOptions) => request('PATCH', path, options),
    delete: (path: string, options?: RequestOptions) => request('DELETE', path, options),
  };
}
