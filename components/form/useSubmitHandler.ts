import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import { playHaptic } from '@/lib/device/haptics';

import { showSubmitError } from './showSubmitError';

/**
 * Returns one handler for a form's button and its last field's return key. It validates, calls
 * `send`, shows a failure, and does nothing while offline or already sending. A refusal that names
 * no field goes under `fallbackField`, if given.
 */
export function useSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  fallbackField?: FieldPath<Values>,
): () => void {
  const isOnline = useIsOnline();
  const isSending = useRef(false);

  const showError = (error: unknown) => {
    const isRefusal = error instanceof ApiError && error.status < 500;
    if (fallbackField && isRefusal && error.fieldErrors.length === 0) {
      playHaptic('error');
      form.setError(fallbackField, { message: error.message }, { shouldFocus: true });
    } else {
      showSubmitError(form, error);
    }
  };

  return () => {
    if (!isOnline || isSending.current) return;
    isSending.current = true;
    void form
      .handleSubmit((values) => send(values).catch(showError))()
      .finally(() => (isSending.current = false));
  };
}
