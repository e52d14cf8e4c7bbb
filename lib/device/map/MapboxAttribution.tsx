import mapboxLogo from '@iconify-icons/logos/mapbox';
import { useTranslation } from 'react-i18next';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- lib cannot import components.
import { Linking, Pressable, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createThemedStyles, palettes, radius, space, typeScale } from '@/theme';

const LOGO_XML = `<svg viewBox="0 0 ${mapboxLogo.width} ${mapboxLogo.height}">${mapboxLogo.body}</svg>`;
/** Leaves Google's logo and Apple's legal link visible. */
const PLATFORM_LOGO_HEIGHT = 30;
const LINKS = [
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'improve', url: 'https://www.mapbox.com/map-feedback/' },
] as const;

/** The logo and the three links that Mapbox requires on a map with its tiles. */
export function MapboxAttribution({ bottom }: { bottom: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.container, { bottom: bottom + PLATFORM_LOGO_HEIGHT }]}>
      <SvgXml xml={LOGO_XML} width={68} height={15} />
      {LINKS.map(({ name, url }) => (
        <Pressable
          key={name}
          role="link"
          hitSlop={{ top: space.md, bottom: space.md }}
          onPress={() => void Linking.openURL(url)}
        >
          <Text maxFontSizeMultiplier={1.2} style={styles.link}>
            {t(`servicePoints.attribution.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

// The logo is dark and must not be altered, so its background is light in both themes.
const useStyles = createThemedStyles(() => ({
  container: {
    position: 'absolute',
    left: space.sm,
    maxWidth: 220,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
    backgroundColor: palettes.light.surface,
    opacity: 0.9,
  },
  link: { ...typeScale.tabLabel, color: palettes.light.textSecondary },
}));
