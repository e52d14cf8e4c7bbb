import { PermissionStatus, type PermissionResponse } from 'expo';

import type { Permission } from '@/lib/services/AppServices';

export function toPermission({ granted, status }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}
