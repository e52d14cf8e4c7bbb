import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/Toast';
import { useCancelTelegram, type Telegram } from '@/lib/api/telegrams';
import { useFormat } from '@/lib/format/useFormat';

import { useTelegramTime } from '../useTelegramTime';

/** The Cancel button of a paid telegram, under its deadline or the reason that it is disabled. */
export function CancelAction({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatDayAndTime } = useTelegramTime();
  const cancelMutation = useCancelTelegram(telegram.id);
  const [isConfirming, setIsConfirming] = useState(false);

  // Toasts, because a change of status removes this component whichever side wins.
  const cancelTelegram = () =>
    void cancelMutation
      .mutateAsync()
      .then(() => showToast({ message: t('telegrams.cancel.done') }), showErrorToast)
      .finally(() => setIsConfirming(false));

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {telegram.canCancel
          ? `${t('telegrams.cancelDeadline')}: ${formatDayAndTime(telegram.cancelDeadline)}`
          : t('telegrams.cancel.tooLate')}
      </Text>
      <Button
        requiresConnection
        variant="destructive"
        label={t('telegrams.cancel.action')}
        disabled={!telegram.canCancel}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('telegrams.cancel.title')}
        message={t('telegrams.cancel.message', { fee: formatMoney(telegram.fee) })}
        confirmLabel={t('telegrams.cancel.confirm')}
        cancelLabel={t('telegrams.cancel.keep')}
        mutation={{ isPending: cancelMutation.isPending, error: null }}
        onConfirm={cancelTelegram}
      />
    </>
  );
}
