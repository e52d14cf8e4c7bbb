import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { LockBadge } from '@/components/LockBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMember } from '@/lib/auth/authStore';
import { createThemedStyles, sizes, space } from '@/theme';

import { tabRoutes } from './tabRoutes';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isGuest = useMember() === null;
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  const selectTab = (index: number) => {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      {tabRoutes.map(({ name, icon, selectedIcon, isMemberOnly }, index) => {
        const isSelected = index === state.index;
        const isLocked = isMemberOnly && isGuest;
        const color = isSelected ? 'brand' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`home.tabs.${name}`)}
            aria-selected={isSelected}
            accessibilityHint={isLocked ? t('common.membersOnly') : undefined}
            // Five labels cannot grow with the text size; iOS magnifies them on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`home.tabs.${name}`)}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <View>
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              {isLocked && <LockBadge style={styles.lock} />}
            </View>
            <Text variant="tabLabel" color={color} numberOfLines={1} allowFontScaling={false}>
              {t(`home.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: space.xxs,
  },
  lock: { top: -space.xs, right: -space.md },
}));
