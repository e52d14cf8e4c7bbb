import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/account/Avatar';
import { Decoration } from '@/components/Decoration';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { User } from '@/lib/auth/authStore';
import { formatPhoneInput } from '@/lib/format/phone';

export function ProfileCard({ member }: { member: User }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Touchable accessibilityHint={t('account.editProfile')} onPress={() => navigate('EditProfile')}>
      <HeroCard>
        <Row gap="md">
          <Decoration>
            <Avatar isOnHero name={member.name} />
          </Decoration>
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
          <Decoration>
            <Icon name="create-outline" color="onHero" />
          </Decoration>
        </Row>
      </HeroCard>
    </Touchable>
  );
}
