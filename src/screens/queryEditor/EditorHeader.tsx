import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { HeaderRow } from '../../components/common/ScreenHeader';
import { toggleFavorite } from '../../domain/queries/savedQueries';
import { useRuntime } from '../../hooks/useRuntime';
import { EditorMenu } from './EditorMenu';
import { NameField } from './NameField';
import type { QueryEditor } from './useQueryEditor';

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
      <NameField form={form} onFocus={onNameFocus} />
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
