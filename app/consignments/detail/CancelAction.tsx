import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showErrorToast, showToast } from '@/components/Toast';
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
  const [isConfirming, setIsConfirming] = useState(false);

  // Toasts, because a change of status removes this component whichever side wins.
  const cancelConsignment = () =>
    void cancelMutation
      .mutateAsync()
      .then(() => showToast({ message: t('consignments.cancel.done') }), showErrorToast)
      .finally(() => setIsConfirming(false));

  return (
    <>
      <Button
        requiresConnection
        variant="destructive"
        label={t('consignments.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('consignments.cancel.title')}
        message={
          paymentRef
            ? t('consignments.cancel.paidMessage', { fee: formatMoney(fee) })
            : t('consignments.cancel.unpaidMessage')
        }
        confirmLabel={t('consignments.cancel.confirm')}
        cancelLabel={t('consignments.cancel.keep')}
        mutation={{ isPending: cancelMutation.isPending, error: null }}
        onConfirm={cancelConsignment}
      />
    </>
  );
}
