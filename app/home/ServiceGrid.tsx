import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { LockBadge } from '@/components/LockBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMember } from '@/lib/auth/authStore';
import { createThemedStyles, radius, space } from '@/theme';

/** Above this text scale, four labels no longer fit side by side. */
const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.15;

export function ServiceGrid() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <View style={styles.grid}>
      <ServiceTile icon="search" label={t('home.tiles.track')} onPress={() => navigate('Track')} />
      <ServiceTile
        icon="calculator"
        label={t('home.tiles.fees')}
        onPress={() => navigate('FeeCalculator')}
      />
      <ServiceTile
        isMemberOnly
        icon="paper-plane"
        label={t('home.tiles.sendParcel')}
        onPress={() => navigate('SendParcel')}
      />
      <ServiceTile
        isMemberOnly
        icon="grid"
        label={t('home.tiles.lockers')}
        onPress={() => navigate('Lockers')}
      />
      <ServiceTile
        icon="storefront"
        label={t('home.tiles.shop')}
        onPress={() => navigate('Tabs', { screen: 'Shop' })}
      />
      <ServiceTile
        icon="mail"
        label={t('home.tiles.telegram')}
        onPress={() => navigate('Telegram')}
      />
      <ServiceTile
        icon="location"
        label={t('home.tiles.nearestPoint')}
        onPress={() => navigate('Tabs', { screen: 'Nearby' })}
      />
      <ServiceTile
        icon="keypad"
        label={t('home.tiles.postalCodes')}
        onPress={() => navigate('PostalCodes')}
      />
    </View>
  );
}

type TileProps = { icon: IconName; label: string; isMemberOnly?: boolean; onPress: () => void };

function ServiceTile({ icon, label, isMemberOnly = false, onPress }: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS;
  const isLocked = useMember() === null && isMemberOnly;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isLocked ? t('common.membersOnly') : undefined}
      onPress={onPress}
      style={[styles.tile, { width: isWide ? '50%' : '25%' }]}
    >
      <View style={styles.iconSurface}>
        <Icon name={icon} size={26} color="brand" />
        {isLocked && <LockBadge />}
      </View>
      <Text variant="captionStrong" align="center" style={!isWide && styles.narrowLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginVertical: space.xs,
    marginHorizontal: -space.sm,
  },
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: space.xxs },
  narrowLabel: { maxWidth: 78 },
  iconSurface: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
