import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, space, useGutter } from '@/theme';

import { IconButton } from './IconButton';
import { useHiddenUnderlay } from './SheetUnderlay';
import { Row } from './Stack';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

const TALL_SNAP_POINTS = ['100%'];

type Props = {
  isOpen: boolean;
  /** Called on a swipe, a backdrop press, the close button and Android's back button. */
  onClose: () => void;
  title: string;
  /** Fills the screen and leaves scrolling to `children`; otherwise the sheet fits its content. */
  isTall?: boolean;
  /** Rendered in a portal: contexts provided inside a screen do not reach them. */
  children: ReactNode;
};

export function Sheet({ isOpen, ...props }: Props) {
  // BottomSheetModal animates out by itself when it unmounts.
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, isTall = false, children }: Omit<Props, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useBackHandler(onClose);
  useHiddenUnderlay();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  const handleDismiss = () => {
    // The exit animation of an unmounted sheet must not close the one opened after it.
    if (modalRef.current) onClose();
  };

  const header = (
    <Row gap="sm">
      <Text role="heading" variant="subtitle" style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
    </Row>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      topInset={insets.top + space.xl}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      // By default the sheet is a single accessibility element that hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isTall ? (
        <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
          <View style={{ paddingHorizontal: gutter }}>{header}</View>
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[
              styles.content,
              { paddingHorizontal: gutter, paddingBottom: insets.bottom + space.xl },
            ]}
          >
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

/** Replaces the library's background, which announces an English label. */
export function SheetBackground() {
  const styles = useStyles();
  return <View style={styles.background} />;
}

/** Replaces the library's handle, which announces an English label. */
export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  content: { gap: space.md },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
}));
