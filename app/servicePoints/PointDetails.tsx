import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ServicePoint } from '@/lib/api/servicePoints';
import { isAlwaysOpen } from '@/lib/servicePoints/openingStatus';

import { PointStatus } from './PointStatus';

type Props = { point: ServicePoint; areHoursHidden?: boolean };

/** A point's type, opening status, full address and hours. */
export function PointDetails({ point, areHoursHidden = false }: Props) {
  return (
    <Column gap="sm">
      <PointStatus point={point} />
      <DetailRow icon="location-outline" text={point.address} />
      {!areHoursHidden && !isAlwaysOpen(point) && (
        <DetailRow icon="time-outline" text={point.hours.replaceAll('; ', '\n')} />
      )}
    </Column>
  );
}

function DetailRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={18} color="brand" />
      <Text selectable variant="small" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
