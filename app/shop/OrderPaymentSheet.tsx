import { useTranslation } from 'react-i18next';

import { PaymentSheet } from '@/components/payment/PaymentSheet';
import type { ShopOrder } from '@/lib/api/shopOrders';
import { useFormat } from '@/lib/format/useFormat';
import type { Purchase } from '@/lib/payments/purchase';

type Props = {
  /** `undefined` keeps the sheet closed. */
  order: ShopOrder | undefined;
  onClose: () => void;
};

export function OrderPaymentSheet({ order, onClose }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const purchase: Purchase | null = order
    ? { kind: 'shop_order', id: order.id, reference: order.reference, amount: order.total }
    : null;
  const lines = order
    ? [
        { label: t('shop.subtotal'), value: formatMoney(order.subtotal) },
        { label: t('shop.shipping'), value: formatMoney(order.shipping) },
      ]
    : [];
  return <PaymentSheet purchase={purchase} lines={lines} onClose={onClose} />;
}
