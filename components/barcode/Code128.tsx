import { CODE128 } from 'jsbarcode/bin/barcodes/CODE128';
import { PixelRatio } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme';

const QUIET_ZONE_MODULES = 10;

type Props = { value: string; maxWidth: number; height: number };

/** Draws its own quiet zones. Needs a white background. */
export function Code128({ value, maxWidth, height }: Props) {
  const colors = useColors();
  const modules = new CODE128(value, {}).encode().data;
  const moduleCount = modules.length + 2 * QUIET_ZONE_MODULES;
  // Bars that are whole pixels wide have sharp edges, which scanners need.
  const pixelsPerModule = Math.max(1, Math.floor((maxWidth * PixelRatio.get()) / moduleCount));
  const moduleWidth = pixelsPerModule / PixelRatio.get();
  const bars = [...modules.matchAll(/1+/g)].map(({ 0: bar, index }) => {
    const left = (QUIET_ZONE_MODULES + index) * moduleWidth;
    return `M${left} 0h${bar.length * moduleWidth}V${height}H${left}z`;
  });

  return (
    <Svg width={moduleCount * moduleWidth} height={height}>
      <Path d={bars.join('')} fill={colors.barcodeForeground} />
    </Svg>
  );
}
