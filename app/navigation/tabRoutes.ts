import type { ComponentType } from 'react';

import { AccountScreen } from '@/app/account/AccountScreen';
import { ArchiveScreen } from '@/app/archive/ArchiveScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { NearbyScreen } from '@/app/servicePoints/NearbyScreen';
import { ShopScreen } from '@/app/shop/catalogue/ShopScreen';
import type { IconName } from '@/components/Icon';

import type { TabParams } from './types';

type TabDefinition = {
  name: keyof TabParams;
  component: ComponentType;
  path: string;
  icon: IconName;
  selectedIcon: IconName;
  isMemberOnly?: boolean;
};

export const tabRoutes: TabDefinition[] = [
  { name: 'Home', component: HomeScreen, path: '', icon: 'home-outline', selectedIcon: 'home' },
  {
    name: 'Archive',
    component: ArchiveScreen,
    path: 'archive',
    icon: 'cube-outline',
    selectedIcon: 'cube',
    isMemberOnly: true,
  },
  {
    name: 'Shop',
    component: ShopScreen,
    path: 'shop',
    icon: 'storefront-outline',
    selectedIcon: 'storefront',
  },
  {
    name: 'Nearby',
    component: NearbyScreen,
    path: 'nearby',
    icon: 'map-outline',
    selectedIcon: 'map',
  },
  {
    name: 'Account',
    component: AccountScreen,
    path: 'account',
    icon: 'person-outline',
    selectedIcon: 'person',
  },
];
