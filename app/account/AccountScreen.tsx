import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SignOutMenuItem } from '@/components/account/SignOutMenuItem';
import { MenuGroup, MenuItem } from '@/components/MenuGroup';
import { Screen } from '@/components/Screen';
import { useMember } from '@/lib/auth/authStore';

import { GuestCard } from './GuestCard';
import { ProfileCard } from './ProfileCard';

export function AccountScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const member = useMember();
  const lockProps =
    !member &&
    ({ trailingIcon: 'lock-closed', accessibilityHint: t('common.membersOnly') } as const);

  return (
    <Screen title={t('account.title')}>
      {member ? <ProfileCard member={member} /> : <GuestCard />}
      {member && !member.emailVerified && (
        <MenuGroup>
          <MenuItem
            icon="mail-unread-outline"
            tone="warning"
            label={t('auth.verification.title')}
            description={t('account.verificationReason')}
            onPress={() => navigate('VerifyEmail')}
          />
        </MenuGroup>
      )}
      <MenuGroup>
        <MenuItem
          icon="paper-plane-outline"
          label={t('consignments.list.title')}
          onPress={() => navigate('Consignments')}
          {...lockProps}
        />
        <MenuItem
          icon="grid-outline"
          label={t('lockers.title')}
          onPress={() => navigate('Lockers')}
          {...lockProps}
        />
        <MenuItem
          icon="bag-handle-outline"
          label={t('shop.ordersTitle')}
          onPress={() => navigate('ShopOrders')}
          {...lockProps}
        />
        <MenuItem
          icon="mail-outline"
          label={t(member ? 'telegrams.list.title' : 'telegrams.lookup.title')}
          onPress={() => navigate('Telegrams')}
        />
      </MenuGroup>
      {member && (
        <MenuGroup>
          <MenuItem
            icon="document-text-outline"
            label={t('savedItems.texts.title')}
            onPress={() => navigate('SavedTexts')}
          />
          <MenuItem
            icon="people-outline"
            label={t('savedItems.recipients.title')}
            onPress={() => navigate('SavedRecipients')}
          />
        </MenuGroup>
      )}
      <MenuGroup>
        <MenuItem
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
        {member && <SignOutMenuItem />}
      </MenuGroup>
    </Screen>
  );
}
