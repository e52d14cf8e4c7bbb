import type { RouteDefinition } from '@/app/navigation/types';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';

export type AccountRouteParams = {
  EditProfile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: RouteDefinition[] = [
  {
    name: 'EditProfile',
    component: EditProfileScreen,
    path: 'account/profile',
    isMemberOnly: true,
  },
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    path: 'account/password',
    isMemberOnly: true,
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'account/delete',
    isMemberOnly: true,
  },
];
