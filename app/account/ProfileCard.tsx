import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { User } from '@/lib/auth/authStore';
import { formatInitials } from '@/lib/format/initials';
import { formatPhoneInput } from '@/lib/format/phone';
import { createThemedStyles, radius, sizes } from '@/theme';

export function ProfileCard({ member }: { member: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <Touchable accessibilityHint={t('account.editProfile')} onPress={() => navigate('EditProfile')}>
      <HeroCard>
        <Row gap="md">
          <View aria-hidden style={styles.avatar}>
            <Text variant="heading" color="onAccent" allowFontScaling={false}>
              {formatInitials(member.name)}
            </Text>
          </View>
          <Column fill gap="xxs">
            <Text variant="heading" color="onHero" numberOfLines={2}>
              {member.name}
            </Text>
            <Text variant="caption" color="onHeroSecondary" numberOfLines={1}>
              {member.email}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {formatPhoneInput(member.phone) || t('account.addPhone')}
            </Text>
          </Column>
          <Icon name="create-outline" color="onHero" />
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
