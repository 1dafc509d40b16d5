import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing, typography } from '../../theme/tokens';
import { AppText } from './AppText';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { useVoiceOverAlert } from './useVoiceOverAlert';

export interface TextFieldProps extends BareTextInputProps {
  label: string;
  error?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  isMonospace?: boolean;
  /** Buttons inside the field's frame. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  isMonospace = false,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useVoiceOverAlert(error);

  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focusedFrame, error ? styles.invalidFrame : null]}>
        <BareTextInput
          aria-label={label}
          style={[styles.input, isMonospace && styles.monospaceInput, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  input: { minHeight: 50, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  monospaceInput: { fontFamily: typography.mono.fontFamily, fontVariant: typography.mono.fontVariant },
}));
