import type { RouteDefinition } from '@/app/navigation/types';

import { BasketScreen } from './basket/BasketScreen';
import { CheckoutScreen } from './checkout/CheckoutScreen';
import { ShopOrderScreen } from './orders/ShopOrderScreen';
import { ShopOrdersScreen } from './orders/ShopOrdersScreen';
import { ProductImageScreen } from './product/ProductImageScreen';
import { ProductScreen } from './product/ProductScreen';

export type ShopRouteParams = {
  Product: { productId: string };
  ProductImage: { productId: string; imageIndex: number };
  Basket: undefined;
  Checkout: undefined;
  ShopOrders: undefined;
  ShopOrder: { orderId: string };
};

export const shopRoutes: RouteDefinition[] = [
  { name: 'Product', component: ProductScreen, path: 'products/:productId' },
  { name: 'ProductImage', component: ProductImageScreen, hasPanGesture: true },
  { name: 'Basket', component: BasketScreen, path: 'basket', isMemberOnly: true },
  { name: 'Checkout', component: CheckoutScreen, path: 'checkout', isMemberOnly: true },
  { name: 'ShopOrders', component: ShopOrdersScreen, path: 'orders', isMemberOnly: true },
  { name: 'ShopOrder', component: ShopOrderScreen, path: 'orders/:orderId', isMemberOnly: true },
];
