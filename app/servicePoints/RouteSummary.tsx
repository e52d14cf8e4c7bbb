import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { RouteEstimate } from '@/lib/servicePoints/routeEstimate';

import { useDistanceFormat } from './useDistanceFormat';
import type { RouteStart } from './useRoutePlan';

type Props = { estimate: RouteEstimate; start?: RouteStart; onChangeStart: () => void };

export function RouteSummary({ estimate, start, onChangeStart }: Props) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useDistanceFormat();
  const source = start?.source ?? 'location';
  const province = start?.source === 'province' ? start.name : '';

  return (
    <Row gap="sm" align="flex-start">
      <Icon name={estimate.mode === 'walking' ? 'walk' : 'car'} size={18} color="brand" />
      <Column fill accessible aria-live="polite">
        <Text variant="smallStrong">
          {t(`servicePoints.estimates.${estimate.mode}`, {
            distance: formatDistance(estimate.metres),
            duration: formatDuration(estimate.minutes),
          })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`servicePoints.approximateFrom.${source}`, { province })}
        </Text>
      </Column>
      {source !== 'location' && (
        <IconButton
          icon="pencil"
          variant="secondary"
          label={t('servicePoints.start.change')}
          onPress={onChangeStart}
        />
      )}
    </Row>
  );
}
