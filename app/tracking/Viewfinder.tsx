import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { limits } from '@/lib/validation/limits';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, radius, space, useColors } from '@/theme';

const FRAME_CORNERS =
  'M4 44V28A24 24 0 0 1 28 4h16M196 4h16a24 24 0 0 1 24 24v16M236 116v16a24 24 0 0 1-24 24h-16M44 156H28a24 24 0 0 1-24-24v-16';

type Props = {
  /** The list so far; the last one is the newest. */
  entries: string[];
  /** The camera preview. */
  children: ReactNode;
};

export function Viewfinder({ entries, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const latestEntry = entries.at(-1);

  return (
    <View style={styles.viewfinder}>
      {children}
      <View style={styles.overlay}>
        <View style={styles.caption}>
          <Text
            variant="smallStrong"
            color="onHero"
            align="center"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {t('tracking.scannerHint')}
          </Text>
        </View>
        <Svg width={240} height={160} viewBox="0 0 240 160">
          <Path
            d={FRAME_CORNERS}
            stroke={colors.accent}
            strokeWidth={6}
            strokeLinecap="round"
            fill="none"
          />
        </Svg>
        <View style={styles.status}>
          {latestEntry && <Badge tone="success" icon="checkmark-circle" label={latestEntry} />}
          <Badge tone="neutral" label={`${entries.length} / ${limits.trackingBatchSize}`} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flexGrow: 1,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.cameraBackground,
  },
  overlay: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.lg,
    pointerEvents: 'none',
  },
  caption: {
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.scrim,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 56,
  },
}));
