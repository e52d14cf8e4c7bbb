import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useRemoveWithUndo } from '@/components/archive/useRemoveWithUndo';
import { Icon } from '@/components/Icon';
import { ShipmentCard } from '@/components/shipment/ShipmentCard';
import { Text } from '@/components/Text';
import type { ArchiveEntry } from '@/lib/api/archive';
import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import { createThemedStyles, radius, space } from '@/theme';

const ACTION_WIDTH = 104;

/** A saved shipment. Swiping it to the left removes it. */
export function ArchiveRow({ entry }: { entry: ArchiveEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { removeEntry } = useRemoveWithUndo();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles rows, so one that was swiped open may come back holding another entry.
  useEffect(() => swipeableRef.current?.reset(), [entry.id]);

  const removeRow = () => void removeEntry(entry).then(() => swipeableRef.current?.close());

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isOnline}
      rightThreshold={ACTION_WIDTH * 0.75}
      onSwipeableWillOpen={removeRow}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-outline" color="error" />
          <Text variant="captionStrong" color="error">
            {t('common.remove')}
          </Text>
        </View>
      )}
    >
      <ShipmentCard
        shipment={entry.shipment}
        label={entry.label}
        accessibilityActions={isOnline ? [{ name: 'remove', label: t('common.remove') }] : []}
        onAccessibilityAction={removeRow}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The default would clip the card's shadow.
  container: { overflow: 'visible' },
  action: {
    width: ACTION_WIDTH - space.sm,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.errorTint,
  },
}));
