import type { ScreenProps } from '@/app/navigation/types';
import { AddressSummary } from '@/components/address/AddressSummary';
import { HOME_COUNTRY } from '@/lib/address/address';
import { useDeleteRecipient, useSavedRecipients, useSaveRecipient } from '@/lib/api/savedItems';

import { SavedItemCard } from './SavedItemCard';
import { SavedItemList } from './SavedItemList';
import { RecipientsIllustration } from './SavedItemsIllustration';

export function SavedRecipientsScreen({ navigation }: ScreenProps<'SavedRecipients'>) {
  const recipientsQuery = useSavedRecipients();
  const { mutateAsync: saveRecipient } = useSaveRecipient();
  const { mutateAsync: deleteRecipient } = useDeleteRecipient();

  return (
    <SavedItemList
      kind="recipients"
      query={recipientsQuery}
      illustration={<RecipientsIllustration />}
      getSearchableText={({ address }) => Object.values(address).join(' ')}
      onAdd={() => navigation.navigate('SavedRecipientEditor')}
      renderItem={({ id, address }) => (
        <SavedItemCard
          icon={address.country === HOME_COUNTRY ? 'person' : 'earth'}
          name={address.name}
          onEdit={() => navigation.navigate('SavedRecipientEditor', { id })}
          onDelete={() => deleteRecipient(id)}
          onRestore={() => saveRecipient({ address })}
        >
          <AddressSummary address={address} />
        </SavedItemCard>
      )}
    />
  );
}
