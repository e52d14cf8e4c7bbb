import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, space } from '@/theme';

import { Text } from '../Text';
import { RadioTouchable } from './RadioTouchable';

type Props = {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** One of a grid of single choices on a card. */
export function ChoiceTile({ label, detail, isSelected, onPress, style }: Props) {
  const styles = useStyles();
  return (
    <RadioTouchable
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      <Text variant="smallStrong" color={isSelected ? 'onBrand' : 'text'} align="center">
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color={isSelected ? 'onBrand' : 'textSecondary'} align="center">
          {detail}
        </Text>
      ) : null}
    </RadioTouchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.icon,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.brand },
}));
