import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/address/AddressFields';
import { AddressSummary } from '@/components/address/AddressSummary';
import { Card } from '@/components/Card';
import { SavedRecipientPicker } from '@/components/savedItems/SavedRecipientPicker';
import { Section } from '@/components/Section';
import { createAddressSchema, toAddress, toAddressValues } from '@/lib/address/addressForm';

import type { CheckoutFormState } from './useCheckoutForm';

type Props = { form: CheckoutFormState };

/** Watches the address apart from the fields, which would otherwise all re-render on a keystroke. */
function DeliveryAddressSummary({ form }: Props) {
  const address = useWatch({ control: form.control, name: 'address' });
  return <AddressSummary address={toAddress(address)} />;
}

/** A complete address shows as a summary until the buyer changes it or the server refuses it. */
export function DeliveryAddressSection({ form }: Props) {
  const { control } = form;
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: 'address' });
  const [isEditing, setIsEditing] = useState(
    () => !createAddressSchema(t).safeParse(form.getValues('address')).success,
  );
  if (errors.address && !isEditing) setIsEditing(true);

  return (
    <>
      {isEditing && (
        <SavedRecipientPicker
          scope="domestic"
          onPick={(recipient) =>
            form.setValue('address', toAddressValues(recipient), { shouldValidate: true })
          }
        />
      )}
      <Section
        title={t('shop.deliveryAddress')}
        action={
          isEditing
            ? undefined
            : { label: t('shop.changeAddress'), onPress: () => setIsEditing(true) }
        }
      >
        <Card>
          {isEditing ? (
            <AddressFields control={control} name="address" scope="domestic" />
          ) : (
            <DeliveryAddressSummary form={form} />
          )}
        </Card>
      </Section>
    </>
  );
}
