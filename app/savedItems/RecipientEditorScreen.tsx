import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/types';
import { AddressFields } from '@/components/address/AddressFields';
import {
  createAddressSchema,
  createEmptyAddress,
  toAddress,
  toAddressValues,
} from '@/lib/address/addressForm';
import { useSavedRecipients, useSaveRecipient, type SavedRecipient } from '@/lib/api/savedItems';

import { SavedItemEditor } from './SavedItemEditor';
import { SavedItemLoader } from './SavedItemLoader';

export function RecipientEditorScreen({ route }: ScreenProps<'SavedRecipientEditor'>) {
  const recipientsQuery = useSavedRecipients();
  return (
    <SavedItemLoader kind="recipients" id={route.params?.id} query={recipientsQuery}>
      {(recipient) => <RecipientEditor recipient={recipient} />}
    </SavedItemLoader>
  );
}

function RecipientEditor({ recipient }: { recipient: SavedRecipient | undefined }) {
  const { t } = useTranslation();
  const id = recipient?.id;
  const { mutateAsync: saveRecipient } = useSaveRecipient();
  const form = useForm({
    resolver: zodResolver(z.object({ address: createAddressSchema(t) })),
    defaultValues: {
      address: recipient ? toAddressValues(recipient.address) : createEmptyAddress(),
    },
  });

  return (
    <SavedItemEditor
      kind="recipients"
      isNew={!id}
      form={form}
      onSave={({ address }) => saveRecipient({ id, address: toAddress(address) })}
    >
      <AddressFields control={form.control} name="address" scope="any" />
    </SavedItemEditor>
  );
}
