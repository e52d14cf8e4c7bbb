import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 640;

/** Whether the phone is so short that decoration must give its room to the content. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
