import { Image } from 'expo-image';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Icon } from '@/components/Icon';
import { createThemedStyles, radius } from '@/theme';

type Props = { url: string | null; size?: DimensionValue; borderRadius?: number };

/** Decorative: the product's title is always beside it. */
export function ProductThumbnail({ url, size = '100%', borderRadius = radius.icon }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, borderRadius }]}>
      {url ? (
        <Image
          source={url}
          recyclingKey={url}
          contentFit="contain"
          accessibilityLabel=""
          transition={120}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
}));
