import {
  useWatch,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Address } from '@/lib/address/address';
import { toAddress, type AddressValues } from '@/lib/address/addressForm';
import { useSavedRecipients, useSaveRecipient } from '@/lib/api/savedItems';
import { useMember } from '@/lib/auth/authStore';

import { showErrorToast, showToast } from '../Toast';
import { SaveItemButton } from './SaveItemButton';

function isSameAddress(first: Address, second: Address): boolean {
  return (Object.keys(first) as (keyof Address)[]).every((key) => first[key] === second[key]);
}

type Props<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, AddressValues>;
};

/** Validates the address at `name` and adds it to the saved recipients. Hidden from guests. */
export function SaveRecipientButton<Values extends FieldValues, Output>({
  form,
  name,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const member = useMember();
  const { data: recipients = [] } = useSavedRecipients();
  const { mutate: saveAddress, isPending } = useSaveRecipient();
  const address = toAddress(useWatch({ control: form.control, name }));
  if (!member) return null;

  const saveRecipient = async () => {
    if (!(await form.trigger(name, { shouldFocus: true }))) return;
    saveAddress(
      { address: toAddress(form.getValues(name)) },
      {
        onSuccess: () => showToast({ message: t('savedItems.recipients.saved') }),
        onError: showErrorToast,
      },
    );
  };

  return (
    <SaveItemButton
      label={t('savedItems.recipients.saveForLater')}
      savedLabel={t('savedItems.recipients.alreadySaved')}
      isSaved={recipients.some((recipient) => isSameAddress(recipient.address, address))}
      isLoading={isPending}
      onPress={() => void saveRecipient()}
    />
  );
}
