import type { IconName } from '@/components/Icon';
import type { LockerParcel } from '@/lib/api/lockerParcels';
import type { Tone } from '@/theme';

export const appearanceByStatus: Record<LockerParcel['status'], { tone: Tone; icon: IconName }> = {
  on_way: { tone: 'brand', icon: 'cube' },
  ready: { tone: 'success', icon: 'grid' },
  collected: { tone: 'neutral', icon: 'checkmark-done' },
  expired_returned: { tone: 'error', icon: 'arrow-undo' },
};
