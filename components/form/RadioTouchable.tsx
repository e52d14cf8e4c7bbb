import { playHaptic } from '@/lib/device/haptics';

import { Touchable, type TouchableProps } from '../Touchable';

type Props = Omit<TouchableProps, 'onPress'> & { isSelected: boolean; onPress: () => void };

/** The base of every single-choice control: a radio role and haptic feedback. */
export function RadioTouchable({ isSelected, onPress, ...props }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      {...props}
    />
  );
}
