import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles, radius, sizes, space, useGutter } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip a choice; without it the chip is a plain button. */
  isSelected?: boolean;
  /** A chip on a card or in a sheet needs the field colour to stand out. */
  isOnSurface?: boolean;
};

export function Chip({ label, onPress, icon, isSelected, isOnSurface = false }: Props) {
  const styles = useStyles();
  const foreground = isSelected ? 'onBrand' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isOnSurface ? styles.onSurface : styles.raised,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="smallStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge inside a screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const gutter = useGutter();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.rowContent, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
  },
  raised: { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` },
  onSurface: { backgroundColor: colors.field },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  // The vertical padding and negative margin keep the chips' shadows from being clipped.
  row: { flexGrow: 0, flexShrink: 0, marginVertical: -space.sm },
  rowContent: { gap: space.sm, paddingVertical: space.sm },
}));
