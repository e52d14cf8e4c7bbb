import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAuthStore } from '@/lib/auth/authStore';

/** After a 401 the history belongs to the expired member, so another member starts from Home. */
export function useResetOnAccountSwitch(): void {
  const navigation = useNavigation();

  useEffect(
    () =>
      useAuthStore.subscribe(({ user }, { expiredAccount }) => {
        if (expiredAccount && user && user.id !== expiredAccount.id) {
          navigation.reset({ routes: [{ name: 'Tabs' }] });
        }
      }),
    [navigation],
  );
}
