import type { ComponentRef, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { useVoiceOverAlert } from '../../components/common/useVoiceOverAlert';
import { SqlText } from '../../components/sql/SqlText';
import type { TextSelection } from '../../domain/queries/keyInsertion';
import { applyOpacity } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radius, spacing, typography } from '../../theme/tokens';
import { TRANSPARENT_TEXT_COLOR } from './transparentText';

/** Both layers must break their lines at the same characters. Android's Text and TextInput differ by default. */
const SHARED_TEXT_PROPS = { maxFontSizeMultiplier: 2, textBreakStrategy: 'simple' } as const;
const ANDROID_SELECTION_OPACITY = 0.35;

interface SqlInputProps {
  ref: Ref<ComponentRef<typeof TextInput>>;
  sql: string;
  selection: TextSelection | undefined;
  error: string | undefined;
  maxHeight: number | undefined;
  onChangeText: (text: string) => void;
  onSelectionChange: (selection: TextSelection) => void;
  onFocus: () => void;
}

/**
 * A TextInput with transparent text under the same text highlighted. The input's own text is never restyled, so
 * the caret, selection, undo and composition stay native. The highlighted layer sets the height of both.
 */
export function SqlInput({ sql, error, maxHeight, onSelectionChange, ...inputProps }: SqlInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  useVoiceOverAlert(error);
  return (
    <View style={[styles.frame, error !== undefined && styles.invalidFrame, { maxHeight }]}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <TextInput
          {...inputProps}
          {...SHARED_TEXT_PROPS}
          aria-label="SQL"
          value={sql}
          onSelectionChange={event => onSelectionChange(event.nativeEvent.selection)}
          placeholder="select count(*) from auth.users"
          placeholderTextColor={colors.secondaryText}
          multiline
          scrollEnabled={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          // iOS also draws the caret in this colour, and lightens the selection itself.
          selectionColor={
            Platform.OS === 'android' ? applyOpacity(colors.accent, ANDROID_SELECTION_OPACITY) : colors.accent
          }
          style={[styles.text, styles.input]}
        />
        <View aria-hidden pointerEvents="none">
          {/* Text gives no height to an empty last line, where the input has its caret. */}
          <SqlText {...SHARED_TEXT_PROPS} sql={sql.endsWith('\n') ? `${sql} ` : sql} style={styles.text} />
        </View>
      </ScrollView>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  invalidFrame: { borderColor: colors.danger },
  content: { minHeight: 132 },
  text: {
    ...typography.mono,
    lineHeight: 22,
    padding: spacing.lg,
    includeFontPadding: false,
  },
  input: {
    ...StyleSheet.absoluteFill,
    color: TRANSPARENT_TEXT_COLOR,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
