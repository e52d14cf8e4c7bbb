import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/account/Avatar';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useMember } from '@/lib/auth/authStore';

/** A member's initials lead to their profile. A guest gets Settings, for the language and theme. */
export function HeaderButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const member = useMember();

  return member ? (
    <Touchable aria-label={t('account.editProfile')} onPress={() => navigate('EditProfile')}>
      <Avatar name={member.name} />
    </Touchable>
  ) : (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigate('Settings')}
    />
  );
}
