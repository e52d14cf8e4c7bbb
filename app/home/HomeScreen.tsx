import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useMember } from '@/lib/auth/authStore';

import { HomeTrackingField } from './HomeTrackingField';
import { RecentShipments } from './RecentShipments';
import { ServiceGrid } from './ServiceGrid';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const member = useMember();
  const title = member
    ? t('home.memberGreeting', { firstName: member.name.split(' ')[0] })
    : t('home.guestGreeting');

  return (
    <Screen
      title={title}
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
      <ServiceGrid />
      <RecentShipments />
    </Screen>
  );
}
