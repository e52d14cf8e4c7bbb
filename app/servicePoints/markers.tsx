import type { TFunction } from 'i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ServicePoint, ServicePointCluster, ServicePointType } from '@/lib/api/servicePoints';
import type { Coordinates, MapMarker } from '@/lib/services/mapServices';
import { createThemedStyles, radius, sizes } from '@/theme';

import { iconByPointType } from './pointTypes';

function getPointLabel(t: TFunction, { name, type }: ServicePoint): string {
  return `${name}, ${t(`servicePoints.types.${type}`)}`;
}

export function createPointMarker(
  t: TFunction,
  point: ServicePoint,
  onPress: () => void,
): MapMarker {
  return {
    key: `point:${point.id}`,
    position: point,
    label: getPointLabel(t, point),
    content: <PointPin type={point.type} />,
    zIndex: 1,
    onPress,
  };
}

export function createSelectedMarker(t: TFunction, point: ServicePoint): MapMarker {
  return {
    key: `selected:${point.id}`,
    position: point,
    label: getPointLabel(t, point),
    content: <SelectedPin type={point.type} />,
    zIndex: 3,
  };
}

export function createClusterMarker(
  t: TFunction,
  cluster: ServicePointCluster,
  onPress: () => void,
): MapMarker {
  return {
    key: `cluster:${cluster.id}:${cluster.pointCount}`,
    position: cluster,
    label: t('servicePoints.cluster', { pointCount: cluster.pointCount }),
    content: <ClusterPin pointCount={cluster.pointCount} />,
    zIndex: 1,
    onPress,
  };
}

export function createStartMarker(label: string, position: Coordinates): MapMarker {
  return { key: 'start', position, label, content: <StartDot /> };
}

function PointPin({ type }: { type: ServicePointType }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.pin, styles.point]}>
        <Icon name={iconByPointType[type]} size={17} color="onBrand" />
      </View>
    </View>
  );
}

function SelectedPin({ type }: { type: ServicePointType }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles.selected]}>
      <Icon name={iconByPointType[type]} size={24} color="onAccent" />
    </View>
  );
}

function ClusterPin({ pointCount }: { pointCount: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.target, styles.halo]}>
      <View style={[styles.pin, styles.cluster]}>
        <Text variant="captionStrong" color="brand" allowFontScaling={false}>
          {pointCount}
        </Text>
      </View>
    </View>
  );
}

function StartDot() {
  const styles = useStyles();
  return (
    <View style={[styles.target, styles.halo]}>
      <View style={[styles.pin, styles.start]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  halo: { backgroundColor: colors.brandShadow },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.brand,
  },
  point: { width: 36, height: 36 },
  selected: { width: 54, height: 54, backgroundColor: colors.accent },
  cluster: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
  start: { width: 20, height: 20 },
}));
