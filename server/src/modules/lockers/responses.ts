import type { ParcelState } from './schemas.ts';
import type { LockerParcelRow } from './tables.ts';

export function toParcelState({ trackingNo, status, expiresAt }: LockerParcelRow): ParcelState {
  return { trackingNo, status, expiresAt: expiresAt?.toISOString() ?? null };
}
