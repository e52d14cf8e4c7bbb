import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ServicePoint } from '@/lib/api/servicePoints';
import { isAlwaysOpen } from '@/lib/servicePoints/openingStatus';
import { space } from '@/theme';

import { iconByPointType } from './pointTypes';
import { useOpeningLabel } from './useOpeningLabel';

/** A point's type, opening status, full address and hours. */
export function PointDetails({ point }: { point: ServicePoint }) {
  const { t } = useTranslation();
  const opening = useOpeningLabel(point);
  return (
    <Column gap="sm">
      <Row wrap style={styles.badges}>
        <Badge icon={iconByPointType[point.type]} label={t(`servicePoints.types.${point.type}`)} />
        <Badge tone={opening.isOpen ? 'success' : 'warning'} label={opening.label} />
        {opening.detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {opening.detail}
          </Text>
        )}
      </Row>
      <Text selectable variant="small" color="textSecondary">
        {point.address}
      </Text>
      {!isAlwaysOpen(point) && (
        <Row gap="sm" align="flex-start">
          <Icon name="time-outline" size={18} color="brand" />
          <Text variant="small" style={styles.hours}>
            {point.hours.replaceAll('; ', '\n')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  badges: { columnGap: space.sm, rowGap: space.xs },
  hours: { flex: 1 },
});
