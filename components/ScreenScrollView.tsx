import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { space, useGutter } from '@/theme';

import { useRefreshControl } from './useRefreshControl';

/** What a `Screen` has below its body: a pinned footer, or a safe area that content must clear. */
export const ScreenBottomContext = createContext({ footerHeight: 0, bottomInset: 0 });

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
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + space.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      // Lets a hardware keyboard scroll content that has no control of its own.
      tabIndex={0}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: space.md },
});
