import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Breadcrumb } from '../../components/common/Breadcrumb';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { useRequireEntitlement } from '../../hooks/useEntitlement';
import { useFolderListing } from '../../hooks/useFolderListing';
import { spacing } from '../../theme/tokens';
import type { StorageScreenProps } from '../../types/routes/storage';
import type { StorageEntry } from '../../types/storage';
import { EntryList } from './EntryList';
import { formatBucketAccess } from './fileText';
import { FolderOptionsSheet } from './FolderOptionsSheet';

export function FolderScreen({ navigation, route }: StorageScreenProps<'Folder'>) {
  const { bucket, folderKey, sort } = route.params;
  const requireEntitlement = useRequireEntitlement();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const listing = useFolderListing({ bucketId: bucket.id, folderKey, sort }, searchText ?? '');
  const folderNames = folderKey.split('/').slice(0, -1);
  const isSearchOpen = searchText !== null;

  async function openEntry(entry: StorageEntry) {
    if (entry.kind === 'folder') {
      navigation.navigate('Folder', { bucket, folderKey: entry.key, sort });
    } else if (await requireEntitlement('storagePreview')) {
      navigation.navigate('FilePreview', { bucket, file: entry });
    }
  }

  function openAncestor(depth: number) {
    const ancestorKey = folderNames.slice(0, depth).map(name => `${name}/`);
    navigation.popTo('Folder', { bucket, folderKey: ancestorKey.join(''), sort });
  }

  return (
    <Screen>
      <ScreenHeader
        title={bucket.name}
        subtitle={formatBucketAccess(bucket)}
        actions={
          <>
            <IconButton
              icon={isSearchOpen ? 'close' : 'magnify'}
              label={isSearchOpen ? 'Close search' : 'Search'}
              onPress={() => setSearchText(isSearchOpen ? null : '')}
            />
            <IconButton
              icon="sort-variant"
              label="Sort and refresh"
              onPress={() => setAreOptionsOpen(true)}
            />
          </>
        }
      />
      <Breadcrumb labels={[bucket.name, ...folderNames.map(name => name || '/')]} onSelect={openAncestor} />
      {isSearchOpen && (
        <SearchField
          label="Search this folder"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
          style={styles.search}
        />
      )}
      <EntryList
        // A new order starts at the top of the list.
        key={`${sort.column} ${sort.order}`}
        listing={listing}
        isBucketRoot={folderKey === ''}
        searchText={searchText ?? ''}
        onClearSearch={() => setSearchText(null)}
        onOpen={openEntry}
      />
      <FolderOptionsSheet
        isOpen={areOptionsOpen}
        onClose={() => setAreOptionsOpen(false)}
        sort={sort}
        onSortChange={nextSort => navigation.setParams({ sort: nextSort })}
        onRefresh={listing.refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
