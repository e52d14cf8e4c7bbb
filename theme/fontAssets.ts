import Ionicons from '@expo/vector-icons/Ionicons';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

import { fontFamilies } from './typeScale';

export const fontAssets = {
  [fontFamilies.title]: PlusJakartaSans_700Bold,
  [fontFamilies.regular]: Montserrat_500Medium,
  [fontFamilies.strong]: Montserrat_600SemiBold,
  ...Ionicons.font,
};
