import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/lib/api/errors';
import { playHaptic } from '@/lib/device/haptics';

import { showErrorToast } from '../Toast';

/** Puts a refused request's field errors under their fields; any other failure becomes a toast. */
export function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const values = form.getValues();
  const fieldErrors = (error instanceof ApiError ? error.fieldErrors : []).filter(
    ({ field }) => get(values, field) !== undefined,
  );
  if (fieldErrors.length === 0) {
    showErrorToast(error);
    return;
  }
  playHaptic('error');
  fieldErrors.forEach(({ field, message }, index) => {
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
  });
}
