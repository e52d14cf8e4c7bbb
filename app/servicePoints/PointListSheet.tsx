import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { SheetBackground, SheetHandle } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { useBackHandler } from '@/components/useBackHandler';
import { space, useGutter } from '@/theme';

import { TOOLBAR_HEIGHT } from './MapLayout';
import { PointList } from './PointList';
import { PointSearchField } from './PointSearchField';

type Props = ComponentProps<typeof PointList> & {
  collapsedHeight: number;
};

/** The search field and the list, in a sheet that slides up over the map. */
export function PointListSheet({ collapsedHeight, ...listProps }: Props) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const expand = () => sheetRef.current?.expand();
  const collapse = () => {
    Keyboard.dismiss();
    sheetRef.current?.collapse();
  };
  useBackHandler(collapse, isExpanded && isFocused);

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={[collapsedHeight, '100%']}
      enableDynamicSizing={false}
      animateOnMount={false}
      topInset={insets.top + TOOLBAR_HEIGHT}
      keyboardBehavior="extend"
      enableBlurKeyboardOnGesture
      onChange={(index) => setIsExpanded(index === 1)}
      // By default the sheet is a single accessibility element that hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <Row gap="sm" style={[styles.toolbar, { paddingHorizontal: gutter }]}>
        <Column fill>
          <PointSearchField isOnSurface onFocus={expand} />
        </Column>
        <IconButton
          variant="secondary"
          icon={isExpanded ? 'map-outline' : 'list-outline'}
          label={t(isExpanded ? 'servicePoints.showMap' : 'servicePoints.showList')}
          onPress={isExpanded ? collapse : expand}
        />
      </Row>
      <View style={styles.list}>
        <PointList isOnSurface {...listProps} renderScrollComponent={SheetScrollView} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: space.xs },
  list: { flex: 1 },
});
