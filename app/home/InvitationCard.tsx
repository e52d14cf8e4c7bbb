import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Button } from '@/components/Button';
import { Decoration } from '@/components/Decoration';
import { HeroCard } from '@/components/HeroCard';
import { ParcelShape } from '@/components/illustrations/ParcelIllustration';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMember } from '@/lib/auth/authStore';
import { useReadyParcels } from '@/lib/lockers/useReadyParcels';

const routeByInvitation = { join: 'SignIn', send: 'SendParcel' } as const;

/** Invites a guest to join and a member to send a parcel, unless a parcel is waiting for them. */
export function InvitationCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitation = useMember() ? 'send' : 'join';
  const hasReadyParcel = useReadyParcels().length > 0;
  if (hasReadyParcel) return null;

  return (
    <HeroCard>
      <Row gap="md">
        <Column fill gap="xs">
          <Text role="heading" variant="heading" color="onHero">
            {t(`home.${invitation}.title`)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {t(`home.${invitation}.message`)}
          </Text>
        </Column>
        <Decoration>
          <View aria-hidden>
            <Svg width={72} height={74} viewBox="40 42 84 86">
              <ParcelShape />
            </Svg>
          </View>
        </Decoration>
      </Row>
      <Row>
        <Button
          variant="accent"
          size="small"
          label={t(`home.${invitation}.action`)}
          onPress={() => navigation.navigate(routeByInvitation[invitation])}
        />
      </Row>
    </HeroCard>
  );
}
