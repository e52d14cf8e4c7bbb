import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ParcelFields } from '@/components/parcel/ParcelFields';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getErrorMessage } from '@/lib/api/errors';
import { useFormat } from '@/lib/format/useFormat';

import { EstimateResult } from './EstimateResult';
import { createFeeSchema, EMPTY_FEE_FORM, toRoute } from './feeForm';
import { RouteFields } from './RouteFields';
import { useLiveEstimate } from './useLiveEstimate';

const SCOPES = ['domestic', 'international'] as const;

export function FeeCalculatorScreen({ navigation }: ScreenProps<'FeeCalculator'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createFeeSchema(t)),
    defaultValues: EMPTY_FEE_FORM,
    mode: 'onTouched',
  });
  const { field: scopeField } = useController({ control, name: 'scope' });
  const { feeQuery, estimateQuery } = useLiveEstimate(control);
  const { data: estimate, error } = estimateQuery;

  const sendParcel = handleSubmit((values) =>
    navigation.navigate('SendParcel', { prefill: { ...toRoute(values), parcel: values.parcel } }),
  );
  // A valid form is estimated without a press, so this only reveals errors or retries.
  const calculateFee = handleSubmit(() => error && estimateQuery.refetch());

  return (
    <Screen
      title={t('fees.title')}
      footer={
        estimate ? (
          // On a small phone the keyboard or the form hides the card, so the fee is here too.
          <Button
            label={t('fees.sendParcel', { fee: formatMoney(estimate.fee) })}
            onPress={sendParcel}
          />
        ) : (
          <>
            {error && <Notice tone="error" message={getErrorMessage(error)} />}
            <Button
              label={t(error ? 'common.retry' : 'fees.calculate')}
              isLoading={estimateQuery.isFetching}
              requiresConnection
              onPress={calculateFee}
            />
          </>
        )
      }
    >
      <SegmentedControl
        label={t('fees.scope')}
        options={SCOPES.map((scope) => ({ value: scope, label: t(`fees.scopes.${scope}`) }))}
        value={scopeField.value}
        onChange={scopeField.onChange}
      />
      <Card>
        <RouteFields control={control} />
        <ParcelFields control={control} name="parcel" />
      </Card>
      <EstimateResult feeQuery={feeQuery} estimateQuery={estimateQuery} />
    </Screen>
  );
}
