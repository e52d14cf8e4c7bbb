import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { ShipmentCard } from '@/components/shipment/ShipmentCard';
import { isOnTheWay } from '@/components/shipment/statusAppearance';
import { CardListSkeleton } from '@/components/Skeleton';
import { useArchive } from '@/lib/api/archive';
import { getErrorMessage } from '@/lib/api/errors';

const MAX_CARD_COUNT = 5;

/** The member's saved shipments that have not arrived yet, the most recently moved first. */
export function ShipmentsOnTheWay() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section
      title={t('home.onTheWay')}
      action={{
        label: t('archive.title'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Archive' }),
      }}
    >
      <ShipmentCards />
    </Section>
  );
}

function ShipmentCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: entries, error, isPaused, refetch } = useArchive();

  if (!entries) {
    if (isPaused) return <Notice tone="neutral" message={t('common.offlineMessage')} />;
    if (error) {
      return (
        <>
          <Notice tone="error" message={getErrorMessage(error)} />
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void refetch()}
          />
        </>
      );
    }
    return <CardListSkeleton count={1} />;
  }

  const entriesOnTheWay = entries
    .filter(({ lastStatus }) => isOnTheWay(lastStatus))
    .sort(
      (first, second) =>
        Date.parse(second.shipment.lastUpdate) - Date.parse(first.shipment.lastUpdate),
    )
    .slice(0, MAX_CARD_COUNT);

  if (entriesOnTheWay.length === 0) {
    return (
      <Card onPress={() => navigation.navigate('Track')}>
        <CardHeader
          icon="cube"
          title={t('home.nothingOnTheWayTitle')}
          subtitle={t('home.nothingOnTheWayMessage')}
        />
      </Card>
    );
  }
  return entriesOnTheWay.map(({ id, shipment, label }) => (
    <ShipmentCard key={id} shipment={shipment} label={label} />
  ));
}
