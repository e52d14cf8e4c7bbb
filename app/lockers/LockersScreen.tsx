import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { LockerIllustration } from '@/components/lockers/LockerIllustration';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { useLockerParcels } from '@/lib/api/lockerParcels';
import { useMember } from '@/lib/auth/authStore';

import { LockerParcelCard } from './LockerParcelCard';
import { VerificationPrompt } from './VerificationPrompt';

export function LockersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const parcelsQuery = useLockerParcels();
  if (member && !member.emailVerified) return <VerificationPrompt email={member.email} />;

  const showLockersOnMap = () =>
    navigation.navigate('Tabs', { screen: 'Nearby', params: { type: 'locker' } }, { pop: true });

  return (
    <Screen title={t('lockers.title')} isScrollable={false} updatedAt={parcelsQuery.dataUpdatedAt}>
      <List
        data={parcelsQuery.data}
        keyExtractor={(parcel) => parcel.trackingNo}
        renderItem={({ item }) => <LockerParcelCard parcel={item} />}
        onRefresh={parcelsQuery.refetch}
        fallback={
          <QueryView query={parcelsQuery} skeleton={<CardListSkeleton />}>
            {() => (
              <EmptyState
                illustration={<LockerIllustration />}
                title={t('lockers.emptyTitle')}
                message={t('lockers.emptyMessage', { email: member?.email })}
                action={{ label: t('lockers.findLocker'), onPress: showLockersOnMap }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
