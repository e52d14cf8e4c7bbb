import { View } from 'react-native';

import { createThemedStyles, radius, sizes, space, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const foregroundByVariant = {
  surface: 'text',
  primary: 'onBrand',
  secondary: 'brand',
  plain: 'textSecondary',
  onHero: 'onHero',
} as const satisfies Record<string, ColorName>;

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof foregroundByVariant;
  badgeCount?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  disabled = false,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={foregroundByVariant[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.brandTint },
  plain: {},
  onHero: { backgroundColor: colors.heroOverlay },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
