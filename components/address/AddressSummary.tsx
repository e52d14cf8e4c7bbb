import { formatAddressLines, type Address } from '@/lib/address/address';
import { useCountryName } from '@/lib/address/useCountryName';
import { formatPhoneInput } from '@/lib/format/phone';

import { Column } from '../Stack';
import { Text } from '../Text';

/** An address for review and detail screens. */
export function AddressSummary({ address }: { address: Address }) {
  const countryName = useCountryName(address.country);
  const lines = [...formatAddressLines(address, countryName), formatPhoneInput(address.phone)];
  return (
    <Column accessible gap="xxs">
      <Text variant="bodyStrong">{address.name}</Text>
      {lines.map((line, index) => (
        <Text key={index} variant="small" color="textSecondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}
