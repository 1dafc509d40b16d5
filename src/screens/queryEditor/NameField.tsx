import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BareTextInput } from '../../components/common/BareTextInput';
import { useVoiceOverAlert } from '../../components/common/useVoiceOverAlert';
import type { QueryForm } from '../../hooks/useQueryForm';
import { typography } from '../../theme/tokens';
import { TRANSPARENT_TEXT_COLOR } from './transparentText';

/** The status lies over the input's lower padding, which keeps the touch target 44 points high. */
const STATUS_OVERLAP = 18;
const MAX_FONT_SCALE = 1.5;

function getSaveStatus({ savedQuery, hasChanges }: QueryForm): string {
  if (savedQuery) {
    return hasChanges ? 'Unsaved changes' : 'Saved';
  }
  return hasChanges ? 'Draft' : 'New query';
}

/** The editor's title, which is also the field that names the query. */
export function NameField({ form, onFocus }: { form: QueryForm; onFocus: () => void }) {
  const [isFocused, setIsFocused] = useState(false);
  useVoiceOverAlert(form.nameError);
  return (
    <View style={styles.field}>
      <View>
        <BareTextInput
          aria-label="Name"
          placeholder="Add a name"
          value={form.values.name}
          onChangeText={name => form.changeField('name', name)}
          onFocus={() => {
            setIsFocused(true);
            onFocus();
          }}
          onBlur={() => setIsFocused(false)}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, !isFocused && styles.coveredInput]}
        />
        {/* An input cuts a long name mid-letter, and on Android shows its end. Text ends it with an ellipsis. */}
        {!isFocused && (
          <View aria-hidden pointerEvents="none" style={styles.cover}>
            <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {form.values.name}
            </AppText>
          </View>
        )}
      </View>
      <View pointerEvents="none" style={styles.status}>
        <AppText aria-live="polite" variant="caption" color={form.nameError ? 'danger' : 'secondaryText'}>
          {form.nameError ?? getSaveStatus(form)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: {
    flex: undefined,
    paddingBottom: STATUS_OVERLAP,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
  coveredInput: { color: TRANSPARENT_TEXT_COLOR },
  cover: { ...StyleSheet.absoluteFill, bottom: STATUS_OVERLAP, justifyContent: 'center' },
  status: { marginTop: -STATUS_OVERLAP },
});
