import type { Basket, BasketLine } from '@/lib/api/basket';
import type { Product } from '@/lib/api/catalogue';
import type { ShopOrder } from '@/lib/api/shopOrders';

import { testAddress } from './postalCodes';

export function createProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'tulip',
    categoryId: 'flowers',
    title: 'Istanbul tulip',
    description: 'A stamp in the colours of İznik tiles.',
    images: ['https://api.test/front', 'https://api.test/back'],
    thumbnailUrl: 'https://api.test/thumbnail',
    price: '100.00',
    stock: 3,
    maxQty: 3,
    ...overrides,
  };
}

export const emptyBasket: Basket = {
  lines: [],
  itemCount: 0,
  subtotal: '0.00',
  shipping: '0.00',
  total: '0.00',
  canCheckOut: false,
};

/** One line of the default product, with ₺50 for shipping. */
export function createBasket(qty = 1, maxQty = 3): Basket {
  const subtotal = (qty * 100).toFixed(2);
  const line: BasketLine = {
    productId: 'tulip',
    title: 'Istanbul tulip',
    thumbnailUrl: null,
    unitPrice: '100.00',
    total: subtotal,
    qty,
    maxQty,
  };
  return {
    lines: [line],
    itemCount: qty,
    subtotal,
    shipping: '50.00',
    total: (qty * 100 + 50).toFixed(2),
    canCheckOut: qty <= maxQty,
  };
}

export function createOrder(overrides: Partial<ShopOrder> = {}): ShopOrder {
  const { lines, subtotal, shipping, total } = createBasket();
  return {
    id: 'order-1',
    reference: 'R3NF8CPA64',
    status: 'pending_payment',
    lines,
    address: testAddress,
    subtotal,
    shipping,
    total,
    paymentRef: null,
    trackingNo: null,
    refund: null,
    createdAt: '2027-01-04T09:00:00.000Z',
    paidAt: null,
    shippedAt: null,
    deliveredAt: null,
    cancelledAt: null,
    ...overrides,
  };
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
