import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BareTextInput } from '../../components/common/BareTextInput';
import { IconButton } from '../../components/common/IconButton';
import { HeaderRow } from '../../components/common/ScreenHeader';
import { toggleFavorite } from '../../domain/queries/savedQueries';
import type { QueryForm } from '../../hooks/useQueryForm';
import { useRuntime } from '../../hooks/useRuntime';
import { typography } from '../../theme/tokens';
import { EditorMenu } from './EditorMenu';
import type { QueryEditor } from './useQueryEditor';

const STATUS_OVERLAP = 18;

function getSaveStatus({ savedQuery, hasChanges }: QueryForm): string {
  if (savedQuery) {
    return hasChanges ? 'Unsaved changes' : 'Saved';
  }
  return hasChanges ? 'Draft' : 'New query';
}

/** The title is the name field, so renaming needs no other screen. */
export function EditorHeader({ editor, onNameFocus }: { editor: QueryEditor; onNameFocus: () => void }) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { form } = editor;
  const isFavorite = form.savedQuery?.isFavorite ?? false;

  async function handleFavoritePress() {
    const queryId = form.savedQuery?.id ?? (await editor.saveQuery());
    if (queryId !== null) {
      toggleFavorite(runtime, queryId);
    }
  }

  return (
    <HeaderRow>
      <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <BareTextInput
          aria-label="Name"
          placeholder="Name this query"
          value={form.values.name}
          onChangeText={name => form.changeField('name', name)}
          onFocus={onNameFocus}
          returnKeyType="done"
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        />
        <View pointerEvents="none" style={styles.status}>
          <AppText aria-live="polite" variant="caption" color={form.nameError ? 'danger' : 'secondaryText'}>
            {form.nameError ?? getSaveStatus(form)}
          </AppText>
        </View>
      </View>
      <IconButton
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'warning' : 'text'}
        label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
        onPress={handleFavoritePress}
      />
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      <EditorMenu form={form} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  // The status lies over the input's lower padding, which keeps the touch target 44 points high.
  name: {
    flex: undefined,
    paddingBottom: STATUS_OVERLAP,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
  status: { marginTop: -STATUS_OVERLAP },
});
