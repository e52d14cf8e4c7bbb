import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ParcelFields } from '@/components/parcel/ParcelFields';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { EstimateResult } from './EstimateResult';
import { FeeActions } from './FeeActions';
import { createFeeSchema, EMPTY_FEE_FORM } from './feeForm';
import { RouteFields } from './RouteFields';

const SCOPES = ['domestic', 'international'] as const;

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
      <EstimateResult control={control} />
    </Screen>
  );
}
