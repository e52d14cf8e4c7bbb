import { View } from 'react-native';

import { createThemedStyles, radius, sizes, space, useIsLargeText } from '@/theme';

import { RadioTouchable } from './form/RadioTouchable';
import { Text } from './Text';

type Props<Value extends string> = {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioTouchable
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isStacked && styles.equalWidth, isSelected && styles.selected]}
          >
            <Text
              variant="smallStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </RadioTouchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card - space.xs,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: `0 2px 8px ${colors.shadow}` },
}));
