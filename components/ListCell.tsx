import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * Every FlashList's `CellRendererComponent`. FlashList throws when a layout event arrives for an
 * index that a search has just removed (Shopify/flash-list#2291), so such events are dropped.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
