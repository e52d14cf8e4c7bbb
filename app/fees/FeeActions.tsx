import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getErrorMessage } from '@/lib/api/errors';

import { toRoute, type FeeFormValues } from './feeForm';
import { SendAction } from './SendAction';
import { useLiveEstimate } from './useLiveEstimate';

/** The calculator's footer: Calculate until there is an estimate, then Send parcel. */
export function FeeActions({ form }: { form: UseFormReturn<FeeFormValues> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    data: estimate,
    error,
    isFetching,
    refetch,
  } = useLiveEstimate(form.control).estimateQuery;

  const sendParcel = form.handleSubmit((values) =>
    navigation.navigate('SendParcel', { prefill: { ...toRoute(values), parcel: values.parcel } }),
  );
  // A valid form is estimated without a press, so this only reveals errors or retries.
  const calculateFee = form.handleSubmit(() => error && refetch());

  if (estimate) return <SendAction estimate={estimate} onPress={sendParcel} />;
  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t(error ? 'common.retry' : 'fees.calculate')}
        isLoading={isFetching}
        requiresConnection
        onPress={calculateFee}
      />
    </>
  );
}
