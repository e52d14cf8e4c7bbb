import { useTranslation } from 'react-i18next';

import { formatAddressLines, HOME_COUNTRY, type Address, type Scope } from '@/lib/address/address';
import { useSavedRecipients } from '@/lib/api/savedItems';

import { SavedItemPicker } from './SavedItemPicker';

type Props = { scope: Scope | 'any'; onPick: (address: Address) => void };

/** Offers the member's saved recipients that are within `scope`. */
export function SavedRecipientPicker({ scope, onPick }: Props) {
  const { t } = useTranslation();
  const { data: recipients = [] } = useSavedRecipients();
  const isInScope = ({ country }: Address) =>
    scope === 'any' || (country === HOME_COUNTRY) === (scope === 'domestic');

  return (
    <SavedItemPicker
      title={t('savedItems.recipients.title')}
      icon="person-outline"
      items={recipients.filter(({ address }) => isInScope(address))}
      describeItem={({ address }) => ({
        label: address.name,
        description: formatAddressLines(address).join(', '),
      })}
      onPick={({ address }) => onPick(address)}
    />
  );
}
