import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../theme/theme';
import { fontFamily, MIN_TOUCH_SIZE } from '../../theme/tokens';

export type BareTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A themed input without a frame. Inside a sheet, it makes the sheet rise with the keyboard. */
export function BareTextInput({ style, onFocus, onBlur, ...inputProps }: BareTextInputProps) {
  const { colors, isDark } = useTheme();
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.fill}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      onFocus={event => {
        sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event.nativeEvent.target });
        onFocus?.(event);
      }}
      onBlur={event => {
        if (sheetKeyboardState?.get().target === event.nativeEvent.target) {
          sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: undefined });
        }
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamily.regular,
    fontSize: 14,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
