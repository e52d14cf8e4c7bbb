import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '@/lib/api/errors';
import { playHaptic } from '@/lib/device/haptics';
import {
  ColorSchemeContext,
  createThemedStyles,
  radius,
  sizes,
  space,
  useActiveColorScheme,
  useIsLargeText,
} from '@/theme';

import { Button } from './Button';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const VISIBLE_MS = 3000;
const VISIBLE_WITH_ACTION_MS = 6000;
/** Clears the tab bar and a screen's pinned button. */
const BOTTOM_OFFSET = 92;

const appearanceByKind = {
  success: { icon: 'checkmark-circle', color: 'success', haptic: 'success' },
  info: { icon: 'information-circle', color: 'brand', haptic: 'selection' },
  error: { icon: 'alert-circle', color: 'error', haptic: 'error' },
} as const;

type ToastContent = {
  message: string;
  kind?: keyof typeof appearanceByKind;
  action?: { label: string; onPress: () => void };
};

/** Reports an outcome visually, by touch and to screen readers. */
export function showToast({ message, kind = 'success', action }: ToastContent): void {
  playHaptic(appearanceByKind[kind].haptic);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    props: { message, kind, action },
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), kind: 'error' });
}

function ToastMessage({ message, kind = 'success', action }: ToastContent) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { icon, color } = appearanceByKind[kind];
  return (
    <Row role="status" wrap={isLargeText} style={styles.toast}>
      <Decoration>
        <Icon name={icon} color={color} />
      </Decoration>
      <Text variant="smallStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          size="small"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

/** The opposite theme keeps a toast from blending into the card under it. */
function InverseTheme({ children }: { children: ReactNode }) {
  const colorScheme = useActiveColorScheme() === 'dark' ? 'light' : 'dark';
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}

const toastConfig: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader would still reach it.
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && (
      <InverseTheme>
        <ToastMessage {...props} />
      </InverseTheme>
    ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      // The library avoids the keyboard on iOS only, and there covers the pinned button.
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    columnGap: space.sm,
    maxWidth: '90%',
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
}));
