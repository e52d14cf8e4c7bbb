import { Circle, Path } from 'react-native-svg';

import { Illustration, illustrationColors as shades } from './Illustration';

export function OfflineIllustration() {
  return (
    <Illustration>
      <Path d="M92 66a17 17 0 0 1 32-8 14 14 0 0 1 2 28h-22z" fill={shades.light} />
      <Path d="M52 110a22 22 0 0 1-3-44 29 29 0 0 1 56 4 20 20 0 0 1-1 40z" fill={shades.medium} />
      <Circle cx={106} cy={108} r={20} fill={shades.accent} />
      <Path
        d="M99 101l14 14M113 101l-14 14"
        stroke={shades.ink}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Illustration>
  );
}
