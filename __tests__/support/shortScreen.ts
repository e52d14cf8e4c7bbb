import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Runs the tests of the enclosing `describe` on a 320×568 screen at the default text size. */
export function setUpShortScreen() {
  const initialWindow = Dimensions.get('window');
  const shortWindow = { ...initialWindow, width: 320, height: 568, fontScale: 1 };
  beforeEach(() => Dimensions.set({ window: shortWindow }));
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));
}
