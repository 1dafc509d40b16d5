import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListGroupItem } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SectionLabel } from '../../components/common/SectionLabel';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { ProjectHeader } from '../../components/connections/ProjectHeader';
import type { QueryListItem } from '../../domain/queries/queryList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueryList } from '../../hooks/useQueryList';
import type { SavedQuery } from '../../store/records/savedQueries';
import { spacing } from '../../theme/tokens';
import { DraftRow } from './DraftRow';
import { ImportSheet } from './ImportSheet';
import { QueryMenu } from './QueryMenu';
import { QueryRow } from './QueryRow';

export function QueriesScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [isImportOpen, setIsImportOpen] = useState(false);
  const [menuQuery, setMenuQuery] = useState<SavedQuery | null>(null);
  const { hasQueries, items, chartsByQueryId, newQueryDraft } = useQueryList(searchText);
  const openNewQuery = () => navigation.navigate('QueryEditor', {});
  const openImport = () => setIsImportOpen(true);

  function renderItem({ item }: { item: QueryListItem }) {
    if (item.type === 'heading') {
      return <SectionLabel style={styles.heading}>{item.title}</SectionLabel>;
    }
    return (
      <ListGroupItem index={item.index} count={item.count}>
        <QueryRow query={item.query} chart={chartsByQueryId.get(item.query.id)} onLongPress={setMenuQuery} />
      </ListGroupItem>
    );
  }

  const emptyState = hasQueries ? (
    <EmptyState
      icon="magnify"
      tone="secondaryText"
      title="No queries match"
      message="The search looks in names and in the SQL."
      secondaryAction={{ label: 'Show all queries', onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      icon="code-braces"
      title="Save your first query"
      message="Keep the SQL you use most one tap away, and turn any result into a live chart."
      action={{ label: 'Write a query', icon: 'plus', onPress: openNewQuery }}
      secondaryAction={{ label: 'Import from Supabase', onPress: openImport, disabled: !isOnline }}
    />
  );

  return (
    <Screen>
      <ProjectHeader
        title="Queries"
        actions={
          <>
            <IconButton
              icon="cloud-download-outline"
              label="Import snippets"
              onPress={openImport}
              disabled={!isOnline}
            />
            <IconButton icon="plus" label="New query" onPress={openNewQuery} />
          </>
        }
      />
      <View style={styles.controls}>
        <ConnectionBanner />
        {hasQueries && <SearchField label="Search queries" value={searchText} onChangeText={setSearchText} />}
      </View>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListHeaderComponent={
          newQueryDraft && searchText === '' ? (
            <DraftRow draft={newQueryDraft} onPress={openNewQuery} />
          ) : null
        }
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A query that moves to the top must not push the first heading out of view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <QueryMenu query={menuQuery} onClose={() => setMenuQuery(null)} />
      <ImportSheet isOpen={isImportOpen} onClose={() => setIsImportOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
