import type { RouteDefinition } from '@/app/navigation/types';

import { ScannerScreen } from './ScannerScreen';
import { ShipmentDetailScreen } from './ShipmentDetailScreen';
import { TrackScreen } from './TrackScreen';

export type TrackingRouteParams = {
  Track: undefined;
  Scanner: undefined;
  ShipmentDetail: { trackingNo: string };
};

export const trackingRoutes: RouteDefinition[] = [
  { name: 'Track', component: TrackScreen, path: 'track' },
  { name: 'Scanner', component: ScannerScreen, path: 'scan' },
  { name: 'ShipmentDetail', component: ShipmentDetailScreen, path: 'shipment/:trackingNo' },
];
