import type { ScreenProps } from '@/app/navigation/types';
import type { Purchase } from '@/lib/payments/purchase';

export type ResultNavigation = ScreenProps<'PaymentResult'>['navigation'];

export function openPurchaseDetail(navigation: ResultNavigation, { kind, id }: Purchase): void {
  switch (kind) {
    case 'shop_order':
      return navigation.replace('ShopOrder', { orderId: id });
    case 'telegram':
      return navigation.replace('TelegramDetail', { telegramId: id });
    case 'consignment':
      return navigation.replace('ConsignmentDetail', { consignmentId: id });
  }
}

/** Returns to the screen that the payment started from, or reopens it after a restart. */
export function returnToPurchase(navigation: ResultNavigation, purchase: Purchase): void {
  const hasScreenAboveTabs = navigation.getState().index > 1;
  if (hasScreenAboveTabs) return navigation.goBack();

  switch (purchase.kind) {
    case 'shop_order':
      return navigation.replace('Basket');
    case 'telegram':
      return navigation.replace('TelegramComposer');
    case 'consignment':
      return openPurchaseDetail(navigation, purchase);
  }
}
