import { formatAddressLines, type Address } from '@/lib/address/address';
import { useCountryName } from '@/lib/address/useCountryName';
import { formatPhoneInput } from '@/lib/format/phone';

import { ReviewSection } from './ReviewSection';

type Props = { title: string; address: Address; onEdit: () => void };

export function AddressReviewSection({ address, ...props }: Props) {
  const lines = [
    ...formatAddressLines(address, useCountryName(address.country)),
    formatPhoneInput(address.phone),
  ];
  return <ReviewSection value={address.name} detail={lines.join('\n')} {...props} />;
}
