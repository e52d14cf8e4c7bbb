import { View } from 'react-native';

import { useColors, type ColorName } from '@/theme';

export function Separator({ color = 'border' }: { color?: ColorName }) {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}
