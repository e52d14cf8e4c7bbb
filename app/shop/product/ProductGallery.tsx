import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { Product } from '@/lib/api/catalogue';
import { createThemedStyles, radius, space, useGutter } from '@/theme';

import { IMAGE_OPTION_SPACING, ImageSelector } from './ImageSelector';

/** Leaves room for the title and the price on a short screen. */
const MAX_SCREEN_HEIGHT_RATIO = 0.42;

/** Where the image cannot fill the width, its thumbnails move beside it if they fit there. */
function useGalleryLayout(imageCount: number) {
  const screenSize = useWindowDimensions();
  const contentWidth = screenSize.width - 2 * useGutter();
  const maxSide = screenSize.height * MAX_SCREEN_HEIGHT_RATIO;
  const reducedSide = Math.min(maxSide, contentWidth - IMAGE_OPTION_SPACING);
  const isSelectorBeside =
    imageCount > 1 &&
    contentWidth - maxSide > IMAGE_OPTION_SPACING / 2 &&
    imageCount * IMAGE_OPTION_SPACING <= reducedSide;
  return {
    isSelectorBeside,
    side: isSelectorBeside ? reducedSide : Math.min(maxSide, contentWidth),
  };
}

export function ProductGallery({ product: { id, images, thumbnailUrl } }: { product: Product }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { side, isSelectorBeside } = useGalleryLayout(images.length);
  const pagerRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  if (images.length === 0) return null;

  const Container = isSelectorBeside ? Row : Column;
  return (
    <Container gap={isSelectorBeside ? 'xs' : 'sm'} justify="center">
      <View style={[styles.frame, { width: side }]}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={(event) =>
            setSelectedIndex(Math.round(event.nativeEvent.contentOffset.x / side))
          }
        >
          {images.map((url, imageIndex) => (
            <Touchable
              key={url}
              aria-label={t('shop.enlargeImage', { number: imageIndex + 1 })}
              onPress={() => navigation.navigate('ProductImage', { productId: id, imageIndex })}
            >
              <Image
                source={url}
                placeholder={imageIndex === 0 ? thumbnailUrl : undefined}
                placeholderContentFit="contain"
                contentFit="contain"
                accessibilityLabel=""
                style={{ width: side, height: side }}
              />
            </Touchable>
          ))}
        </ScrollView>
        <View style={styles.zoomHint}>
          <Icon name="expand-outline" size={18} color="onHero" />
        </View>
      </View>
      <ImageSelector
        isVertical={isSelectorBeside}
        images={images}
        selectedIndex={selectedIndex}
        onSelect={(index) => pagerRef.current?.scrollTo({ x: index * side })}
      />
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.field,
  },
  zoomHint: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    padding: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
