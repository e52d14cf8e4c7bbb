import { createThemedStyles, radius, space } from '@/theme';

import { Decoration } from '../Decoration';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { RadioTouchable } from './RadioTouchable';

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
};

type Props = Omit<Option, 'value'> & { isSelected: boolean; onPress: () => void };

/** One choice of a single-choice list. */
export function OptionRow({ label, description, icon, isSelected, onPress }: Props) {
  const styles = useStyles();
  return (
    <RadioTouchable
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && (
        <Decoration>
          <Icon name={icon} color={isSelected ? 'brand' : 'textSecondary'} />
        </Decoration>
      )}
      <Column fill>
        <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'brand' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {isSelected && <Icon name="checkmark-circle" color="brand" />}
    </RadioTouchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.brandTint },
}));
