import { useWindowDimensions } from 'react-native';

import { space } from './metrics';

const NARROW_SCREEN_WIDTH = 360;

/** The horizontal screen padding. Narrow phones give some of it back to the content. */
export function useGutter(): number {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH ? space.lg : space.xl;
}
