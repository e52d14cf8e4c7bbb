import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ServicePoint } from '@/lib/api/servicePoints';
import {
  createThemedStyles,
  radius,
  sizes,
  space,
  useGutter,
  useIsLargeText,
  useIsShortScreen,
} from '@/theme';

import { PointActions } from './PointActions';
import { PointDetails } from './PointDetails';
import type { RoutePlan } from './useRoutePlan';

type Props = {
  point: ServicePoint;
  plan: RoutePlan;
  bottomInset?: number;
  onHeightChange: (height: number) => void;
  onClose?: () => void;
};

/** The selected point, over the bottom of the map. On a short screen the route replaces the hours. */
export function PointPanel({ point, plan, bottomInset = 0, onHeightChange, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gutter = useGutter();
  const isCompact = useIsShortScreen();
  // Pinned actions in large text would leave no room for the address, so they scroll above it.
  const areActionsPinned = !useIsLargeText();
  const actions = <PointActions point={point} plan={plan} />;
  return (
    <View
      role="region"
      aria-label={point.name}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.panel, { paddingHorizontal: gutter, paddingBottom: bottomInset + space.md }]}
    >
      <ScrollView alwaysBounceVertical={false}>
        <Row gap="sm" style={styles.header}>
          <Text role="heading" variant={isCompact ? 'heading' : 'subtitle'} style={styles.title}>
            {point.name}
          </Text>
          {onClose && (
            <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
          )}
        </Row>
        {!areActionsPinned && <View style={styles.scrollingActions}>{actions}</View>}
        {plan.prompt !== 'map' && (
          <PointDetails point={point} areHoursHidden={isCompact && plan.start !== undefined} />
        )}
      </ScrollView>
      {areActionsPinned && actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '66%',
    gap: space.md,
    paddingTop: space.sm,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  // The close button's touch target would otherwise push the status line away from the name.
  header: { minHeight: sizes.touchTarget, marginBottom: -space.xs },
  title: { flex: 1 },
  scrollingActions: { marginVertical: space.md },
}));
