import type { RouteDefinition } from '@/app/navigation/types';

export type ShopRouteParams = {
  Product: { productId: string };
  Basket: undefined;
  Checkout: undefined;
  ShopOrders: undefined;
  ShopOrder: { orderId: string };
};

export const shopRoutes: RouteDefinition[] = [];
