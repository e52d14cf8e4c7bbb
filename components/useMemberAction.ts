import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAuthStore } from '@/lib/auth/authStore';

/**
 * Returns a function that runs `action` for a member. A guest gets Sign-in first, and the action
 * runs when they come back signed in.
 */
export function useMemberAction(action: () => void): () => void {
  const navigation = useNavigation();
  const isAwaitingSignIn = useRef(false);

  const handleFocus = useEffectEvent(() => {
    if (isAwaitingSignIn.current && useAuthStore.getState().user) action();
    isAwaitingSignIn.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return () => {
    if (useAuthStore.getState().user) {
      action();
      return;
    }
    isAwaitingSignIn.current = true;
    navigation.navigate('SignIn');
  };
}
