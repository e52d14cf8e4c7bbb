import type { IconName } from '@/components/Icon';
import type { ServicePointType } from '@/lib/api/servicePoints';

export const POINT_TYPES: ServicePointType[] = ['locker', 'branch', 'office', 'atm'];

export const iconByPointType: Record<ServicePointType, IconName> = {
  locker: 'grid',
  branch: 'storefront',
  office: 'business',
  atm: 'card',
};
