import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, View } from 'react-native';

import { ScrollToViewContext } from '../ScreenScrollView';

export type FocusHandle = { focus: () => void };

type Props = { ref?: Ref<FocusHandle>; children: ReactNode };

/** A form focuses its first invalid field. For a control without a keyboard, this scrolls to it. */
export function FocusTarget({ ref, children }: Props) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return <View ref={viewRef}>{children}</View>;
}
