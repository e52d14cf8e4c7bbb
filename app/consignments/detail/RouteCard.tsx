import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressSummary } from '@/components/address/AddressSummary';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Consignment } from '@/lib/api/consignments';
import { createThemedStyles, radius, space } from '@/theme';

const ENDPOINTS = [
  { party: 'sender', icon: 'radio-button-on', hasConnector: true },
  { party: 'recipient', icon: 'location', hasConnector: false },
] as const;

/** The sender's and the recipient's address, joined by a line. */
export function RouteCard({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {ENDPOINTS.map(({ party, icon, hasConnector }) => (
        <Row key={party} gap="sm" align="stretch">
          <Column align="center" gap="xs">
            <Icon name={icon} size={18} color="brand" />
            {hasConnector && <View style={styles.connector} />}
          </Column>
          <Column fill style={hasConnector && styles.connectedAddress}>
            <Text variant="caption" color="textSecondary">
              {t(`consignments.${party}`)}
            </Text>
            <AddressSummary address={consignment[party]} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: space.xs },
  connector: { flex: 1, width: 2, borderRadius: radius.full, backgroundColor: colors.border },
  connectedAddress: { paddingBottom: space.md },
}));
