import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { SECOND_MS } from '../../utils/duration';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const SHORT_DURATION_MS = 3 * SECOND_MS;
const LONG_DURATION_MS = 6 * SECOND_MS;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly shows a message, replacing the previous one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires an OverlayProvider ancestor.');
  }
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<(ToastOptions & { message: string }) | null>(null);
  const showToast = useCallback<ShowToast>((message, options) => setToast({ message, ...options }), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.overlay}>
        {toast && (
          <View
            style={[
              styles.toast,
              !toast.action && styles.passive,
              { marginBottom: insets.bottom + BOTTOM_OFFSET },
            ]}
          >
            <Icon
              name={toast.isError ? 'alert-circle' : 'check-circle'}
              color={toast.isError ? 'danger' : 'accent'}
            />
            <AppText role="status" variant="label" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Button label={toast.action.label} variant="text" isCompact onPress={runAction} />
            )}
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, justifyContent: 'flex-end' },
  toast: {
    marginHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    backgroundColor: colors.raisedSurface,
    borderColor: colors.border,
    borderRadius: radius.field,
    borderWidth: 1,
    boxShadow: '0 6px 20px #00000040',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14, paddingRight: spacing.md },
}));
