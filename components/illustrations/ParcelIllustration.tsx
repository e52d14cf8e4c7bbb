import { Path } from 'react-native-svg';

import { Illustration, illustrationColors as shades } from './Illustration';

/** The isometric box, for use inside an `Illustration`. */
export function ParcelShape() {
  return (
    <>
      <Path d="M82 42l42 20-42 21-42-21z" fill={shades.light} />
      <Path d="M40 62l42 21v45l-42-21z" fill={shades.medium} />
      <Path d="M124 62L82 83v45l42-21z" fill={shades.deep} />
      <Path d="M58 53.4l10-4.7 42 20.3v19l-10 5V74z" fill={shades.accent} />
    </>
  );
}

export function ParcelIllustration() {
  return (
    <Illustration>
      <Path
        d="M8 78h20M17 93h13M3 108h26"
        stroke={shades.light}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <ParcelShape />
    </Illustration>
  );
}
