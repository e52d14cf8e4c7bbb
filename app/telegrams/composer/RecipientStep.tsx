import { AddressFields } from '@/components/address/AddressFields';
import { Card } from '@/components/Card';
import { SavedRecipientPicker } from '@/components/savedItems/SavedRecipientPicker';
import { SaveRecipientButton } from '@/components/savedItems/SaveRecipientButton';
import { toAddressValues } from '@/lib/address/addressForm';

import type { StepProps } from './composerForm';

export function RecipientStep({ form }: StepProps) {
  return (
    <>
      <SavedRecipientPicker
        scope="domestic"
        onPick={(address) =>
          form.setValue('recipient', toAddressValues(address), { shouldValidate: true })
        }
      />
      <Card>
        <AddressFields control={form.control} name="recipient" scope="domestic" />
        <SaveRecipientButton form={form} name="recipient" />
      </Card>
    </>
  );
}
