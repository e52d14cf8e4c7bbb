import { StyleSheet, View } from 'react-native';

import type { ShipmentStatus } from '@/lib/api/tracking';
import { radius, tones, useColors } from '@/theme';

import { Row } from '../Stack';
import { appearanceByStatus, isOnTheWay, STAGE_COUNT } from './statusAppearance';

type Props = { status: ShipmentStatus; isOnHero?: boolean };

/** Decorative: the status is always written beside it. */
export function ShipmentProgress({ status, isOnHero = false }: Props) {
  const colors = useColors();
  const { tone, completedStageCount } = appearanceByStatus[status];
  const statusColor = isOnTheWay(status) ? colors.brand : colors[tones[tone].foreground];
  const completedColor = isOnHero ? colors.accent : statusColor;
  const remainingColor = isOnHero ? colors.heroOverlay : colors.field;
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: STAGE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.stage,
            { backgroundColor: index < completedStageCount ? completedColor : remainingColor },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, height: 6, borderRadius: radius.full },
});
