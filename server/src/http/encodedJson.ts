import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';

/** A large, rarely changing body, serialized and compressed once for many responses. */
export interface EncodedJson<Body> {
  body: Body;
  plainBytes: Buffer<ArrayBuffer>;
  gzipBytes: Buffer<ArrayBuffer>;
}

export async function encodeJson<Body>(body: Body): Promise<EncodedJson<Body>> {
  const plainBytes = Buffer.from(JSON.stringify(body));
  return { body, plainBytes, gzipBytes: await promisify(gzip)(plainBytes) };
}

export function sendEncodedJson<Body>(c: Context, { plainBytes, gzipBytes }: EncodedJson<Body>) {
  const encoding = accepts(c, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  c.header('Content-Type', 'application/json');
  c.header('Vary', 'Accept-Encoding', { append: true });
  if (encoding === 'gzip') c.header('Content-Encoding', encoding);
  const response: Response = c.body(encoding === 'gzip' ? gzipBytes : plainBytes, 200);
  // Lets the route's response schema check `Body`, as it does for `c.json`.
  return response as Response & TypedResponse<Body, 200, 'json'>;
}
