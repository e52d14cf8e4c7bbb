import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
