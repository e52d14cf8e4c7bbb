import { useTranslation } from 'react-i18next';

import { CancelPurchaseButton } from '@/components/payment/CancelPurchaseButton';
import { Text } from '@/components/Text';
import { useCancelTelegram, type Telegram } from '@/lib/api/telegrams';
import { useFormat } from '@/lib/format/useFormat';

import { useTelegramTime } from '../useTelegramTime';

/** The Cancel button of a paid telegram, under its deadline or the reason that it is disabled. */
export function CancelAction({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatDayAndTime } = useTelegramTime();
  const cancelMutation = useCancelTelegram(telegram.id);

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {telegram.canCancel
          ? `${t('telegrams.cancelDeadline')}: ${formatDayAndTime(telegram.cancelDeadline)}`
          : t('telegrams.cancel.tooLate')}
      </Text>
      <CancelPurchaseButton
        labels={t('telegrams.cancel', { returnObjects: true })}
        message={t('telegrams.cancel.message', { fee: formatMoney(telegram.fee) })}
        mutation={cancelMutation}
        disabled={!telegram.canCancel}
      />
    </>
  );
}
