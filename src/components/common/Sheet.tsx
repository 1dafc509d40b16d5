import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetProps = SheetPanelProps;

/**
 * A modal bottom sheet that fits its content and scrolls when the content is taller than the screen.
 * `children` mount on each opening. The sheet waits, hidden, while another screen covers its own.
 */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  const isScreenFocused = useIsFocused();
  const isActive = isOpen && isScreenFocused;

  // The last open props stay rendered during the closing animation, after the caller has cleared its state.
  const [openProps, setOpenProps] = useState<SheetProps | null>(null);
  const [openingCount, setOpeningCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen && openProps !== props) {
    setOpenProps(props);
  }
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setOpeningCount(openingCount + (isOpen ? 1 : 0));
  }

  useEffect(() => {
    if (isOpen || !openProps) {
      return;
    }
    const timer = setTimeout(() => setOpenProps(null), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, openProps]);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onClose]);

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
        <SheetPanel {...openProps} isOpen={isOpen} onClose={onClose} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, zIndex: -1 } });
