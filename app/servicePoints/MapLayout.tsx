import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Column, Row } from '@/components/Stack';
import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import type { Bounds, MapViewProps } from '@/lib/services/mapServices';
import { useServices } from '@/lib/services/servicesContext';
import { createThemedStyles, sizes, space, useGutter } from '@/theme';

/** The height of the row of controls over the map, with its margins. */
export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * space.md;

type Props = Omit<MapViewProps, 'focus' | 'insets'> & {
  /** Without it the map stays blank, so that it does not open in one place and jump to another. */
  focus: Bounds | undefined;
  toolbar?: ReactNode;
  /** Shares its row with the offline banner. */
  backButton?: ReactNode;
  /** Floats above the panel, at the trailing edge. */
  action?: ReactNode;
  /** How much of the map `children` covers. */
  panelHeight: number;
  children: ReactNode;
};

/** A full-screen map under a toolbar and a bottom panel. */
export function MapLayout({
  focus,
  toolbar,
  backButton,
  action,
  panelHeight,
  children,
  ...mapProps
}: Props) {
  const styles = useStyles();
  const gutter = useGutter();
  const { top } = useSafeAreaInsets();
  const { map } = useServices();
  const isOnline = useIsOnline();
  const isTopCovered = Boolean(toolbar || backButton) || !isOnline;
  const mapInsets = { top: top + (isTopCovered ? TOOLBAR_HEIGHT : 0), bottom: panelHeight };
  return (
    <View style={styles.screen}>
      {focus && <map.View focus={focus} insets={mapInsets} {...mapProps} />}
      <View style={[styles.top, { top, paddingHorizontal: gutter }]}>
        {toolbar}
        <Row gap="sm" style={styles.bannerRow}>
          {backButton}
          <Column fill>
            <OfflineBanner />
          </Column>
        </Row>
      </View>
      <View style={[styles.action, { right: gutter, bottom: panelHeight + space.lg }]}>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.field },
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: space.sm,
    paddingTop: space.md,
    pointerEvents: 'box-none',
  },
  bannerRow: { pointerEvents: 'box-none' },
  action: { position: 'absolute' },
}));
