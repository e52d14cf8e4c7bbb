import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Separator } from '@/components/Separator';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCountryName } from '@/lib/address/useCountryName';
import type { Consignment } from '@/lib/api/consignments';
import { useFormat } from '@/lib/format/useFormat';

import { iconByKind, toneByStatus } from './appearance';
import { useStatusText } from './useStatusText';

/** A consignment's status at a glance. Opens its detail. */
export function ConsignmentCard({ consignment }: { consignment: Consignment }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { id, kind, scope, status, sender, recipient } = consignment;
  const { label, dateLine } = useStatusText(consignment);
  const countryName = useCountryName(recipient.country);
  const destination = scope === 'domestic' ? recipient.province : countryName;

  return (
    <Card onPress={() => navigation.navigate('ConsignmentDetail', { consignmentId: id })}>
      <CardHeader
        icon={iconByKind[kind]}
        tone={toneByStatus[status]}
        title={recipient.name}
        subtitle={`${sender.province} → ${destination}`}
        trailing={<Badge tone={toneByStatus[status]} label={label} />}
      />
      <Separator />
      <Row wrap gap="sm" justify="space-between">
        <Column style={styles.facts}>
          <Text variant="captionStrong">{dateLine}</Text>
          <Text isUnbreakable variant="caption" color="textSecondary">
            {consignment.reference}
          </Text>
        </Column>
        <Text variant="smallStrong">{formatMoney(consignment.fee)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexShrink: 1 },
});
