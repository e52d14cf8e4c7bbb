import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { FeeEstimateCard, FeeEstimateSkeleton } from '@/components/parcel/FeeEstimateCard';
import { Text } from '@/components/Text';

import type { FeeFormValues } from './feeForm';
import { useLiveEstimate } from './useLiveEstimate';

export function EstimateResult({ control }: { control: Control<FeeFormValues> }) {
  const { t } = useTranslation();
  const { feeQuery, estimateQuery } = useLiveEstimate(control);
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
  return <FeeEstimateSkeleton />;
}
