import { useTranslation } from 'react-i18next';

import { PaymentSheet } from '@/components/payment/PaymentSheet';
import type { Consignment } from '@/lib/api/consignments';
import { useFormat } from '@/lib/format/useFormat';

type Props = { order: Consignment; isOpen: boolean; onClose: () => void };

export function OrderPaymentSheet({ order, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatWeekdayDate } = useFormat();
  const { id, reference, fee, pickupDate, pickupFee } = order;
  if (!pickupDate || !pickupFee) return null;

  return (
    <PaymentSheet
      purchase={isOpen ? { kind: 'consignment', id, reference, amount: fee } : null}
      lines={[
        { label: t('consignments.recipient'), value: order.recipient.name },
        { label: t('consignments.pickupDay'), value: formatWeekdayDate(pickupDate) },
        { label: t('consignments.postage'), value: formatMoney(order.postageFee) },
        { label: t('consignments.pickupFee'), value: formatMoney(pickupFee) },
      ]}
      onClose={onClose}
    />
  );
}
