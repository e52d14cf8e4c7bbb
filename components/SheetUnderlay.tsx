import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetsStore = create(() => ({ openCount: 0 }));

function changeOpenCount(change: 1 | -1): void {
  useOpenSheetsStore.setState(({ openCount }) => ({ openCount: openCount + change }));
}

/** Hides the `SheetUnderlay` from screen readers while the calling sheet is mounted. */
export function useHiddenUnderlay(): void {
  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, []);
}

/** Wraps what sheets cover. `aria-modal` hides only a view's siblings, and only on iOS. */
export function SheetUnderlay({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetsStore(({ openCount }) => openCount > 0);
  return (
    <View
      // A view that is flattened only while uncovered would reattach every native screen.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.underlay}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
