import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createThemedStyles, radius, space, useColors } from '@/theme';

import { Code128 } from './Code128';

const MAX_QR_SIZE = 180;
/** Leaves room for the digits under the panel on a short phone. */
const QR_WINDOW_HEIGHT_RATIO = 0.22;

type Props = {
  value: string;
  /** Read by screen readers. */
  label: string;
  hasQrCode?: boolean;
};

/** `value` for scanners: black on white in both themes, with quiet zones. */
export function BarcodePanel({ value, label, hasQrCode = false }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const windowHeight = useWindowDimensions().height;
  const [width, setWidth] = useState(0);
  const qrSize = Math.min(MAX_QR_SIZE, Math.round(windowHeight * QR_WINDOW_HEIGHT_RATIO));

  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.panel}
    >
      {hasQrCode && (
        <QRCode
          value={value}
          size={qrSize}
          color={colors.barcodeForeground}
          backgroundColor={colors.barcodeBackground}
        />
      )}
      <Code128 value={value} maxWidth={width} height={hasQrCode ? 52 : 88} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xl,
    paddingVertical: space.xl,
    borderRadius: radius.field,
    backgroundColor: colors.barcodeBackground,
  },
}));
