import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountRouteParams } from '@/app/account/routes';
import type { AuthRouteParams } from '@/app/auth/routes';
import type { ConsignmentsRouteParams } from '@/app/consignments/routes';
import type { FeesRouteParams } from '@/app/fees/routes';
import type { LockersRouteParams } from '@/app/lockers/routes';
import type { PaymentsRouteParams } from '@/app/payments/routes';
import type { PostalCodesRouteParams } from '@/app/postalCodes/routes';
import type { SavedItemsRouteParams } from '@/app/savedItems/routes';
import type { ServicePointsRouteParams } from '@/app/servicePoints/routes';
import type { SettingsRouteParams } from '@/app/settings/routes';
import type { ShopRouteParams } from '@/app/shop/routes';
import type { TelegramsRouteParams } from '@/app/telegrams/routes';
import type { TrackingRouteParams } from '@/app/tracking/routes';

export type TabParams = {
  Home: undefined;
  Archive: undefined;
  Shop: undefined;
  Nearby: { type?: 'office' | 'branch' | 'atm' | 'locker' } | undefined;
  Account: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  AuthRouteParams &
  ConsignmentsRouteParams &
  FeesRouteParams &
  LockersRouteParams &
  PaymentsRouteParams &
  PostalCodesRouteParams &
  SavedItemsRouteParams &
  ServicePointsRouteParams &
  SettingsRouteParams &
  ShopRouteParams &
  TelegramsRouteParams &
  TrackingRouteParams;

export type RouteName = keyof StackParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;

export type RouteDefinition<Name extends RouteName = RouteName> = {
  [Key in Name]: {
    name: Key;
    component: ComponentType<ScreenProps<Key>>;
    /** The deep link after `turna://`, such as `shipment/:trackingNo`. */
    path?: string;
    /** A guest sees Sign-in in its place and continues to it once signed in. */
    isMemberOnly?: boolean;
    /** Part of signing in: it closes as soon as the user is a member. */
    isGuestOnly?: boolean;
    /** The user drags its content, so only a swipe from the edge goes back on iOS. */
    hasPanGesture?: boolean;
  };
}[Name];

declare global {
  // Types useNavigation() everywhere, as React Navigation's documentation prescribes.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
