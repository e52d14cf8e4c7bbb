import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { FeeEstimateCard } from '@/components/parcel/FeeEstimateCard';
import type { QueryState } from '@/components/QueryView';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { FeeEstimate, FeeQuery } from '@/lib/api/fees';
import { radius } from '@/theme';

const CARD_HEIGHT = 170;

type Props = {
  /** `null` while the form is incomplete or invalid. */
  feeQuery: FeeQuery | null;
  estimateQuery: QueryState<FeeEstimate>;
};

export function EstimateResult({ feeQuery, estimateQuery }: Props) {
  const { t } = useTranslation();
  const { data: estimate, error, isPaused } = estimateQuery;

  if (!feeQuery) return <Notice icon="calculator" message={t('fees.prompt')} />;
  if (estimate) {
    return (
      <>
        <FeeEstimateCard estimate={estimate} weightKg={feeQuery.weightKg} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('fees.disclaimer')}
        </Text>
      </>
    );
  }
  if (isPaused) return <Notice tone="warning" icon="cloud-offline" message={t('fees.offline')} />;
  // The footer shows the error, beside the button that retries.
  if (error) return null;
  return (
    <SkeletonGroup>
      <Skeleton height={CARD_HEIGHT} borderRadius={radius.hero} />
    </SkeletonGroup>
  );
}
