import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { NearestPoint } from '@/lib/api/servicePoints';
import { space } from '@/theme';

import { iconByPointType } from './pointTypes';
import { useDistanceFormat } from './useDistanceFormat';
import { useOpeningLabel } from './useOpeningLabel';

type Props = NearestPoint & { onPress: () => void };

export function PointRow({ point, metres, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDistance } = useDistanceFormat();
  const opening = useOpeningLabel(point);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={iconByPointType[point.type]} />
      <Column fill gap="xxs">
        <Row gap="sm" align="flex-start">
          <Text variant="smallStrong" style={styles.name}>
            {point.name}
          </Text>
          <Text variant="smallStrong" color="brand">
            {formatDistance(metres)}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {`${t(`servicePoints.types.${point.type}`)} · `}
          <Text variant="captionStrong" color={opening.isOpen ? 'success' : 'warning'}>
            {opening.label}
          </Text>
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {point.address}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.md },
  name: { flex: 1 },
});
