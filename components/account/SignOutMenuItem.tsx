import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/lib/api/auth';

import { ConfirmSheet } from '../ConfirmSheet';
import { MenuItem } from '../MenuGroup';

export function SignOutMenuItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmSignOut = () => {
    setIsConfirming(false);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    void signOut();
  };

  return (
    <>
      <MenuItem
        icon="log-out-outline"
        tone="neutral"
        label={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        onConfirm={confirmSignOut}
      />
    </>
  );
}
