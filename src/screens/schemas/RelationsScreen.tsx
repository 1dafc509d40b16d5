import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { ListSkeleton } from '../../components/common/Skeleton';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { LoadNotices } from '../../components/tables/LoadNotices';
import { describeRelationCount } from '../../components/tables/relationLabels';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { useRelations } from '../../hooks/useCatalog';
import { spacing } from '../../theme/tokens';
import type { TablesScreenProps } from '../../types/routes/tables';
import { searchByName } from '../../utils/search';
import { CatalogList } from './CatalogList';
import { RelationRow } from './RelationRow';

export function RelationsScreen({ route }: TablesScreenProps<'Relations'>) {
  const { schema } = route.params;
  const { data: relations, error, isFetching, refetch } = useRelations(schema);
  const canRunQueries = useCanRunQueries();
  const [searchText, setSearchText] = useState('');

  function renderPlaceholder() {
    if (!relations) {
      return error ? (
        <LoadErrorState subject="tables" error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton rowCount={8} label="Loading tables" />
      );
    }
    if (relations.length === 0) {
      return (
        <EmptyState
          icon="table-plus"
          title="No tables"
          message={`Create a table in ${schema} and it appears here.`}
        />
      );
    }
    return (
      <EmptyState
        icon="table-search"
        title="No tables match"
        message={`Nothing in ${schema} has “${searchText.trim()}” in its name.`}
        action={{ label: 'Show all tables', onPress: () => setSearchText('') }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={schema}
        subtitle={relations ? describeRelationCount(relations.length) : 'Schema'}
        actions={
          <IconButton
            icon="refresh"
            label="Refresh"
            disabled={!canRunQueries}
            isLoading={isFetching && relations !== undefined}
            onPress={refetch}
          />
        }
      />
      <LoadNotices refreshError={relations && error} onRetry={refetch} />
      {relations?.length !== 0 && (
        <SearchField
          label="Search tables"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <CatalogList
        items={searchByName(relations ?? [], searchText)}
        renderRow={relation => <RelationRow relation={relation} />}
        onRefresh={refetch}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
