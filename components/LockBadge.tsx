import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius } from '@/theme';

import { Icon } from './Icon';

/** Marks the corner of a tile or tab that a guest must sign in for. */
export function LockBadge({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Icon name="lock-closed" size={10} color="onAccent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 18,
    height: 18,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
