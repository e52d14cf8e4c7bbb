import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/types';
import { Card } from '@/components/Card';
import { Decoration } from '@/components/Decoration';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useHolidays, useServicePoint, type ServicePoint } from '@/lib/api/servicePoints';
import { createBounds, createRouteBounds, STREET_SPAN } from '@/lib/servicePoints/bounds';
import { useServices } from '@/lib/services/servicesContext';

import { getRouteLayer } from './getRouteLayer';
import { MapLayout } from './MapLayout';
import { PointActions } from './PointActions';
import { PointDetails } from './PointDetails';
import { PointPanel } from './PointPanel';
import { RouteIllustration } from './RouteIllustration';
import { useRoutePlan } from './useRoutePlan';

export function ServicePointRouteScreen({ route }: ScreenProps<'ServicePointRoute'>) {
  const { t } = useTranslation();
  const query = useServicePoint(route.params.servicePointId);
  // Loads with the point, whose opening hours depend on them, rather than after.
  useHolidays();
  if (query.data) return <PointRoute key={query.data.id} point={query.data} />;
  return (
    <Screen title={t('servicePoints.route')}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}

function PointRoute({ point }: { point: ServicePoint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { map } = useServices();
  const [focus, setFocus] = useState(() => createBounds(point, STREET_SPAN));
  const [panelHeight, setPanelHeight] = useState(0);
  const plan = useRoutePlan((start) => setFocus(createRouteBounds(start, point)));

  const startRoute = useEffectEvent(plan.startFromLocation);
  useEffect(() => void startRoute(), []);

  if (!map.isAvailable) {
    return (
      <Screen title={point.name} footer={<PointActions point={point} plan={plan} />}>
        <Decoration>
          <Column fill align="center" justify="center">
            <RouteIllustration />
          </Column>
        </Decoration>
        <Card>
          <PointDetails point={point} />
        </Card>
      </Screen>
    );
  }
  return (
    <MapLayout
      {...getRouteLayer(t, plan, point)}
      focus={focus}
      panelHeight={panelHeight}
      backButton={
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <PointPanel
        point={point}
        plan={plan}
        bottomInset={insets.bottom}
        onHeightChange={setPanelHeight}
      />
    </MapLayout>
  );
}
