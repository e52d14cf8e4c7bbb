import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { FeeEstimateCard, FeeEstimateSkeleton } from '@/components/parcel/FeeEstimateCard';
import { getErrorMessage } from '@/lib/api/errors';

import type { ReviewQuote } from './useReviewQuote';

type Props = { reviewQuote: ReviewQuote; weightKg: number };

/** The total and the delivery dates, or why there are none. */
export function QuoteCard({
  reviewQuote: { quote, error, isPaused, isOrder, retry },
  weightKg,
}: Props) {
  const { t } = useTranslation();
  if (quote) {
    const feeLabel = t(isOrder ? 'consignments.form.totalWithPickup' : 'consignments.dueAtBranch');
    return <FeeEstimateCard estimate={quote} weightKg={weightKg} feeLabel={feeLabel} />;
  }
  if (isPaused) return <Notice tone="neutral" message={t('fees.offline')} />;
  if (error) {
    return (
      <Card>
        <Notice tone="error" message={getErrorMessage(error)} />
        <Button variant="secondary" size="small" label={t('common.retry')} onPress={retry} />
      </Card>
    );
  }
  return <FeeEstimateSkeleton />;
}
