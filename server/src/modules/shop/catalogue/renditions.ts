import sharp from 'sharp';
import { ApiError } from '../../../http/problems.ts';
import { MAX_THUMBNAIL_BYTES, MAX_UPLOAD_PIXELS } from '../limits.ts';
import { shopProblems } from '../problems.ts';
import type { ImageSize } from './schemas.ts';

const UPLOAD_FORMATS = ['jpeg', 'png', 'webp'];
const LARGE_SIDE_PIXELS = 1600;
const THUMBNAIL_SIDE_PIXELS = 480;
const THUMBNAIL_SHRINK_FACTOR = 0.8;

export type Renditions = Record<ImageSize, Buffer>;

/** Applies the EXIF orientation and drops all metadata. */
function encodeWebp(source: Buffer, sidePixels: number): Promise<Buffer> {
  return sharp(source, { limitInputPixels: MAX_UPLOAD_PIXELS, autoOrient: true })
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 85, effort: 2 })
    .toBuffer();
}

/** A detailed photograph compresses badly, so it shrinks until it fits `MAX_THUMBNAIL_BYTES`. */
async function encodeThumbnail(source: Buffer, sidePixels: number): Promise<Buffer> {
  const thumbnail = await encodeWebp(source, sidePixels);
  if (thumbnail.length < MAX_THUMBNAIL_BYTES) return thumbnail;
  return encodeThumbnail(source, Math.round(sidePixels * THUMBNAIL_SHRINK_FACTOR));
}

export async function createRenditions(source: Buffer): Promise<Renditions> {
  const large = await encodeWebp(source, LARGE_SIDE_PIXELS);
  return { large, thumbnail: await encodeThumbnail(source, THUMBNAIL_SIDE_PIXELS) };
}

export async function convertUpload(upload: Buffer): Promise<Renditions> {
  try {
    const { format } = await sharp(upload).metadata();
    if (UPLOAD_FORMATS.includes(format)) return await createRenditions(upload);
  } catch {
    // sharp throws for a corrupt, truncated or oversized image, which the error below covers.
  }
  throw new ApiError(shopProblems.invalid_image, { parameters: { maxPixels: MAX_UPLOAD_PIXELS } });
}
