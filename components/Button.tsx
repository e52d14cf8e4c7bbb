import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import { createThemedStyles, radius, sizes, space, useColors, type ColorName } from '@/theme';

import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const foregroundByVariant = {
  primary: 'onBrand',
  secondary: 'brand',
  accent: 'onAccent',
  destructive: 'error',
  text: 'brand',
} as const satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof foregroundByVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Shows progress and ignores further presses. */
  isLoading?: boolean;
  /** For actions that send data: disabled while offline. */
  requiresConnection?: boolean;
  /** Shares a row with other buttons. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled = false,
  isLoading = false,
  requiresConnection = false,
  fill = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isDisabled = disabled || (requiresConnection && !isOnline);
  const foreground = isDisabled ? 'textSecondary' : foregroundByVariant[variant];
  const background = isDisabled && variant !== 'text' ? styles.disabled : styles[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], background, fill && styles.fill, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && (
        <Decoration>
          <Icon name={icon} size={20} color={foreground} />
        </Decoration>
      )}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'smallStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.full,
  },
  large: { minHeight: sizes.control, paddingHorizontal: space.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: space.lg },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand, boxShadow: `0 6px 14px ${colors.brandShadow}` },
  secondary: { backgroundColor: colors.brandTint },
  accent: { backgroundColor: colors.accent },
  destructive: { backgroundColor: colors.errorTint },
  text: { paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.border },
}));
