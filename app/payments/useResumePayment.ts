import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAttemptStore } from '@/lib/payments/attemptStore';

/** At startup, opens the result of a payment that the app was closed in the middle of. */
export function useResumePayment(): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (useAttemptStore.getState().attempt) navigation.navigate('PaymentResult');
  }, [navigation]);
}
