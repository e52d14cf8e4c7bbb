import Constants from 'expo-constants';

import { createDeviceServices } from '@/lib/device/createDeviceServices';

import { getDevApiUrl } from './devApiUrl';
import { createFakePush } from './fakePush';

export function createAppProps() {
  return {
    services: { ...createDeviceServices(), pushGateway: createFakePush() },
    apiUrl: getDevApiUrl(Constants.expoConfig?.hostUri ?? 'localhost'),
  };
}
