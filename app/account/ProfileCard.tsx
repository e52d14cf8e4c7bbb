import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/account/Avatar';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { User } from '@/lib/auth/authStore';
import { formatPhoneInput } from '@/lib/format/phone';
import { useIsLargeText } from '@/theme';

export function ProfileCard({ member }: { member: User }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { navigate } = useNavigation();
  return (
    <Touchable accessibilityHint={t('account.editProfile')} onPress={() => navigate('EditProfile')}>
      <HeroCard>
        <Row gap="md">
          {!isLargeText && <Avatar isOnHero name={member.name} />}
          <Column fill gap="xxs">
            <Text variant="heading" color="onHero">
              {member.name}
            </Text>
            <Text
              variant="caption"
              color="onHeroSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {member.email}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {formatPhoneInput(member.phone) || t('account.addPhone')}
            </Text>
          </Column>
          {!isLargeText && <Icon name="create-outline" color="onHero" />}
        </Row>
      </HeroCard>
    </Touchable>
  );
}
