import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';

// Each entry is loaded on its own platform only: native modules throw when a browser imports them.
/* eslint-disable @typescript-eslint/no-require-imports */
const { createAppProps } =
  Platform.OS === 'web'
    ? (require('./browserEntry') as typeof import('./browserEntry'))
    : (require('./phoneEntry') as typeof import('./phoneEntry'));

const appProps = createAppProps();

registerRootComponent(() => createElement(App, appProps));
