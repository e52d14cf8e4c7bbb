import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { ParcelShape } from '@/components/illustrations/ParcelIllustration';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

/** Tells a guest what an account adds. */
export function JoinBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard>
      <Row gap="md">
        <Column fill gap="xs">
          <Text role="heading" variant="heading" color="onHero">
            {t('home.joinTitle')}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {t('home.joinMessage')}
          </Text>
        </Column>
        <View aria-hidden>
          <Svg width={72} height={74} viewBox="40 42 84 86">
            <ParcelShape />
          </Svg>
        </View>
      </Row>
      <Row>
        <Button
          variant="accent"
          size="small"
          label={t('home.joinAction')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Row>
    </HeroCard>
  );
}
