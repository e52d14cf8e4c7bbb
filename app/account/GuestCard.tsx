import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

export function GuestCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <HeroCard>
      <Column gap="xs">
        <Text role="heading" variant="heading" color="onHero">
          {t('account.guestTitle')}
        </Text>
        <Text variant="small" color="onHeroSecondary">
          {t('account.guestMessage')}
        </Text>
      </Column>
      <Row wrap gap="md">
        <Button
          fill
          variant="accent"
          size="small"
          label={t('auth.signIn')}
          onPress={() => navigate('SignIn')}
        />
        <Button
          fill
          variant="secondary"
          size="small"
          label={t('auth.register')}
          onPress={() => navigate('Register')}
        />
      </Row>
    </HeroCard>
  );
}
