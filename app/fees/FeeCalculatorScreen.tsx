import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ParcelFields } from '@/components/parcel/ParcelFields';
import { ScopeControl } from '@/components/parcel/ScopeControl';
import { Screen } from '@/components/Screen';

import { EstimateResult } from './EstimateResult';
import { FeeActions } from './FeeActions';
import { createFeeSchema, EMPTY_FEE_FORM } from './feeForm';
import { RouteFields } from './RouteFields';

export function FeeCalculatorScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createFeeSchema(t)),
    defaultValues: EMPTY_FEE_FORM,
    mode: 'onTouched',
  });
  const { control } = form;
  const { field: scopeField } = useController({ control, name: 'scope' });

  return (
    <Screen title={t('fees.title')} footer={<FeeActions form={form} />}>
      <ScopeControl value={scopeField.value} onChange={scopeField.onChange} />
      <Card>
        <RouteFields control={control} />
        <ParcelFields control={control} name="parcel" />
      </Card>
      <EstimateResult control={control} />
    </Screen>
  );
}
