import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useBackHandler } from '@/components/useBackHandler';
import { useMapMarkers, type ServicePoint } from '@/lib/api/servicePoints';
import { playHaptic } from '@/lib/device/haptics';
import {
  CITY_SPAN,
  containsPosition,
  createRouteBounds,
  getCentre,
  getSpanAtZoom,
  STREET_SPAN,
} from '@/lib/servicePoints/bounds';
import { useIsShortScreen } from '@/theme';

import { getRouteLayer } from './getRouteLayer';
import { MapLayout } from './MapLayout';
import { createClusterMarker, createPointMarker } from './markers';
import { OriginRow } from './OriginRow';
import { PointListSheet } from './PointListSheet';
import { PointPanel } from './PointPanel';
import { ProvinceSheet } from './ProvinceSheet';
import { TypeChips } from './TypeChips';
import { useNearbyCamera } from './useNearbyCamera';
import { useRoutePlan } from './useRoutePlan';
import { useSearchOrigin } from './useSearchOrigin';
import { useTypeFilter } from './useTypeFilter';

/** The share of the screen's height that the collapsed list covers. */
const LIST_HEIGHT_RATIO = 0.36;

export function NearbyMap() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();
  const filter = useTypeFilter();
  const origin = useSearchOrigin();
  const [selectedPoint, setSelectedPoint] = useState<ServicePoint>();
  const [pointPanelHeight, setPointPanelHeight] = useState(0);
  const camera = useNearbyCamera(origin, !selectedPoint);
  const plan = useRoutePlan((start) => {
    if (selectedPoint) camera.setFocus(createRouteBounds(start, selectedPoint));
  });
  const { points = [], clusters = [] } =
    useMapMarkers(camera.viewport, { types: filter.types, isEnabled: !origin.isPending }).data ??
    {};
  const listHeight = Math.round(height * LIST_HEIGHT_RATIO);
  const isOriginVisible = containsPosition(camera.bounds, origin.position);
  // A short screen needs all the map above a point's panel for the marker and the route.
  const hasControls = !(isShortScreen && selectedPoint);

  const selectPoint = (point: ServicePoint, longitudeSpan?: number) => {
    Keyboard.dismiss();
    playHaptic('selection');
    plan.clear();
    setSelectedPoint(point);
    camera.centreOn(point, longitudeSpan);
  };
  const closePoint = () => {
    if (!selectedPoint) return;
    plan.clear();
    setSelectedPoint(undefined);
    camera.centreOn(getCentre(camera.bounds));
  };
  const showUserPosition = async () => {
    const position = await origin.locate();
    if (position) camera.centreOn(position, STREET_SPAN);
  };
  useBackHandler(closePoint, isFocused && selectedPoint !== undefined);

  const routeLayer = getRouteLayer(t, plan, selectedPoint);
  const otherMarkers = [
    ...clusters.map((cluster) =>
      createClusterMarker(t, cluster, () =>
        camera.centreOn(cluster, getSpanAtZoom(cluster.expansionZoom, width)),
      ),
    ),
    ...points
      .filter(({ id }) => id !== selectedPoint?.id)
      .map((point) => createPointMarker(t, point, () => selectPoint(point))),
  ];

  return (
    <MapLayout
      focus={origin.isPending ? undefined : camera.focus}
      // While the user chooses a start point, other markers would intercept the tap.
      markers={[...(routeLayer.onPress ? [] : otherMarkers), ...routeLayer.markers]}
      route={routeLayer.route}
      onPress={routeLayer.onPress ?? closePoint}
      onBoundsChange={camera.setBounds}
      panelHeight={(selectedPoint && pointPanelHeight) || listHeight}
      toolbar={hasControls && <TypeChips filter={filter} />}
      action={
        hasControls && (
          <IconButton
            icon="locate"
            label={t('servicePoints.showLocation')}
            disabled={origin.isLocating}
            onPress={() => void showUserPosition()}
          />
        )
      }
    >
      {selectedPoint ? (
        <PointPanel
          point={selectedPoint}
          plan={plan}
          onHeightChange={setPointPanelHeight}
          onClose={closePoint}
        />
      ) : (
        <PointListSheet
          collapsedHeight={listHeight}
          origin={isOriginVisible ? origin.position : getCentre(camera.bounds)}
          isOriginPending={origin.isPending}
          types={filter.types}
          header={
            <OriginRow
              origin={origin}
              isMapCentre={!isOriginVisible}
              onLocate={() => void showUserPosition()}
            />
          }
          onSelect={(point) => selectPoint(point, STREET_SPAN)}
        />
      )}
      {origin.isProvinceSheetOpen && (
        <ProvinceSheet
          selectedName={origin.provinceName}
          onChange={(province) => {
            closePoint();
            origin.chooseProvince(province);
            camera.centreOn(province, CITY_SPAN);
          }}
          onClose={() => origin.setIsProvinceSheetOpen(false)}
        />
      )}
    </MapLayout>
  );
}
