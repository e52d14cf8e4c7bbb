import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { LockerParcel } from '@/lib/api/lockerParcels';

import { appearanceByStatus } from './statusAppearance';

/** Explains the status of a parcel that has no code to show. */
export function ParcelStatusHero({ status }: { status: LockerParcel['status'] }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Icon name={appearanceByStatus[status].icon} size={36} color="accent" />
      <Column gap="xs">
        <Text role="heading" aria-live="polite" variant="title" color="onHero">
          {t(`lockers.status.${status}`)}
        </Text>
        <Text variant="small" color="onHeroSecondary">
          {t(`lockers.explanation.${status}`)}
        </Text>
      </Column>
    </HeroCard>
  );
}
