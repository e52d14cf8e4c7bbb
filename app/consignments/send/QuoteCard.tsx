import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { FeeEstimateCard } from '@/components/parcel/FeeEstimateCard';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { getErrorMessage } from '@/lib/api/errors';
import { radius } from '@/theme';

import type { ReviewQuote } from './useReviewQuote';

const ESTIMATE_CARD_HEIGHT = 176;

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
  return (
    <SkeletonGroup>
      <Skeleton height={ESTIMATE_CARD_HEIGHT} borderRadius={radius.hero} />
    </SkeletonGroup>
  );
}
