import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, space, useGutter } from '@/theme';

import { GridBackdrop } from './GridBackdrop';
import { OfflineBanner } from './OfflineBanner';
import { StackHeader, TabHeader } from './ScreenHeader';
import { ScreenBottomContext, ScreenScrollView } from './ScreenScrollView';

type Props = {
  /** Without a title the screen has no header. */
  title?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header while the body scrolls: a search field, chips, a step indicator. */
  toolbar?: ReactNode;
  /** The primary action, pinned above the keyboard. */
  footer?: ReactNode;
  /** `false` for a body that scrolls by itself, such as a `List`. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** When the data on screen was fetched (epoch milliseconds), for the offline banner. */
  updatedAt?: number;
  children: ReactNode;
};

/** Owns a screen's safe areas, keyboard handling, offline banner, header and footer. */
export function Screen({
  title,
  actions,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  updatedAt,
  children,
}: Props) {
  const styles = useStyles();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const isTab = tabBarHeight !== undefined;
  const safeAreaBottom = isTab ? 0 : insets.bottom;
  const Header = isTab ? TabHeader : StackHeader;
  const screenBottom = footer
    ? { footerHeight, bottomInset: 0 }
    : { footerHeight: 0, bottomInset: safeAreaBottom };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <GridBackdrop />
      <View style={[styles.top, { paddingHorizontal: gutter }]}>
        <OfflineBanner updatedAt={updatedAt} />
        {title !== undefined && <Header title={title} actions={actions} />}
        {toolbar}
      </View>
      <ScreenBottomContext value={screenBottom}>
        {isScrollable ? (
          <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
        ) : (
          children
        )}
      </ScreenBottomContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { paddingHorizontal: gutter, paddingBottom: safeAreaBottom + space.lg },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: space.md, paddingTop: space.md, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingTop: space.md, backgroundColor: colors.background },
}));
