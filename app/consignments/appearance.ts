import type { IconName } from '@/components/Icon';
import type { Consignment } from '@/lib/api/consignments';
import type { Tone } from '@/theme';

export const iconByKind: Record<Consignment['kind'], IconName> = {
  pre_acceptance: 'storefront',
  order: 'home',
};

export const toneByStatus: Record<Consignment['status'], Tone> = {
  draft: 'warning',
  submitted: 'brand',
  accepted: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
};
