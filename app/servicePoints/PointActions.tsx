import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { showErrorToast } from '@/components/Toast';
import { useShareText } from '@/components/useShareText';
import type { ServicePoint } from '@/lib/api/servicePoints';
import { estimateRoute, getDirectionsUrl, getMapsAppUrl } from '@/lib/servicePoints/routeEstimate';
import { useIsShortScreen } from '@/theme';

import { RouteSummary } from './RouteSummary';
import { StartPointPrompt } from './StartPointPrompt';
import type { RoutePlan } from './useRoutePlan';

type Props = { point: ServicePoint; plan: RoutePlan };

/** The distance to a point, with Route and Share. */
export function PointActions({ point, plan }: Props) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const isCompact = useIsShortScreen();
  const buttonSize = isCompact ? 'small' : 'large';
  const origin = plan.start ?? plan.userPosition;
  const estimate = origin && estimateRoute(origin, point);

  const openMapsApp = () => {
    const chosenStart = plan.start?.source === 'location' ? undefined : plan.start;
    Linking.openURL(getMapsAppUrl(point, estimate?.mode, chosenStart)).catch(showErrorToast);
  };
  const sharePoint = () => {
    const title = `${point.name} (${t(`servicePoints.types.${point.type}`)})`;
    const lines = [title, point.address, getDirectionsUrl(point)];
    shareText(lines.join('\n'));
  };

  if (plan.prompt === 'map') {
    return (
      <Column gap="sm">
        <Notice icon="location" message={t('servicePoints.start.tapMap')} />
        <Button
          size={buttonSize}
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => plan.setPrompt(undefined)}
        />
      </Column>
    );
  }
  return (
    <Column gap="md">
      {estimate && (plan.start || !isCompact) && (
        <RouteSummary
          estimate={estimate}
          start={plan.start}
          onChangeStart={() => plan.setPrompt('options')}
        />
      )}
      <Row wrap gap="sm">
        {plan.start ? (
          <Button
            size={buttonSize}
            fill
            icon="open-outline"
            label={t('servicePoints.openInMaps')}
            onPress={openMapsApp}
          />
        ) : (
          <Button
            size={buttonSize}
            fill
            icon="navigate"
            label={t('servicePoints.route')}
            isLoading={plan.isLocating}
            onPress={() => void plan.startFromLocation()}
          />
        )}
        <Button
          size={buttonSize}
          fill
          variant="secondary"
          icon="share-outline"
          label={t('common.share')}
          onPress={sharePoint}
        />
      </Row>
      <StartPointPrompt plan={plan} onOpenMapsApp={openMapsApp} />
    </Column>
  );
}
