import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export const SHEET_ANIMATION_MS = 250;

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
/** Without it, a drag in any direction moves the sheet, and takes the sideways swipe of a row inside. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

export interface SheetContent {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

interface SheetPanelProps extends SheetContent {
  isOpen: boolean;
  /** Rises with each dismissal. If `isOpen` stays true, the panel slides back up. */
  dismissalCount: number;
  /** Called once a drag or a tap on the backdrop has moved the panel off the screen. */
  onDismiss: () => void;
  onClose: () => void;
}

/** The sliding part of a Sheet. */
export function SheetPanel({
  isOpen,
  dismissalCount,
  onDismiss,
  onClose,
  title,
  subtitle,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [initialDismissalCount] = useState(dismissalCount);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    } else if (dismissalCount > initialDismissalCount) {
      sheetRef.current?.expand();
    }
  }, [isOpen, dismissalCount, initialDismissalCount]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      activeOffsetY={DRAG_ACTIVATION_OFFSETS}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      animationConfigs={ANIMATION_CONFIG}
      onClose={onDismiss}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="secondaryText">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" variant="raised" color="secondaryText" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
