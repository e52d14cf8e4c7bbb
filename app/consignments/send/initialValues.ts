import { HOME_COUNTRY, type Address } from '@/lib/address/address';
import { createEmptyAddress, toAddressValues, type AddressValues } from '@/lib/address/addressForm';
import type { User } from '@/lib/auth/authStore';
import { EMPTY_PARCEL } from '@/lib/parcel/parcelForm';

import type { SendParcelPrefill } from '../routes';
import type { ConsignmentValues } from './consignmentForm';

type Region = Pick<Address, 'country' | 'province' | 'district'>;

const PREFILLED_GROUPS = ['sender', 'recipient', 'parcel'] as const;
/** These have a value in an untouched form too. */
const PRESELECTED_FIELDS = ['country', 'requiresPostalCode', 'type'];

/** The sender is the member, at the address of their last consignment. */
export function createDefaultValues(
  { name, phone }: User,
  lastSender: Address = createEmptyAddress(),
): ConsignmentValues {
  return {
    sender: toAddressValues({ ...lastSender, name, phone }),
    recipient: createEmptyAddress(),
    parcel: EMPTY_PARCEL,
    contentDesc: '',
    declaredValue: '',
    hasNoProhibitedItems: false,
    kind: 'pre_acceptance',
    pickupDate: '',
  };
}

/** Keeps an address that is already in `region`; of any other, only the person. */
function moveToRegion(address: AddressValues, region: Region): AddressValues {
  const isInRegion =
    address.country === region.country &&
    (region.country !== HOME_COUNTRY ||
      (address.province === region.province && address.district === region.district));
  if (isInRegion) return address;
  return { ...createEmptyAddress(), name: address.name, phone: address.phone, ...region };
}

export function applyPrefill(
  values: ConsignmentValues,
  { origin, destination, parcel }: SendParcelPrefill,
): ConsignmentValues {
  return {
    ...values,
    sender: moveToRegion(values.sender, { country: HOME_COUNTRY, ...origin }),
    recipient: moveToRegion(values.recipient, destination),
    parcel,
  };
}

/** Whether `next` changes or clears an address or parcel field that is filled in `current`. */
export function overwritesInput(current: ConsignmentValues, next: ConsignmentValues): boolean {
  const changesText = (from: Record<string, unknown>, to: Record<string, unknown>) =>
    Object.entries(from).some(
      ([key, value]) => !PRESELECTED_FIELDS.includes(key) && value !== '' && value !== to[key],
    );
  return PREFILLED_GROUPS.some((group) => changesText(current[group], next[group]));
}
