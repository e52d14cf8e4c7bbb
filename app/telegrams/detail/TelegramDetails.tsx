import { useTranslation } from 'react-i18next';

import { AddressSummary } from '@/components/address/AddressSummary';
import { Card } from '@/components/Card';
import { RefundStatusRow } from '@/components/payment/RefundStatusRow';
import { Section } from '@/components/Section';
import { Separator } from '@/components/Separator';
import { SummaryRow } from '@/components/SummaryRow';
import type { Telegram } from '@/lib/api/telegrams';
import { useFormat } from '@/lib/format/useFormat';

import { TelegramPreview } from '../TelegramPreview';
import { TelegramHero } from './TelegramHero';
import { TelegramTimeline } from './TelegramTimeline';

export function TelegramDetails({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { occasion, recipient, text, senderName, refund } = telegram;
  return (
    <>
      <TelegramHero telegram={telegram} />
      {refund && (
        <Card>
          <RefundStatusRow refund={refund} />
        </Card>
      )}
      <TelegramTimeline telegram={telegram} />
      <Section title={t('telegrams.message')}>
        <TelegramPreview
          occasion={occasion}
          recipientName={recipient.name}
          text={text}
          senderName={senderName}
        />
      </Section>
      <Section title={t('telegrams.recipient')}>
        <Card>
          <AddressSummary address={recipient} />
          <Separator />
          <SummaryRow isTotal label={t('telegrams.detail.fee')} value={formatMoney(telegram.fee)} />
        </Card>
      </Section>
    </>
  );
}
