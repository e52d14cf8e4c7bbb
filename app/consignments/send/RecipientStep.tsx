import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { AddressFields } from '@/components/address/AddressFields';
import { Card } from '@/components/Card';
import { ScopeControl } from '@/components/parcel/ScopeControl';
import { SavedRecipientPicker } from '@/components/savedItems/SavedRecipientPicker';
import { SaveRecipientButton } from '@/components/savedItems/SaveRecipientButton';
import type { Scope } from '@/lib/address/address';
import { createEmptyAddress, toAddressValues, type AddressValues } from '@/lib/address/addressForm';

import { CUSTOMS_FIELDS, isAbroad, type StepProps } from './consignmentForm';

export function RecipientStep({ form }: StepProps) {
  const country = useWatch({ control: form.control, name: 'recipient.country' });
  const scope = isAbroad({ country }) ? 'international' : 'domestic';
  // Switching the scope and back loses nothing.
  const addressByScope = useRef<Partial<Record<Scope, AddressValues>>>({});

  const replaceRecipient = (values: AddressValues) => {
    // Whether the customs fields are required depends on the recipient.
    form.clearErrors(['recipient', ...CUSTOMS_FIELDS]);
    form.setValue('recipient', values);
  };

  const changeScope = (chosenScope: Scope) => {
    if (chosenScope === scope) return;
    const currentAddress = { ...form.getValues('recipient') };
    const { name, phone, line } = currentAddress;
    const address = addressByScope.current[chosenScope] ?? createEmptyAddress(chosenScope);
    addressByScope.current[scope] = currentAddress;
    replaceRecipient({ ...address, name, phone, line });
  };

  return (
    <>
      <SavedRecipientPicker
        scope="any"
        onPick={(address) => replaceRecipient(toAddressValues(address))}
      />
      <Card>
        <ScopeControl value={scope} onChange={changeScope} />
        <AddressFields control={form.control} name="recipient" scope={scope} />
        <SaveRecipientButton form={form} name="recipient" />
      </Card>
    </>
  );
}
