import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '@/theme';

const CELL_SIZE = 40;
const HEIGHT = 260;

function buildGridPath(width: number): string {
  const segments: string[] = [];
  for (let x = CELL_SIZE / 2; x < width; x += CELL_SIZE) segments.push(`M${x} 0V${HEIGHT}`);
  for (let y = CELL_SIZE; y < HEIGHT; y += CELL_SIZE) segments.push(`M0 ${y}H${width}`);
  return segments.join('');
}

/** The faint grid that fades out behind the top of every screen. */
export function GridBackdrop() {
  const colors = useColors();
  const gradientId = useId();
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.brand} stopOpacity={0.1} />
            <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={buildGridPath(width)} stroke={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
