import { TextInput } from 'react-native';

import { preserveCoveredScreenLayout } from './browser/coveredScreens';
import { createBrowserServices } from './browser/createBrowserServices';
import { getDevApiUrl } from './devApiUrl';

export function createAppProps() {
  // The bottom sheet's input calls this on blur; react-native-web has only its deprecated name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  preserveCoveredScreenLayout();

  return {
    services: createBrowserServices(),
    apiUrl: localStorage.getItem('preview.apiUrl') ?? getDevApiUrl(location.host),
  };
}
