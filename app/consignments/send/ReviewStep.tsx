import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Separator } from '@/components/Separator';
import { AddressReviewSection } from '@/components/steps/AddressReviewSection';
import { ReviewSection } from '@/components/steps/ReviewSection';
import { useFormat } from '@/lib/format/useFormat';
import { toParcel } from '@/lib/parcel/parcelForm';
import { useParcelFormat } from '@/lib/parcel/useParcelFormat';
import { toMoney } from '@/lib/validation/decimals';

import { isAbroad, type ConsignmentValues, type StepName, type StepProps } from './consignmentForm';
import { HandoverChoice } from './HandoverChoice';
import { QuoteCard } from './QuoteCard';
import type { ReviewQuote } from './useReviewQuote';

type Props = StepProps & { reviewQuote: ReviewQuote; onEdit: (stepName: StepName) => void };

export function ReviewStep({ form, reviewQuote, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatWeight, formatSize } = useParcelFormat();
  const values = useWatch({
    control: form.control,
    compute: (current: ConsignmentValues) => current,
  });
  const parcel = toParcel(values.parcel);
  const parcelDetails = [
    formatSize(parcel),
    values.contentDesc.trim(),
    isAbroad(values.recipient) &&
      `${t('consignments.declaredValue')}: ${formatMoney(toMoney(values.declaredValue))}`,
  ];

  return (
    <>
      <HandoverChoice
        form={form}
        pickupOptions={reviewQuote.pickupOptions}
        pickupDate={reviewQuote.pickupDate}
      />
      <QuoteCard reviewQuote={reviewQuote} weightKg={parcel.weightKg} />
      <Card>
        <AddressReviewSection
          title={t('consignments.recipient')}
          address={values.recipient}
          onEdit={() => onEdit('recipient')}
        />
        <Separator />
        <ReviewSection
          title={t(`fees.types.${parcel.type}`)}
          value={formatWeight(parcel.weightKg)}
          detail={parcelDetails.filter(Boolean).join('\n')}
          onEdit={() => onEdit('parcel')}
        />
        <Separator />
        <AddressReviewSection
          title={t('consignments.sender')}
          address={values.sender}
          onEdit={() => onEdit('sender')}
        />
      </Card>
    </>
  );
}
