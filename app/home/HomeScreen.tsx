import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useArchive } from '@/lib/api/archive';
import { useMember } from '@/lib/auth/authStore';

import { HomeTrackingField } from './HomeTrackingField';
import { JoinBanner } from './JoinBanner';
import { ReadyParcelBanner } from './ReadyParcelBanner';
import { RecentShipments } from './RecentShipments';
import { ServiceGrid } from './ServiceGrid';
import { ShipmentsOnTheWay } from './ShipmentsOnTheWay';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const member = useMember();
  const { dataUpdatedAt } = useArchive();
  const title = member
    ? t('home.memberGreeting', { firstName: member.name.split(' ')[0] })
    : t('home.guestGreeting');

  return (
    <Screen
      title={title}
      updatedAt={dataUpdatedAt}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <HomeTrackingField />
      {member && <ReadyParcelBanner />}
      <ServiceGrid />
      {member ? <ShipmentsOnTheWay /> : <RecentShipments />}
      {!member && <JoinBanner />}
    </Screen>
  );
}
