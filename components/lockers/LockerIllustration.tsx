import { Circle, G, Rect } from 'react-native-svg';

import { Illustration, illustrationColors as shades } from '../illustrations/Illustration';

const DOOR_WIDTH = 26;
const DOOR_HEIGHT = 22;
const DOOR_GAP = 4;
const ROW_COUNT = 4;
const COLUMN_COUNT = 3;
const HIGHLIGHTED_DOOR_INDEX = 4;

/** A wall of doors, 86 wide and 100 high, with one highlighted. For use inside an `Svg`. */
export function LockerDoors({ doorColor }: { doorColor: string }) {
  return Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) => {
    const x = (index % COLUMN_COUNT) * (DOOR_WIDTH + DOOR_GAP);
    const y = Math.floor(index / COLUMN_COUNT) * (DOOR_HEIGHT + DOOR_GAP);
    const isHighlighted = index === HIGHLIGHTED_DOOR_INDEX;
    return (
      <G key={index} transform={`translate(${x} ${y})`}>
        <Rect
          width={DOOR_WIDTH}
          height={DOOR_HEIGHT}
          rx={5}
          fill={isHighlighted ? shades.accent : doorColor}
        />
        <Circle cx={20} cy={11} r={1.6} fill={isHighlighted ? shades.ink : shades.pale} />
      </G>
    );
  });
}

export function LockerIllustration() {
  return (
    <Illustration>
      <Rect x={41} y={35} width={78} height={90} rx={10} fill={shades.deep} />
      <G transform="translate(46.5 41) scale(0.78)">
        <LockerDoors doorColor={shades.medium} />
      </G>
    </Illustration>
  );
}
