import type { Queryable } from '../../../database/client.ts';
import type { Language, LocalizedText } from '../../../i18n/language.ts';
import { serializeMoney } from '../../../values/money.ts';
import { getServicePrice } from '../../fees/prices.ts';
import { getThumbnailUrl } from '../catalogue/images.ts';
import type { PricedLine } from './schemas.ts';

interface LineRecord {
  productId: string;
  title: LocalizedText;
  imageIds: string[];
  qty: number;
  unitPriceKurus: number;
}

export async function calculateTotals(
  queryable: Queryable,
  lines: Pick<LineRecord, 'qty' | 'unitPriceKurus'>[],
) {
  const subtotalKurus = lines.reduce((sum, line) => sum + line.qty * line.unitPriceKurus, 0);
  const shippingKurus = lines.length > 0 ? await getServicePrice(queryable, 'shop_shipping') : 0;
  return { shippingKurus, totalKurus: subtotalKurus + shippingKurus };
}

export function serializeTotals({
  shippingKurus,
  totalKurus,
}: {
  shippingKurus: number;
  totalKurus: number;
}) {
  return {
    subtotal: serializeMoney(totalKurus - shippingKurus),
    shipping: serializeMoney(shippingKurus),
    total: serializeMoney(totalKurus),
  };
}

export function toPricedLine(line: LineRecord, publicUrl: string, language: Language): PricedLine {
  return {
    productId: line.productId,
    title: line.title[language],
    thumbnailUrl: getThumbnailUrl(publicUrl, line.imageIds),
    qty: line.qty,
    unitPrice: serializeMoney(line.unitPriceKurus),
    total: serializeMoney(line.qty * line.unitPriceKurus),
  };
}
