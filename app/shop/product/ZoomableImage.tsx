import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { space } from '@/theme';

import { useZoomGestures } from './useZoomGestures';

type Props = { url: string; label: string; onSwipe: (step: 1 | -1) => void };

export function ZoomableImage({ url, label, onSwipe }: Props) {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, imageStyle, isZoomed, toggleZoom } = useZoomGestures(viewport, onSwipe);

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={styles.fill}
        >
          <Animated.View style={[styles.image, imageStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={url}
              contentFit="contain"
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Button
        variant="secondary"
        size="small"
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={isZoomed ? t('shop.zoomOut') : t('shop.zoomIn')}
        onPress={toggleZoom}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
});
