import type { RouteDefinition } from '@/app/navigation/types';

import { FeeCalculatorScreen } from './FeeCalculatorScreen';

export type FeesRouteParams = {
  FeeCalculator: undefined;
};

export const feesRoutes: RouteDefinition[] = [
  { name: 'FeeCalculator', component: FeeCalculatorScreen, path: 'fees' },
];
