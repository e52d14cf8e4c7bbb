import { useTranslation } from 'react-i18next';

import { PaymentSheet } from '@/components/payment/PaymentSheet';
import type { Telegram } from '@/lib/api/telegrams';

import { useTelegramTime } from './useTelegramTime';

type Props = { telegram: Telegram; isOpen: boolean; onClose: () => void };

export function TelegramPaymentSheet({ telegram, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTelegramTime();
  const { id, reference, fee, senderPhone } = telegram;
  return (
    <PaymentSheet
      purchase={isOpen ? { kind: 'telegram', id, reference, amount: fee, senderPhone } : null}
      lines={[
        { label: t('telegrams.recipient'), value: telegram.recipient.name },
        { label: t('telegrams.delivery'), value: formatDayAndTime(telegram.deliverAt) },
      ]}
      onClose={onClose}
    />
  );
}
