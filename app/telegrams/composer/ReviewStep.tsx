import type { UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Separator } from '@/components/Separator';
import { AddressReviewSection } from '@/components/steps/AddressReviewSection';
import { ReviewSection } from '@/components/steps/ReviewSection';
import type { TelegramQuote } from '@/lib/api/telegrams';
import { useFormat } from '@/lib/format/useFormat';

import { TelegramPreview } from '../TelegramPreview';
import { formatHour } from '../useTelegramTime';
import type { ComposerValues, StepName, StepProps } from './composerForm';
import { QuoteSummary } from './QuoteSummary';

type Props = StepProps & {
  quoteQuery: UseQueryResult<TelegramQuote>;
  onEdit: (stepName: StepName) => void;
};

export function ReviewStep({ form, quoteQuery, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatNumber } = useFormat();
  const values = useWatch({ control: form.control, compute: (current: ComposerValues) => current });
  const { occasion, recipient, senderName, senderPhone, deliverOn, deliveryHour } = values;
  const text = values.text.trim();

  return (
    <>
      <TelegramPreview
        occasion={occasion}
        recipientName={recipient.name}
        text={text}
        senderName={senderName}
      />
      <QuoteSummary query={quoteQuery} onEditDelivery={() => onEdit('delivery')} />
      <Card>
        <ReviewSection
          title={t('telegrams.occasion')}
          value={t(`telegrams.occasions.${occasion}.name`)}
          onEdit={() => onEdit('occasion')}
        />
        <Separator />
        <ReviewSection
          title={t('telegrams.message')}
          value={t('telegrams.composer.characterCount', {
            characterCount: formatNumber([...text].length),
          })}
          onEdit={() => onEdit('text')}
        />
        <Separator />
        <AddressReviewSection
          title={t('telegrams.recipient')}
          address={recipient}
          onEdit={() => onEdit('recipient')}
        />
        <Separator />
        <ReviewSection
          title={t('telegrams.sender')}
          value={senderName}
          detail={senderPhone}
          onEdit={() => onEdit('sender')}
        />
        <Separator />
        <ReviewSection
          title={t('telegrams.delivery')}
          value={formatWeekdayDate(deliverOn)}
          detail={
            typeof deliveryHour === 'number'
              ? formatHour(deliveryHour)
              : t('telegrams.composer.asap')
          }
          onEdit={() => onEdit('delivery')}
        />
      </Card>
    </>
  );
}
