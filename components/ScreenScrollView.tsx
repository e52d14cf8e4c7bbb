import { createContext, use, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { space, useGutter } from '@/theme';

import { useRefreshControl } from './useRefreshControl';

/** What a `Screen` has below its body: a pinned footer, or a safe area that content must clear. */
export const ScreenBottomContext = createContext({ footerHeight: 0, bottomInset: 0 });

/** Scrolls the surrounding `ScreenScrollView` until a view is at its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

export function useContentPadding() {
  const gutter = useGutter();
  const { bottomInset } = use(ScreenBottomContext);
  return { paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: bottomInset + space.xl };
}

type Props = { children: ReactNode; onRefresh?: () => Promise<unknown> };

/** Scrolls a screen's body and keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({ children, onRefresh }: Props) {
  const { footerHeight } = use(ScreenBottomContext);
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = (view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - space.xl), animated: !isMotionReduced }),
    );
  };

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + space.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      // Lets a hardware keyboard scroll content that has no control of its own.
      tabIndex={0}
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} style={[styles.content, contentPadding]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.md },
});
