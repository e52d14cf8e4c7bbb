import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { createRenditions, type Renditions } from '../../src/modules/shop/catalogue/renditions.ts';

const CACHE_DIRECTORY = join(tmpdir(), 'turna-shop-images');

/** Encoding takes most of the seed's time, and every end-to-end run seeds a new database. */
export async function getCachedRenditions(svg: string): Promise<Renditions> {
  const path = join(CACHE_DIRECTORY, createHash('sha256').update(svg).digest('hex'));
  if (existsSync(path)) return deserialize(await readFile(path));

  const renditions = await createRenditions(Buffer.from(svg));
  // The rename keeps a concurrent seed from reading a partial file.
  const temporaryPath = `${path}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(renditions));
  await rename(temporaryPath, path);
  return renditions;
}
