import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/Skeleton';
import { useShareText } from '@/components/useShareText';
import { useLockerParcels, type LockerParcel } from '@/lib/api/lockerParcels';
import { cacheServicePoint } from '@/lib/api/servicePoints';
import { useMember } from '@/lib/auth/authStore';
import { useFormat } from '@/lib/format/useFormat';
import { useNow } from '@/lib/format/useNow';
import { getCurrentStatus, isReady, type ReadyParcel } from '@/lib/lockers/expiry';
import { usePickupStore, type Pickup } from '@/lib/lockers/pickupStore';

import { ParcelDetails } from './ParcelDetails';
import { ParcelProgress } from './ParcelProgress';
import { PickupCard } from './PickupCard';
import { VerificationPrompt } from './VerificationPrompt';

export function LockerParcelScreen({ route, navigation }: ScreenProps<'LockerParcel'>) {
  const { t } = useTranslation();
  const { trackingNo } = route.params;
  const member = useMember();
  const queryClient = useQueryClient();
  const parcelsQuery = useLockerParcels();
  const pickup = usePickupStore((state) => state.pickups[trackingNo]);
  const parcel = parcelsQuery.data?.find((candidate) => candidate.trackingNo === trackingNo);
  const now = useNow(parcel?.expiresAt);
  if (member && !member.emailVerified) return <VerificationPrompt email={member.email} />;

  if (!parcel) {
    // The cached list may be older than the parcel that a link names.
    const isAwaitingList = !parcelsQuery.isFetchedAfterMount && parcelsQuery.fetchStatus !== 'idle';
    const query = isAwaitingList ? { ...parcelsQuery, data: undefined } : parcelsQuery;
    return (
      <Screen title={t('lockers.parcelTitle')}>
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {() => (
            <EmptyState
              illustration={<SearchIllustration />}
              title={t('tracking.notFound')}
              message={t('lockers.notFoundMessage', { trackingNo })}
              action={{ label: t('lockers.showAll'), onPress: () => navigation.popTo('Lockers') }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const status = getCurrentStatus(parcel, now);
  const isAwaited = status === 'on_way' || status === 'ready';
  const hasCode = isReady(parcel, now) && pickup !== undefined;
  const showRoute = ({ locker }: LockerParcel) => {
    cacheServicePoint(queryClient, locker);
    navigation.navigate('ServicePointRoute', { servicePointId: locker.id });
  };

  return (
    <Screen
      title={t('lockers.parcelTitle')}
      updatedAt={parcelsQuery.dataUpdatedAt}
      onRefresh={parcelsQuery.refetch}
      actions={hasCode && <ShareCodeButton parcel={parcel} pickup={pickup} />}
      footer={
        isAwaited && (
          <Button
            icon="navigate"
            label={t('servicePoints.route')}
            onPress={() => showRoute(parcel)}
          />
        )
      }
    >
      {hasCode ? (
        <PickupCard pickup={pickup} expiresAt={parcel.expiresAt} now={now} />
      ) : (
        <ParcelProgress parcel={parcel} status={status} />
      )}
      <ParcelDetails parcel={parcel} isAwaited={isAwaited} />
    </Screen>
  );
}

function ShareCodeButton({ parcel, pickup }: { parcel: ReadyParcel; pickup: Pickup }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const shareText = useShareText();
  const message = t('lockers.shareMessage', {
    code: pickup.code,
    name: parcel.locker.name,
    address: parcel.locker.address,
    time: formatDayAndTime(parcel.expiresAt),
  });
  return (
    <IconButton
      icon="share-outline"
      label={t('lockers.shareCode')}
      onPress={() => shareText(message)}
    />
  );
}
