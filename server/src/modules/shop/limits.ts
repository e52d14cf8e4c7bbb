export const MAX_CATEGORY_COUNT = 200;
export const MAX_STOCK = 1_000_000;
export const MAX_IMAGES_PER_PRODUCT = 8;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 40_000_000;
export const MAX_THUMBNAIL_BYTES = 40_000;
export const MAX_BASKET_LINES = 50;
export const MAX_LINE_QTY = 999;
