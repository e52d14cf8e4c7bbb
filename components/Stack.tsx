import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/theme';

type Props = ViewProps & {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
};

export function Column({ gap, align, justify, fill, style, ...props }: Props) {
  const layoutStyle: ViewStyle = {
    gap: gap && space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layoutStyle, style]} {...props} />;
}

export function Row({ align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[rowStyle, style]} {...props} />;
}
