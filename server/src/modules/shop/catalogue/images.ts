import { eq, sql } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../../database/client.ts';
import { ApiError, commonProblems } from '../../../http/problems.ts';
import { MAX_IMAGES_PER_PRODUCT } from '../limits.ts';
import { shopProblems } from '../problems.ts';
import { lockProduct } from '../stock.ts';
import { productImages } from '../tables.ts';
import type { Renditions } from './renditions.ts';
import type { ImageSize } from './schemas.ts';

/** A product's image ids in gallery order, for a query that selects from `products`. */
export const imageIdsField = sql<string[]>`array(
  select images.id from product_images images
  where images.product_id = products.id order by images.sequence_number)`;

export function getImageUrl(publicUrl: string, imageId: string, size: ImageSize): string {
  return `${publicUrl}/product-images/${imageId}/${size}`;
}

export function getThumbnailUrl(publicUrl: string, [coverImageId]: string[]): string | null {
  return coverImageId ? getImageUrl(publicUrl, coverImageId, 'thumbnail') : null;
}

export async function getImage(database: Database, id: string, size: ImageSize) {
  const [image] = await database
    .select({ bytes: productImages[size] })
    .from(productImages)
    .where(eq(productImages.id, id));
  if (!image) throw new ApiError(commonProblems.not_found);
  return new Uint8Array(image.bytes);
}

export function addImage(database: Database, productId: string, renditions: Renditions) {
  return database.transaction(async (transaction) => {
    await lockProduct(transaction, productId);
    const imageCount = await transaction.$count(
      productImages,
      eq(productImages.productId, productId),
    );
    if (imageCount >= MAX_IMAGES_PER_PRODUCT) {
      throw new ApiError(shopProblems.too_many_images, {
        parameters: { limit: MAX_IMAGES_PER_PRODUCT },
      });
    }
    return transaction
      .insert(productImages)
      .values({ productId, ...renditions })
      .returning({ id: productImages.id })
      .then(getFirstRow);
  });
}

export async function deleteImage(database: Database, id: string) {
  const { rowCount } = await database.delete(productImages).where(eq(productImages.id, id));
  if (rowCount === 0) throw new ApiError(commonProblems.not_found);
}
