import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Decoration } from '@/components/Decoration';
import { HeroCard } from '@/components/HeroCard';
import { LockerDoors } from '@/components/lockers/LockerIllustration';
import { PickupCodeButton } from '@/components/lockers/PickupCodeButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useNow } from '@/lib/format/useNow';
import { formatTimeLeft } from '@/lib/lockers/expiry';
import { useReadyParcels } from '@/lib/lockers/useReadyParcels';
import { space, useColors } from '@/theme';

/** Puts the code of the most urgent ready parcel one tap away. */
export function ReadyParcelBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const readyParcels = useReadyParcels();
  const [parcel] = readyParcels;
  if (!parcel) return null;

  const { trackingNo, locker, expiresAt } = parcel;
  // Non-breaking spaces move the whole duration to the next line on a narrow phone.
  const timeLeft = formatTimeLeft(t, expiresAt, now).replaceAll(' ', '\u00A0');
  return (
    <HeroCard>
      <Row gap="md">
        <Column fill gap="xxs" align="flex-start">
          <Text role="heading" variant="heading" color="onHero">
            {t('lockers.readyCount', { count: readyParcels.length })}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {`${t('lockers.lockerName', { name: locker.name })} · ${timeLeft}`}
          </Text>
          <View style={styles.button}>
            <PickupCodeButton trackingNo={trackingNo} />
          </View>
        </Column>
        <Decoration>
          <View aria-hidden>
            <Svg width={86} height={100}>
              <LockerDoors doorColor={colors.heroOverlay} />
            </Svg>
          </View>
        </Decoration>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: space.md },
});
