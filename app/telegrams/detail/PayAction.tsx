import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Telegram } from '@/lib/api/telegrams';
import { useFormat } from '@/lib/format/useFormat';

import { TelegramPaymentSheet } from '../TelegramPaymentSheet';

export function PayAction({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [isPaying, setIsPaying] = useState(false);
  return (
    <>
      <Button
        requiresConnection
        icon="lock-closed"
        label={t('telegrams.payAmount', { fee: formatMoney(telegram.fee) })}
        onPress={() => setIsPaying(true)}
      />
      <TelegramPaymentSheet
        telegram={telegram}
        isOpen={isPaying}
        onClose={() => setIsPaying(false)}
      />
    </>
  );
}
