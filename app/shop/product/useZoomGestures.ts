import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

type Size = { width: number; height: number };

/** Pinch, pan and double tap for a square image centred in `viewport`. Unzoomed, a pan swipes. */
export function useZoomGestures(viewport: Size, onSwipe: (step: 1 | -1) => void) {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const imageSide = Math.min(viewport.width, viewport.height);

  /** Scales around a point of the viewport, then shifts, keeping the image's edges in bounds. */
  const getOffsets = (newScale: number, focalX: number, focalY: number, shiftX = 0, shiftY = 0) => {
    'worklet';
    const ratio = newScale / scale.get();
    const getOffset = (offset: number, focal: number, length: number) => {
      const maxOffset = Math.max(0, (imageSide * newScale - length) / 2);
      return clamp(offset * ratio + (focal - length / 2) * (1 - ratio), -maxOffset, maxOffset);
    };
    return {
      x: getOffset(offsetX.get() + shiftX, focalX, viewport.width),
      y: getOffset(offsetY.get() + shiftY, focalY, viewport.height),
    };
  };

  const toggleZoomAt = (focalX: number, focalY: number) => {
    'worklet';
    const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    const { x, y } = getOffsets(newScale, focalX, focalY);
    scale.set(withTiming(newScale));
    offsetX.set(withTiming(x));
    offsetY.set(withTiming(y));
    scheduleOnRN(setIsZoomed, newScale > 1);
  };

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const newScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const { x, y } = getOffsets(newScale, event.focalX, event.focalY);
      scale.set(newScale);
      offsetX.set(x);
      offsetY.set(y);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      const { x, y } = getOffsets(scale.get(), 0, 0, event.changeX, event.changeY);
      offsetX.set(x);
      offsetY.set(y);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      if (!isSuccessful || scale.get() > 1 || Math.abs(translationX) < SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((event) => toggleZoomAt(event.x, event.y));

  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    imageStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(viewport.width / 2, viewport.height / 2),
  };
}
