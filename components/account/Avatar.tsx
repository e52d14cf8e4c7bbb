import { View } from 'react-native';

import { formatInitials } from '@/lib/format/initials';
import { createThemedStyles, radius, sizes } from '@/theme';

import { Text } from '../Text';

type Props = { name: string; isOnHero?: boolean };

/** A member's initials on a disc. Decorative: the name or a label stands beside it. */
export function Avatar({ name, isOnHero = false }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, isOnHero && styles.onHero]}>
      <Text
        variant={isOnHero ? 'heading' : 'smallStrong'}
        color={isOnHero ? 'onAccent' : 'brand'}
        allowFontScaling={false}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.brandTint,
  },
  onHero: { width: sizes.control, backgroundColor: colors.accent },
}));
