import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormCheckbox } from '@/components/form/Checkbox';
import { FormTextField } from '@/components/form/FormTextField';
import { Notice } from '@/components/Notice';
import { ParcelFields } from '@/components/parcel/ParcelFields';
import { Section } from '@/components/Section';

import { isAbroad, type StepProps } from './consignmentForm';

export function ParcelStep({ form: { control, setFocus } }: StepProps) {
  const { t } = useTranslation();
  const needsCustoms = isAbroad(useWatch({ control, name: 'recipient' }));

  return (
    <>
      <Card>
        <ParcelFields control={control} name="parcel" hasNextField />
        {!needsCustoms && (
          <FormTextField
            control={control}
            name="contentDesc"
            label={t('consignments.form.optionalContent')}
            placeholder={t('consignments.form.contentPlaceholder')}
            returnKeyType="done"
          />
        )}
      </Card>
      {needsCustoms && (
        <Section title={t('consignments.form.customs')}>
          <Card>
            <FormTextField
              control={control}
              name="contentDesc"
              label={t('consignments.content')}
              hint={t('consignments.form.customsContentHint')}
              returnKeyType="next"
              onSubmitEditing={() => setFocus('declaredValue')}
            />
            <FormTextField
              control={control}
              name="declaredValue"
              label={t('consignments.declaredValue')}
              unit="₺"
              inputMode="decimal"
              returnKeyType="done"
            />
            <Notice tone="neutral" message={t('consignments.form.prohibitedItems')} />
            <FormCheckbox
              control={control}
              name="hasNoProhibitedItems"
              label={t('consignments.form.noProhibitedItems')}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
