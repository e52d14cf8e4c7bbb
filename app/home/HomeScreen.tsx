import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { useArchive } from '@/lib/api/archive';
import { useMember } from '@/lib/auth/authStore';

import { HeaderButton } from './HeaderButton';
import { HomeTrackingField } from './HomeTrackingField';
import { InvitationCard } from './InvitationCard';
import { ReadyParcelBanner } from './ReadyParcelBanner';
import { RecentShipments } from './RecentShipments';
import { ServiceGrid } from './ServiceGrid';
import { ShipmentsOnTheWay } from './ShipmentsOnTheWay';

export function HomeScreen() {
  const { t } = useTranslation();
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
      actions={<HeaderButton />}
    >
      <HomeTrackingField />
      {member && <ReadyParcelBanner />}
      <ServiceGrid />
      {member ? <ShipmentsOnTheWay /> : <RecentShipments />}
      <InvitationCard />
    </Screen>
  );
}
