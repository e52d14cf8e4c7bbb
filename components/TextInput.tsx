import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import {
  createThemedStyles,
  getMaxFontScale,
  typeScale,
  useActiveColorScheme,
  useColors,
} from '@/theme';

export type TextInputHandle = NativeTextInput;
export type TextInputProps = NativeTextInputProps & { ref?: Ref<TextInputHandle> };

// The library types its ref as gesture-handler's wrapper, which forwards to the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/** A bare input in the app's font. Inside a sheet it keeps the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? SheetTextInput : NativeTextInput;
  return (
    <Input
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brand}
      selectionHandleColor={colors.brand}
      keyboardAppearance={colorScheme}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    // No lineHeight: it shifts the baseline of a single-line input on iOS.
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    // The surrounding field draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
