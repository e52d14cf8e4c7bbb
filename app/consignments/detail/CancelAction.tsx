import { useTranslation } from 'react-i18next';

import { CancelPurchaseButton } from '@/components/payment/CancelPurchaseButton';
import { useCancelConsignment, type Consignment } from '@/lib/api/consignments';
import { useFormat } from '@/lib/format/useFormat';

export function CancelAction({
  consignment: { id, fee, paymentRef },
}: {
  consignment: Consignment;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const cancelMutation = useCancelConsignment(id);
  const message = paymentRef
    ? t('consignments.cancel.paidMessage', { fee: formatMoney(fee) })
    : t('consignments.cancel.unpaidMessage');

  return (
    <CancelPurchaseButton
      labels={t('consignments.cancel', { returnObjects: true })}
      message={message}
      mutation={cancelMutation}
    />
  );
}
