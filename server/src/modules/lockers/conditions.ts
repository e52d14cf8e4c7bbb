import { eq, inArray } from 'drizzle-orm';
import { lockerParcels } from './tables.ts';

export const isReady = eq(lockerParcels.status, 'ready');
export const isFinished = inArray(lockerParcels.status, ['collected', 'expired_returned']);
