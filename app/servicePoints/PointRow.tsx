import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { NearestPoint } from '@/lib/api/servicePoints';
import { space } from '@/theme';

import { PointStatus } from './PointStatus';
import { iconByPointType } from './pointTypes';
import { useDistanceFormat } from './useDistanceFormat';

type Props = NearestPoint & { onPress: () => void };

export function PointRow({ point, metres, onPress }: Props) {
  const { formatDistance } = useDistanceFormat();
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
        <PointStatus point={point} />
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
