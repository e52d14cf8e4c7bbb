import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/address/AddressFields';
import { Card } from '@/components/Card';
import { SavedRecipientPicker } from '@/components/savedItems/SavedRecipientPicker';
import { SaveRecipientButton } from '@/components/savedItems/SaveRecipientButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Scope } from '@/lib/address/address';
import { createEmptyAddress, toAddressValues } from '@/lib/address/addressForm';

import { isAbroad, type StepProps } from './consignmentForm';

const SCOPES = ['domestic', 'international'] as const;

export function RecipientStep({ form }: StepProps) {
  const { t } = useTranslation();
  const country = useWatch({ control: form.control, name: 'recipient.country' });
  const scope = isAbroad({ country }) ? 'international' : 'domestic';

  const changeScope = (chosenScope: Scope) => {
    if (chosenScope === scope) return;
    const { name, phone, line } = form.getValues('recipient');
    form.clearErrors('recipient');
    form.setValue('recipient', { ...createEmptyAddress(chosenScope), name, phone, line });
  };

  return (
    <>
      <SavedRecipientPicker
        scope="any"
        onPick={(address) =>
          form.setValue('recipient', toAddressValues(address), { shouldValidate: true })
        }
      />
      <Card>
        <SegmentedControl
          label={t('fees.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`fees.scopes.${value}`) }))}
          value={scope}
          onChange={changeScope}
        />
        <AddressFields control={form.control} name="recipient" scope={scope} />
        <SaveRecipientButton form={form} name="recipient" />
      </Card>
    </>
  );
}
