import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeeEstimate } from '@/lib/api/fees';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { createFeeSchema, toFeeQuery, type FeeFormValues } from './feeForm';

/** The estimate for the form's current values. It is never one for earlier values. */
export function useLiveEstimate(control: Control<FeeFormValues>) {
  const { t } = useTranslation();
  const schema = createFeeSchema(t);
  const feeQuery = useWatch({
    control,
    compute: (values: FeeFormValues) => {
      const validValues = schema.safeParse(values).data;
      return validValues ? toFeeQuery(validValues) : null;
    },
  });
  const serializedQuery = JSON.stringify(feeQuery);
  const isSettled = useDebouncedValue(serializedQuery) === serializedQuery;
  return { feeQuery, estimateQuery: useFeeEstimate(isSettled ? feeQuery : null) };
}
