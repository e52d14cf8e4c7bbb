import type { RouteDefinition } from '@/app/navigation/types';

import { PostalCodesScreen } from './PostalCodesScreen';

export type PostalCodesRouteParams = {
  PostalCodes: undefined;
};

export const postalCodesRoutes: RouteDefinition[] = [
  { name: 'PostalCodes', component: PostalCodesScreen, path: 'postal-codes' },
];
