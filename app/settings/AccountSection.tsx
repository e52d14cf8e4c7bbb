import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SignOutMenuItem } from '@/components/account/SignOutMenuItem';
import { MenuGroup, MenuItem } from '@/components/MenuGroup';
import { Section } from '@/components/Section';

export function AccountSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Section title={t('settings.account')}>
      <MenuGroup>
        <MenuItem
          icon="person-outline"
          label={t('account.editProfile')}
          onPress={() => navigate('EditProfile')}
        />
        <MenuItem
          icon="key-outline"
          label={t('account.changePassword')}
          onPress={() => navigate('ChangePassword')}
        />
        <SignOutMenuItem />
        <MenuItem
          icon="trash-outline"
          tone="error"
          label={t('account.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </MenuGroup>
    </Section>
  );
}
