import type { ShipmentStatus } from '@/lib/api/tracking';
import type { Tone } from '@/theme';

import type { IconName } from '../Icon';

export const STAGE_COUNT = 4;

type Appearance = { tone: Tone; icon: IconName; completedStageCount: number };

export const appearanceByStatus: Record<ShipmentStatus, Appearance> = {
  unknown: { tone: 'neutral', icon: 'hourglass', completedStageCount: 0 },
  accepted: { tone: 'brand', icon: 'cube', completedStageCount: 1 },
  in_transit: { tone: 'brand', icon: 'cube', completedStageCount: 2 },
  at_branch: { tone: 'brand', icon: 'storefront', completedStageCount: 3 },
  out_for_delivery: { tone: 'brand', icon: 'bicycle', completedStageCount: 3 },
  in_locker: { tone: 'warning', icon: 'grid', completedStageCount: 3 },
  delivered: { tone: 'success', icon: 'checkmark-done', completedStageCount: 4 },
  returned: { tone: 'error', icon: 'return-up-back', completedStageCount: 4 },
};

export function isOnTheWay(status: ShipmentStatus): boolean {
  return appearanceByStatus[status].completedStageCount < STAGE_COUNT;
}
