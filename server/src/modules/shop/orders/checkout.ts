import { getFirstRow, type Transaction } from '../../../database/client.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/problems.ts';
import type { Language } from '../../../i18n/language.ts';
import { generateReference } from '../../../values/secrets.ts';
import { lockMember } from '../../auth/memberLock.ts';
import { assertConfirmedPrice } from '../../fees/prices.ts';
import { LEGAL_VERSIONS } from '../../legal/versions.ts';
import { validateAddress } from '../../postalCodes/addressValidation.ts';
import { isLineAvailable, listBasketLines } from '../basket/basket.ts';
import { calculateTotals } from '../basket/pricing.ts';
import type { LineInput } from '../basket/schemas.ts';
import { shopProblems } from '../problems.ts';
import { lockProducts, reserveStock, selectOrderProductIds } from '../stock.ts';
import { shopOrderLines, shopOrders } from '../tables.ts';
import { loadOrderDetails } from './orders.ts';
import type { Checkout, ShopOrder } from './schemas.ts';
import { failOrder, lockUnpaidOrderId } from './transitions.ts';

const REFERENCE_LENGTH = 10;

type MemberCheckout = Checkout & { userId: string; language: Language };

function haveSameLines(left: LineInput[], right: LineInput[]): boolean {
  const serializeLines = (lines: LineInput[]) =>
    lines
      .map((line) => `${line.productId}:${line.qty}`)
      .sort()
      .join();
  return serializeLines(left) === serializeLines(right);
}

/** Releases the buyer's unpaid order, if any, and returns the basket with its products locked. */
async function lockLinesForCheckout(transaction: Transaction, { userId, lines }: MemberCheckout) {
  await lockMember(transaction, userId);
  const unpaidOrderId = await lockUnpaidOrderId(transaction, userId);
  const releasedLines = unpaidOrderId
    ? await selectOrderProductIds(transaction, unpaidOrderId)
    : [];
  // One statement locks the products of both orders; two would break the id order.
  await lockProducts(
    transaction,
    [...releasedLines, ...lines].map((line) => line.productId),
  );
  if (unpaidOrderId) await failOrder(transaction, unpaidOrderId);

  const basketLines = await listBasketLines(transaction, userId);
  if (!haveSameLines(basketLines, lines)) throw new ApiError(shopProblems.basket_changed);
  if (!basketLines.every(isLineAvailable)) throw new ApiError(shopProblems.basket_unavailable);
  return basketLines;
}

export async function checkOut(
  { clock, config }: Dependencies,
  transaction: Transaction,
  checkout: MemberCheckout,
): Promise<ShopOrder> {
  const { userId, language, address, expectedTotal } = checkout;
  await validateAddress(transaction, address, 'address', { scope: 'domestic' });
  const lines = await lockLinesForCheckout(transaction, checkout);

  const totals = await calculateTotals(transaction, lines);
  assertConfirmedPrice(expectedTotal, totals.totalKurus);

  const order = await transaction
    .insert(shopOrders)
    .values({
      reference: generateReference(REFERENCE_LENGTH),
      userId,
      status: 'pending_payment',
      address,
      ...totals,
      termsVersion: LEGAL_VERSIONS['distance-sales'],
      createdAt: clock.now(),
    })
    .returning()
    .then(getFirstRow);
  await transaction
    .insert(shopOrderLines)
    .values(lines.map((line, lineIndex) => ({ ...line, lineIndex, orderId: order.id })));
  await reserveStock(transaction, order.id);

  return getFirstRow(await loadOrderDetails(transaction, [order], config.publicUrl, language));
}
