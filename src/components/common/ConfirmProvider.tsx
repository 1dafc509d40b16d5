import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { CoveredContent } from './CoveredContent';
import { IconBox } from './IconBox';

const MAX_DIALOG_WIDTH = 400;
const MAX_DIALOG_HEIGHT_RATIO = 0.8;

interface ConfirmOptions {
  title: string;
  message?: string;
  /** Shown below the message, such as the SQL in question. */
  detail?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens the themed dialog and resolves with whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires an OverlayProvider ancestor.');
  }
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A second request cancels the first, so a double tap cannot run an action twice.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <CoveredContent isCovered={options !== null}>{children}</CoveredContent>
      {options && <ConfirmDialog options={options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  options,
  onAnswer,
}: {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}) {
  const styles = useStyles();
  const { title, message, detail, confirmLabel, cancelLabel = 'Cancel', isDestructive = false } = options;
  const windowSize = useWindowDimensions();
  // On iOS, Paper nests two views and gives `maxHeight` to the inner one, where a percentage would clip the message.
  const surfaceSize = {
    width: Math.min(MAX_DIALOG_WIDTH, windowSize.width - 2 * spacing.xl),
    maxHeight: windowSize.height * MAX_DIALOG_HEIGHT_RATIO,
  };
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel="Dismiss"
      style={styles.overlay}
      contentContainerStyle={[styles.surface, surfaceSize]}
    >
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          {isDestructive && <IconBox icon="alert-outline" tone="danger" size={48} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message ? <AppText color="secondaryText">{message}</AppText> : null}
          {detail}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            variant="outlined"
            onPress={() => onAnswer(false)}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            onPress={() => onAnswer(true)}
            style={styles.button}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { alignItems: 'center' },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  dialog: { flexShrink: 1, gap: spacing.xl, padding: spacing.xl },
  texts: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
}));
