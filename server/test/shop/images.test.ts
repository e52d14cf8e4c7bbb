import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createOperatorKey } from '../support/fixtures.ts';
import { createProductId } from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const token = await createOperatorKey(server, 'shop');

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

const smallPng = await createBlankImage(40, 40).png().toBuffer();

async function uploadImage(productId: string, bytes: Buffer) {
  const response = await fetch(`${server.url}/operator/products/${productId}/images`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'image/png' },
    body: new Uint8Array(bytes),
  });
  return (await response.json()) as { id: string; code?: string };
}

async function createProductWithImage(bytes: Buffer) {
  const productId = await createProductId(server);
  await uploadImage(productId, bytes);
  return (await server.get(`/products/${productId}`)).body;
}

async function downloadImage(url: string) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

it('scales a large upload down and keeps its proportions', async () => {
  const product = await createProductWithImage(await createBlankImage(3200, 1600).png().toBuffer());

  const metadata = await sharp(await downloadImage(product.images[0])).metadata();

  expect(metadata).toMatchObject({ format: 'webp', width: 1600, height: 800 });
});

it('turns a photograph upright', async () => {
  const photograph = createBlankImage(200, 100).withMetadata({ orientation: 6 }).jpeg();
  const product = await createProductWithImage(await photograph.toBuffer());

  expect(await sharp(await downloadImage(product.images[0])).metadata()).toMatchObject({
    width: 100,
    height: 200,
  });
});

it('keeps the thumbnail of an incompressible image under 40 kB', async () => {
  const noise = sharp(randomBytes(480 * 480 * 4), {
    raw: { width: 480, height: 480, channels: 4 },
  });
  const product = await createProductWithImage(await noise.png().toBuffer());

  expect((await downloadImage(product.thumbnailUrl)).length).toBeLessThan(40_000);
});

it('serves images with immutable caching', async () => {
  const { headers } = await fetch((await createProductWithImage(smallPng)).thumbnailUrl);

  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

it('makes the next image the cover when the first is deleted', async () => {
  const productId = await createProductId(server);
  const firstImage = await uploadImage(productId, smallPng);
  const secondImage = await uploadImage(productId, smallPng);

  await server.delete(`/operator/product-images/${firstImage.id}`, { token });

  expect((await server.get(`/products/${productId}`)).body.thumbnailUrl).toContain(secondImage.id);
});

it.each([
  ['an empty body', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
  ['a truncated file', smallPng.subarray(0, 80)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])('refuses %s', async (_name, bytes) => {
  expect((await uploadImage(await createProductId(server), bytes)).code).toBe('invalid_image');
});

it('refuses a ninth image', async () => {
  const productId = await createProductId(server);

  const results = await Promise.all(
    Array.from({ length: 9 }, () => uploadImage(productId, smallPng)),
  );

  expect(results.filter((result) => result.code === 'too_many_images')).toHaveLength(1);
});
