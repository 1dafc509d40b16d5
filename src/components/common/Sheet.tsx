import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSheetRegistration } from './SheetHost';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetContent } from './SheetPanel';

export interface SheetProps extends SheetContent {
  isOpen: boolean;
  /** Asks the caller to clear `isOpen`. The sheet stays if the caller does not. */
  onClose: () => void;
}

/** Keeps the last open props during the closing animation, by when the caller has cleared its state. */
function useLastOpenProps(props: SheetProps) {
  const [openProps, setOpenProps] = useState<SheetProps | null>(null);
  const [opening, setOpening] = useState({ isOpen: false, count: 0 });
  const { isOpen } = props;
  if (isOpen && openProps !== props) {
    setOpenProps(props);
  }
  if (isOpen !== opening.isOpen) {
    setOpening({ isOpen, count: isOpen ? opening.count + 1 : opening.count });
  }

  useEffect(() => {
    if (isOpen || !openProps) {
      return;
    }
    const timer = setTimeout(() => setOpenProps(null), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, openProps]);

  return { openProps, openingCount: opening.count };
}

function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });
  // The latest listener runs first, so subscribing only once per opening keeps stacked sheets in order.
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}

/**
 * A modal bottom sheet that fits its content and scrolls when the content is taller than the screen.
 * `children` mount on each opening. The sheet waits, hidden, while another screen covers its own.
 */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  const isScreenFocused = useIsFocused();
  const isActive = isOpen && isScreenFocused;
  const { openProps, openingCount } = useLastOpenProps(props);
  const [dismissalCount, setDismissalCount] = useState(0);
  useAndroidBack(isActive, onClose);
  useSheetRegistration(isActive);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isActive]);

  function handleDismissal() {
    if (isOpen) {
      setDismissalCount(count => count + 1);
      onClose();
    }
  }

  if (!openProps) {
    return null;
  }
  return (
    <Portal key={openingCount}>
      <View
        role="dialog"
        aria-label={openProps.title}
        aria-modal={isActive}
        aria-hidden={!isActive}
        pointerEvents={isActive ? 'auto' : 'none'}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isScreenFocused && styles.hidden]}
      >
        <SheetPanel
          {...openProps}
          isOpen={isOpen}
          dismissalCount={dismissalCount}
          onDismiss={handleDismissal}
          onClose={onClose}
        />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, zIndex: -1 } });
