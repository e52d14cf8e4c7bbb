import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAuthStore } from '@/lib/auth/authStore';
import { saveInterruptedInput, takeInterruptedInput } from '@/lib/auth/interruptedInputStore';

/**
 * A 401 replaces the screen with Sign-in. This restores what the member had typed in a form that has
 * no draft. Never use it for a password.
 */
export function useInputAcrossSignIn<Values extends FieldValues, Output>({
  getValues,
  reset,
}: UseFormReturn<Values, unknown, Output>): void {
  const routeKey = useRoute().key;

  useEffect(() => {
    const values = takeInterruptedInput(routeKey);
    if (values) reset(values as Values, { keepDefaultValues: true });

    return useAuthStore.subscribe(({ status }) => {
      if (status === 'expired') saveInterruptedInput(routeKey, getValues());
    });
  }, [getValues, reset, routeKey]);
}
