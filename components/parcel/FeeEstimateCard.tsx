import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeeEstimate } from '@/lib/api/fees';
import { useFormat } from '@/lib/format/useFormat';
import { createThemedStyles } from '@/theme';

import { HeroCard } from '../HeroCard';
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

const formatRange = (start: string, end: string, separator: string) =>
  start === end ? start : `${start}${separator}${end}`;

export function FeeEstimateCard({ estimate, weightKg, feeLabel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatNumber, formatDate } = useFormat();
  const { etaDaysMin, etaDaysMax, etaDateMin, etaDateMax } = estimate;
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
            {t('fees.businessDays', {
              count: etaDaysMax,
              range: formatRange(String(etaDaysMin), String(etaDaysMax), '–'),
            })}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {formatRange(formatDate(etaDateMin), formatDate(etaDateMax), ' – ')}
          </Text>
        </Column>
      </Row>
      <View style={styles.rule} />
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

const useStyles = createThemedStyles((colors) => ({
  rule: { height: 1, backgroundColor: colors.heroOverlay },
}));
