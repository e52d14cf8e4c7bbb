import { Trans, useTranslation } from 'react-i18next';

import type { FeeEstimate } from '@/lib/api/fees';
import { useFormat } from '@/lib/format/useFormat';
import { useParcelFormat } from '@/lib/parcel/useParcelFormat';
import { radius } from '@/theme';

import { HeroCard } from '../HeroCard';
import { Separator } from '../Separator';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

type Props = {
  estimate: FeeEstimate;
  /** The actual weight, for explaining the chargeable one. */
  weightKg: number;
  /** Replaces “Estimated fee” for a price that the sender is about to confirm. */
  feeLabel?: string;
};

/** A longer fee fits beside the delivery time only in a smaller size. */
const MAX_DISPLAY_FEE_LENGTH = 7;
const SKELETON_HEIGHT = 170;

export function FeeEstimateCard({ estimate, weightKg, feeLabel }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { formatDeliveryDays, formatDeliveryDates } = useParcelFormat();
  const fee = formatMoney(estimate.fee);
  const isVolumetric = estimate.volumetricWeightKg > weightKg;

  return (
    <HeroCard accessible role="summary" aria-live="polite">
      <Row wrap gap="sm" align="flex-start" justify="space-between">
        <Column>
          <Text variant="caption" color="onHeroSecondary">
            {feeLabel ?? t('fees.estimatedFee')}
          </Text>
          <Text variant={fee.length > MAX_DISPLAY_FEE_LENGTH ? 'title' : 'display'} color="onHero">
            {fee}
          </Text>
        </Column>
        <Column>
          <Text variant="caption" color="onHeroSecondary">
            {t('fees.estimatedDelivery')}
          </Text>
          <Text variant="heading" color="onHero">
            {formatDeliveryDays(estimate)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {formatDeliveryDates(estimate)}
          </Text>
        </Column>
      </Row>
      <Separator color="heroOverlay" />
      <Text variant="small" color="onHeroSecondary">
        <Trans
          i18nKey={isVolumetric ? 'fees.basedOnVolume' : 'fees.basedOnWeight'}
          values={{
            chargeable: formatNumber(estimate.chargeableWeightKg),
            actual: formatNumber(weightKg),
          }}
          components={{ strong: <Text variant="smallStrong" color="onHero" /> }}
        />
      </Text>
    </HeroCard>
  );
}

export function FeeEstimateSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={SKELETON_HEIGHT} borderRadius={radius.hero} />
    </SkeletonGroup>
  );
}
